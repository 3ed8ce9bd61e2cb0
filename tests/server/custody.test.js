import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE } from '../../rules/durations.js';
import { setUp } from '../support/setUp.js';

const endAnasGuardianship = (world) =>
  world.saveRoster({ children: [{ ...world.roster.children[0], parentIds: ['luis'] }] });

test('positions, alerts, history and queued texts stop at once, on an open socket too', async (t) => {
  const { server, world, ana, pass } = await setUp(t, {
    riders: ['maya'],
    settings: { textAlertsEnabled: true },
  });
  const { id: rideId } = await ana.ride();
  await ana.patch('/me', { textAlerts: true });
  await server.tick();
  server.sms.answer = 500;
  const socket = await ana.connect();
  socket.send('subscribe', { rideId });
  await world.event('route_started');
  await world.event('boarded', { childId: 'maya' });
  await socket.next('alert', ({ type }) => type === 'boarded');
  await server.tick();

  const heard = socket.frames.length;
  await endAnasGuardianship(world);
  await world.fix(500);
  await world.event('dropped_off', { childId: 'maya' });
  server.sms.answer = 202;
  await pass(2 * MINUTE);
  await socket.next('refresh');
  await socket.flush();

  assert.deepEqual(
    socket.frames
      .slice(heard)
      .map(({ kind }) => kind)
      .filter((kind) => kind !== 'heartbeat'),
    ['refresh', 'error']
  );
  const replay = (await ana.get('/me/sync?after=0')).body;
  assert.equal(replay.frames.length, replay.seq);
  const everything = [
    replay,
    await ana.alerts(),
    await ana.rides(),
    (await ana.get('/me/export')).body,
    server.sms.textsTo(world.phones.ana),
  ];
  assert.doesNotMatch(JSON.stringify(everything), /Maya/);
  assert.equal((await ana.get(`/rides/${rideId}/events`)).status, 404);
  assert.equal((await ana.get('/me/unread')).body.alerts, 0);
});

const ENDINGS = {
  'an ended guardianship': endAnasGuardianship,
  'a removed parent': ({ provider }) => provider.delete('/provider/parents/ana'),
};

for (const [name, end] of Object.entries(ENDINGS)) {
  test(`${name} takes their future skips away, and the provider and the other guardian are told`, async (t) => {
    const { world, ana } = await setUp(t, { minutesAway: 180 });
    const luis = await world.signIn('luis');
    await ana.put(`/rides/${(await ana.ride()).id}/decision`, { decision: 'skipped' });
    const socket = await luis.connect();
    await end(world);
    assert.equal((await socket.next('ride')).childStatus, 'expected');
    const { data } = (await world.provider.get('/provider/inbox')).body.items.at(-1);
    assert.deepEqual([data.childId, data.decision], ['maya', null]);
  });
}

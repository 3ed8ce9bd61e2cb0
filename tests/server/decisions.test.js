import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE } from '../../rules/durations.js';
import { setUp, statusAndError } from '../support/setUp.js';

const threeHoursAway = async (t) => {
  const scene = await setUp(t, { minutesAway: 180 });
  const ride = await scene.ana.ride();
  return { ...scene, ride, path: `/rides/${ride.id}/decision` };
};

test('a skip reaches the provider and the other guardian, who does not see its reason', async (t) => {
  const { world, ana, path } = await threeHoursAway(t);
  const socket = await (await world.signIn('luis')).connect();
  const { body } = await ana.put(path, { decision: 'skipped', reason: 'sick' });
  assert.deepEqual([body.reason, body.syncState, body.mine], ['sick', 'synced', true]);
  assert.deepEqual((await socket.next('ride')).decision, { ...body, reason: null, mine: false });

  const [row] = (await world.provider.get(`/provider/decisions?date=${world.today()}`)).body;
  assert.deepEqual(
    [row.tripId, row.childId, row.parentId, row.reason, row.syncState],
    ['trip-1', 'maya', 'ana', 'sick', 'synced']
  );
  assert.deepEqual(
    (await world.provider.get('/provider/inbox')).body.items.map(({ data }) => data),
    [row]
  );
  assert.equal((await ana.get('/me/export')).body.decisions[0].reason, 'sick');
});

test('the last decision to arrive stands, and undo reaches the inbox', async (t) => {
  const { world, ana, path } = await threeHoursAway(t);
  await ana.put(path, { decision: 'skipped' });
  await (await world.signIn('luis')).put(path, { decision: 'confirmed' });
  assert.equal((await ana.ride()).decision.decision, 'confirmed');
  for (let times = 0; times < 2; times += 1) assert.equal((await ana.delete(path)).status, 204);
  const { items } = (await world.provider.get('/provider/inbox')).body;
  assert.deepEqual(
    items.map(({ data }) => data.decision),
    ['skipped', 'confirmed', null]
  );
});

test('from the cutoff on only a retry of the stored decision succeeds', async (t) => {
  const { server, world, ana, ride, path } = await threeHoursAway(t);
  server.clock.advance(Date.parse(ride.cutoffAt) - server.clock.now() - MINUTE);
  const skip = { decision: 'skipped', id: 'first' };
  const stored = (await ana.put(path, skip)).body;
  await ana.put(path, skip);
  server.clock.advance(MINUTE);
  assert.deepEqual((await ana.put(path, skip)).body, stored);
  assert.deepEqual(statusAndError(await ana.put(path, { ...skip, id: 'second' })), [
    409,
    'cutoff_passed',
  ]);
  assert.deepEqual(statusAndError(await ana.delete(path)), [409, 'cutoff_passed']);
  assert.equal((await world.provider.get('/provider/inbox')).body.items.length, 1);
});

test('an active ride is read-only', async (t) => {
  const { world, ana, path } = await threeHoursAway(t);
  await world.event('route_started');
  assert.deepEqual(statusAndError(await ana.put(path, { decision: 'skipped' })), [
    409,
    'cutoff_passed',
  ]);
});

test('a reason may have 200 code points', async (t) => {
  const { ana, path } = await threeHoursAway(t);
  const skipWith = (length) => ana.put(path, { decision: 'skipped', reason: '🤒'.repeat(length) });
  assert.deepEqual([(await skipWith(200)).status, (await skipWith(201)).status], [200, 400]);
});

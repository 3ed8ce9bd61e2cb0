import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE, SECOND } from '../../rules/durations.js';
import { drive } from '../support/drive.js';
import { setUp } from '../support/setUp.js';

const started = async (t, options) => {
  const scene = await setUp(t, { riders: ['maya'], settings: { cutoffMinutes: 0 }, ...options });
  await options?.beforeStart?.(scene);
  await scene.world.event('route_started');
  await scene.pass(3 * SECOND);
  return {
    ...scene,
    told: async (parent = scene.ana) => (await parent.alerts('approaching')).length,
  };
};

test('each guardian is told once, at their own minutes, across a restart', async (t) => {
  const scene = await started(t);
  const { server, world, ana, told } = scene;
  const luis = await world.signIn('luis');
  await ana.patch('/me', { approachMinutes: 2 });
  await drive(scene, 0, 250);
  assert.deepEqual([await told(ana), await told(luis)], [0, 1]);
  await server.restart();
  await drive(scene, 500, 2500);
  assert.deepEqual([await told(ana), await told(luis)], [1, 1]);
  assert.match(
    (await ana.alerts('approaching'))[0].body,
    /^Bus 12 is about 2 min from Maya's stop, around .* This is an estimate\.$/
  );
  const timeline = (await ana.get(`/rides/${(await ana.ride()).id}/events`)).body;
  assert.equal(timeline.filter(({ type }) => type === 'approaching').length, 1);
});

test('choosing more minutes while the bus is within them alerts at once', async (t) => {
  const scene = await started(t);
  await scene.ana.patch('/me', { approachMinutes: 2 });
  await drive(scene, 0, 0);
  await scene.ana.patch('/me', { approachMinutes: 10 });
  await scene.pass(0);
  assert.equal(await scene.told(), 1);
});

test('buffered fixes out of order give no jump back, and one alert', async (t) => {
  const { world, ana, pass, told } = await started(t);
  const socket = await ana.connect();
  socket.send('subscribe', { rideId: (await ana.ride()).id });
  await socket.flush();
  for (const minute of [5, 1, 2, 6]) {
    await world.fix(minute * 250, { agoMs: (6 - minute) * MINUTE });
    await pass(0);
  }
  await socket.flush();
  assert.deepEqual(
    socket.of('position').map(({ lat }) => lat),
    [5, 6].map((minute) => world.fixFor(minute * 250).lat)
  );
  assert.equal(await told(), 1);
});

const SILENT_CASES = {
  'a fix over 60 seconds old': { fix: [1500, { agoMs: 65 * SECOND }] },
  'a stop already passed': { fix: [2500] },
  'a bus off its route': { fix: [1500, { east: 400 }] },
  'a child already picked up': {
    beforeStart: ({ world }) => world.event('boarded', { childId: 'maya' }),
  },
  'a skipped ride': {
    beforeStart: async ({ ana }) =>
      ana.put(`/rides/${(await ana.ride()).id}/decision`, { decision: 'skipped' }),
  },
  'a parent who switched it off': {
    beforeStart: ({ ana }) =>
      ana.put('/me/alert-preferences', [{ type: 'approaching', enabled: false }]),
  },
};

for (const [name, { fix = [1500], beforeStart }] of Object.entries(SILENT_CASES)) {
  test(`there is none for ${name}`, async (t) => {
    const { world, pass, told } = await started(t, { beforeStart });
    assert.equal((await world.fix(...fix)).accepted, 1);
    await pass(3 * SECOND);
    assert.equal(await told(), 0);
  });
}

test('in the afternoon it is for the child on board', async (t) => {
  const scene = await started(t, { direction: 'dropoff' });
  await scene.world.event('boarded', { childId: 'maya' });
  await drive(scene, 0, 500);
  assert.equal(await scene.told(), 1);
});

test('nor does it follow a missing boarding, as if the child were on the bus', async (t) => {
  const scene = await started(t, { direction: 'dropoff', scans: 'both', riders: ['maya', 'leo'] });
  await scene.world.event('dropped_off', { childId: 'leo' });
  await scene.pass(2 * SECOND);
  await drive(scene, 0, 500);
  assert.deepEqual(
    [(await scene.ana.ride()).childStatus, await scene.told()],
    ['boarding_missing', 0]
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, MINUTE, SECOND } from '../../rules/durations.js';
import { drive } from '../support/drive.js';
import { exceptionsOf, setUp } from '../support/setUp.js';

const started = async (t, options) => {
  const scene = await setUp(t, { scans: 'both', riders: ['maya'], ...options });
  await scene.world.event('route_started');
  return { ...scene, alarms: () => scene.ana.alerts('boarding_missing') };
};

const endRoute = async ({ world, pass }, extra) => {
  await world.event('route_completed', extra);
  await pass(MINUTE);
};

test('it comes once, when the fixes put the bus 2 minutes past the stop, across a restart', async (t) => {
  const scene = await started(t);
  const { server, world, ana, alarms } = scene;
  await drive(scene, 1500, 3000);
  await scene.pass(50 * SECOND);
  assert.deepEqual(await alarms(), [], 'the clock alone does not count');
  await server.restart();
  await drive(scene, 3250, 4000);
  await endRoute(scene);
  const [alarm, ...more] = await alarms();
  assert.match(alarm.body, /^No boarding was recorded for Maya. The scan may have been missed./);
  assert.deepEqual([alarm.facts.cause, more], ['passed', []]);
  assert.equal((await ana.ride()).childStatus, 'boarding_missing');
  assert.deepEqual(await exceptionsOf(world), ['boarding_missing maya']);
});

test('a bus that went round the stop is said not to have come', async (t) => {
  const scene = await started(t);
  await drive(scene, 1000, 1250);
  await drive(scene, 1500, 2500, { east: 400 });
  await drive(scene, 2750, 4500);
  assert.match((await scene.alarms())[0].body, /^Bus 12 did not come near Maya's stop/);
});

test('so is one that ended its route short of it', async (t) => {
  const scene = await started(t);
  await drive(scene, 0, 1000);
  await endRoute(scene);
  assert.equal((await scene.alarms())[0].facts.stopMissed, true);
});

test('a tracker that fell silent is not taken as proof that the bus never came', async (t) => {
  const scene = await started(t);
  await drive(scene, 0, 1000);
  await scene.pass(10 * MINUTE);
  await endRoute(scene);
  assert.match((await scene.alarms())[0].body, /The scan may have been missed/);
});

test('a route has ended only 60 s after its completion, and 5 s after its receipt', async (t) => {
  const { world, pass, alarms } = await started(t, { riders: ['maya'] });
  await world.event('route_completed');
  await pass(45 * SECOND);
  assert.equal((await alarms()).length, 0);
  await pass(15 * SECOND);
  assert.equal((await alarms()).length, 1);

  await world.addTrip({ id: 'late', riders: ['leo'] });
  await world.event('route_completed', { tripId: 'late', agoMs: 30 * MINUTE });
  await pass(2 * SECOND);
  await world.event('dropped_off', { tripId: 'late', childId: 'leo', agoMs: 31 * MINUTE });
  await pass(MINUTE);
  assert.equal((await alarms()).length, 1);
});

test('in the afternoon it comes when the bus begins dropping others off, but not at the school', async (t) => {
  const { world, pass, alarms } = await started(t, {
    direction: 'dropoff',
    riders: ['maya', 'jose'],
  });
  await world.event('boarded', { childId: 'jose' });
  await world.event('dropped_off', { childId: 'jose', stopId: 'school' });
  await pass(5 * MINUTE);
  assert.equal((await alarms()).length, 0);
  await world.event('dropped_off', { childId: 'jose' });
  await pass(2 * SECOND);
  assert.equal((await alarms()).length, 1);
});

test('a later scan resolves it; a guardian who would not hear of that scan gets a correction', async (t) => {
  const scene = await started(t);
  const { world, ana } = scene;
  const luis = await world.signIn('luis');
  await luis.put('/me/alert-preferences', [{ type: 'boarded', enabled: false }]);
  await endRoute(scene);
  await world.event('boarded', { childId: 'maya', agoMs: 4 * MINUTE });
  assert.equal((await ana.alerts()).at(-1).type, 'boarded');
  assert.deepEqual(await ana.alerts('corrected'), []);
  assert.match((await luis.alerts('corrected'))[0].body, /^A scan came in: Maya boarded bus 12 at/);
  assert.equal((await ana.ride()).childStatus, 'on_board');
});

test('with its toggle off it still shows on the ride, and reaches the provider', async (t) => {
  const scene = await started(t);
  await scene.ana.put('/me/alert-preferences', [{ type: 'boarding_missing', enabled: false }]);
  await endRoute(scene);
  assert.deepEqual(await scene.alarms(), []);
  assert.equal((await scene.ana.ride()).childStatus, 'boarding_missing');
  assert.deepEqual(await exceptionsOf(scene.world), ['boarding_missing maya']);
});

test('there is none for a skipped or cancelled ride', async (t) => {
  const scene = await setUp(t, { scans: 'both', minutesAway: 90 });
  const { world, ana } = scene;
  await ana.put(`/rides/${(await ana.ride('Maya')).id}/decision`, { decision: 'skipped' });
  await world.event('cancelled', { childId: 'leo' });
  await endRoute(scene);
  assert.deepEqual(await exceptionsOf(world), ['boarding_missing jose']);
});

for (const [scans, expected] of Object.entries({
  none: [],
  board: ['boarding_missing maya'],
  auto: ['boarding_missing maya'],
  both: ['boarding_missing maya', 'drop_off_missing jose'],
})) {
  test(`a route's scans setting is honoured: ${scans}`, async (t) => {
    const scene = await started(t, { scans, riders: ['maya', 'jose'] });
    await scene.world.event('boarded', { childId: 'jose' });
    await endRoute(scene);
    assert.deepEqual((await exceptionsOf(scene.world)).sort(), expected);
  });
}

test('auto expects a kind of scan for 14 days after the route reported one', async (t) => {
  const scene = await started(t, { scans: 'auto' });
  const { world, pass, alarms } = scene;
  const runEmpty = async (id) => {
    await world.addTrip({ id, riders: ['maya'] });
    await endRoute(scene, { tripId: id });
    return (await alarms()).length;
  };
  assert.equal(await runEmpty('never scanned'), 0);
  await world.event('boarded', { childId: 'maya', agoMs: 10 * DAY });
  await pass(3 * DAY);
  assert.equal(await runEmpty('in the habit'), 1);
  await pass(2 * DAY);
  assert.equal(await runEmpty('out of it'), 1);
});

test('the 2 minutes count from the first fix beyond the stop, however sparse the fixes', async (t) => {
  const { world, pass, alarms } = await started(t, { minutesAway: -5 });
  await world.fix(2300, { agoMs: 130 * SECOND });
  await world.fix(3300);
  await pass(2 * SECOND);
  assert.equal((await alarms()).length, 1);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE, SECOND } from '../../rules/durations.js';
import { drive } from '../support/drive.js';
import { exceptionsOf, setUp } from '../support/setUp.js';

const maya = { childId: 'maya' };

const onBoard = async (t, { tripId = 'trip-1', ...options } = {}) => {
  const scene = await setUp(t, {
    scans: 'both',
    direction: 'dropoff',
    riders: ['maya'],
    minutesAway: 4,
    ...options,
  });
  const { world, ana } = scene;
  await world.addTrip({ id: 'other', direction: 'dropoff', vehicleNumber: '7', riders: [] });
  await world.event('route_started');
  const boarding = await world.event('boarded', { ...maya, tripId });
  const causes = async () => (await ana.alerts('drop_off_missing')).map(({ facts }) => facts.cause);
  return { ...scene, boarding, causes };
};

test('it comes once, 2 minutes past the afternoon stop', async (t) => {
  const scene = await onBoard(t);
  const { world, ana, causes } = scene;
  await drive(scene, 1500, 3000);
  assert.deepEqual(await causes(), []);
  await drive(scene, 3250, 3500);
  await world.event('route_completed');
  await scene.pass(2 * MINUTE);
  assert.deepEqual(await causes(), ['passed']);
  assert.match(
    (await ana.alerts('drop_off_missing'))[0].body,
    /^No drop-off was recorded for Maya, who may still be on bus 12./
  );
  assert.equal((await ana.ride()).childStatus, 'drop_off_missing');
  assert.deepEqual(await exceptionsOf(world), ['drop_off_missing maya']);
});

test('in the morning, passing the stop is no cause; the end of the route is, though the server was down', async (t) => {
  const scene = await onBoard(t, { direction: 'pickup' });
  await drive(scene, 2000, 4000);
  await scene.world.event('route_completed');
  await scene.server.restart(() => scene.server.clock.advance(MINUTE));
  await scene.pass(0);
  assert.deepEqual(await scene.causes(), ['completed']);
});

test('a cancellation with the child on board raises it', async (t) => {
  const { world, pass, causes } = await onBoard(t);
  await world.event('cancelled');
  await pass(2 * SECOND);
  assert.deepEqual(await causes(), ['cancelled']);
});

test('so does a trip that is 30 minutes overdue, once it falls silent', async (t) => {
  const { world, pass, causes } = await onBoard(t);
  await pass(40 * MINUTE);
  assert.deepEqual(await causes(), []);
  await world.fix(500);
  await pass(4 * MINUTE);
  assert.deepEqual(await causes(), [], 'overdue, but still reporting');
  await pass(MINUTE);
  assert.deepEqual(await causes(), ['silent']);
});

test('a reported delay puts that off by as much', async (t) => {
  const { world, pass, causes } = await onBoard(t);
  await world.event('delayed', { delayMinutes: 45 });
  await pass(80 * MINUTE);
  assert.deepEqual(await causes(), []);
  await pass(10 * MINUTE);
  assert.deepEqual(await causes(), ['silent']);
});

test('after a wrong-bus scan it goes by that bus', async (t) => {
  const scene = await onBoard(t, { tripId: 'other' });
  const { world, ana, pass, causes } = scene;
  await drive(scene, 1500, 3750);
  await world.event('route_completed');
  await pass(2 * MINUTE);
  assert.deepEqual(await causes(), []);
  await world.event('route_completed', { tripId: 'other' });
  await pass(MINUTE);
  assert.match((await ana.alerts('drop_off_missing'))[0].body, /may still be on bus 7/);
});

test('a batch is judged whole, with the drop-off listed after the end of the route', async (t) => {
  const { world, pass } = await setUp(t, { scans: 'both', riders: ['maya'], minutesAway: -60 });
  const types = { route_completed: 38, boarded: 55, route_started: 60, dropped_off: 40 };
  await world.postEvents(
    Object.entries(types).map(([type, minutes]) =>
      world.eventFor(type, { agoMs: minutes * MINUTE, ...(/ed_off|boarded/.test(type) && maya) })
    )
  );
  await pass(10 * MINUTE);
  assert.deepEqual(await exceptionsOf(world), []);
});

test('withdrawing a false drop-off raises it', async (t) => {
  const { world, pass, causes } = await onBoard(t);
  const { id } = await world.event('dropped_off', maya);
  await world.event('route_completed');
  await pass(2 * MINUTE);
  await world.event('corrected', { voids: id });
  await pass(2 * SECOND);
  assert.deepEqual(await causes(), ['completed']);
});

const RESOLUTIONS = {
  'a late drop-off': [
    ({ world }) => world.event('dropped_off', maya),
    'dropped_off',
    /^A scan came in: Maya was dropped off/,
  ],
  'withdrawing the boarding': [
    ({ world, boarding }) => world.event('corrected', { voids: boarding.id }),
    'expected',
    /No scan is recorded/,
  ],
};

for (const [name, [resolve, status, words]] of Object.entries(RESOLUTIONS)) {
  test(`${name} resolves it, and tells a guardian who has scans switched off`, async (t) => {
    const scene = await setUp(t, { scans: 'both', riders: ['maya'] });
    const { world, ana, pass } = scene;
    await ana.put(
      '/me/alert-preferences',
      ['boarded', 'dropped_off'].map((type) => ({ type, enabled: false }))
    );
    const boarding = await world.event('boarded', maya);
    await world.event('cancelled');
    await pass(2 * SECOND);
    const isResolved = async () =>
      (await world.provider.get('/provider/conversations')).body.exceptions[0].data.resolved;
    assert.equal(await isResolved(), false);
    await resolve({ world, boarding });
    assert.equal(await isResolved(), true);
    const corrections = await ana.alerts('corrected');
    assert.equal(corrections.length, 1);
    assert.match(corrections[0].body, words);
    assert.equal((await ana.ride()).childStatus, status);
  });
}

test('a child whose own ride was cancelled, and who boards anyway, goes by the bus', async (t) => {
  const { world, pass, causes } = await onBoard(t);
  await world.event('cancelled', maya);
  await pass(MINUTE);
  assert.deepEqual(await causes(), []);
  await world.event('route_completed');
  await pass(MINUTE);
  assert.deepEqual(await causes(), ['completed']);
});

test('a trip that is emptied with a child on board still raises it', async (t) => {
  const { world, pass, causes } = await onBoard(t);
  await world.addTrip({ direction: 'dropoff', riders: [], stopTimes: undefined });
  await pass(50 * MINUTE);
  assert.deepEqual(await causes(), ['silent']);
});

test("one ride that cannot be judged holds up no other child's alarm", async (t) => {
  const { server, world, ana, pass } = await onBoard(t);
  await world.addTrip({ id: 'broken', riders: ['leo'] });
  await world.event('cancelled', { tripId: 'broken' });
  await server.db
    .updateTable('trips')
    .set({ timetable: '{' })
    .where('externalId', '=', 'broken')
    .execute();
  await world.event('cancelled');
  await pass(2 * SECOND);
  assert.equal((await ana.alerts('drop_off_missing')).length, 1);
});

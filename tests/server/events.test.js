import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE } from '../../rules/durations.js';
import { setUp } from '../support/setUp.js';

const outcomes = (results) => results.map(({ status, reason }) => reason ?? status);

test('one bad event spoils no other, and each says why', async (t) => {
  const { world, ana } = await setUp(t, { riders: ['maya', 'leo'] });
  const good = world.eventFor('boarded', { childId: 'maya' });
  const results = await world.postEvents([
    world.eventFor('boarded'),
    world.eventFor('delayed', { delayMinutes: '7' }),
    { ...world.eventFor('route_started'), at: '2027-01-06 07:00' },
    world.eventFor('approaching'),
    world.eventFor('corrected'),
    null,
    world.eventFor('route_started', { tripId: 'nope' }),
    world.eventFor('boarded', { childId: 'nobody' }),
    world.eventFor('boarded', { childId: 'jose' }),
    good,
    good,
  ]);
  assert.deepEqual(outcomes(results), [
    ...Array(6).fill('invalid'),
    'unknown_trip',
    'unknown_child',
    'not_on_trip',
    'accepted',
    'duplicate',
  ]);
  assert.equal(results[0].message, 'childId is required for boarded.');
  assert.deepEqual(results.at(-2), { id: good.id, status: 'accepted' });
  assert.equal((await ana.alerts()).length, 1);
});

test('the same event posted many times at once is accepted once', async (t) => {
  const { world, ana } = await setUp(t);
  const event = world.eventFor('boarded', { childId: 'maya' });
  const results = await Promise.all(Array.from({ length: 12 }, () => world.postEvents([event])));
  assert.deepEqual(outcomes(results.flat()).sort(), ['accepted', ...Array(11).fill('duplicate')]);
  assert.equal((await ana.alerts()).length, 1);
});

test('a route and date stand for a trip only where they name one', async (t) => {
  const { world } = await setUp(t);
  const byRoute = () =>
    world.event('delayed', {
      tripId: undefined,
      routeId: 'north',
      date: world.today(),
      delayMinutes: 1,
    });
  assert.equal((await byRoute()).status, 'accepted');
  await world.addTrip({ id: 'second', riders: [] });
  assert.match((await byRoute()).message, /several trips/);
});

test('state only moves forward, and a scan does not move it', async (t) => {
  const { world, ana } = await setUp(t);
  const stateAfter = async (type, extra) => {
    await world.event(type, extra);
    return (await ana.ride()).state;
  };
  assert.equal(await stateAfter('boarded', { childId: 'maya' }), 'scheduled');
  assert.equal(await stateAfter('route_completed'), 'completed');
  assert.equal(await stateAfter('route_started'), 'completed');
  assert.equal(await stateAfter('cancelled', { agoMs: HOUR }), 'cancelled');
  const { id } = await ana.ride();
  const timeline = (await ana.get(`/rides/${id}/events`)).body.map(({ type }) => type);
  assert.deepEqual(timeline, ['cancelled', 'boarded', 'route_completed', 'route_started']);
});

test("one child's cancellation leaves the bus running, and they hear no more of it", async (t) => {
  const { world, ana } = await setUp(t);
  await world.event('cancelled', { childId: 'maya', agoMs: MINUTE });
  await world.event('route_started');
  await world.event('route_started');
  assert.deepEqual(
    [(await ana.ride('Maya')).state, (await ana.ride('Leo')).state],
    ['cancelled', 'active']
  );
  assert.deepEqual(
    (await ana.alerts()).map(({ title }) => title),
    ["Maya's morning ride is cancelled", "Leo's bus has started its route"]
  );
});

test('a delay alerts from 5 minutes; a shorter one only updates the ride', async (t) => {
  const { world, ana } = await setUp(t, { riders: ['maya'] });
  await world.event('delayed', { delayMinutes: 5, agoMs: MINUTE, message: 'Road works.' });
  await world.event('delayed', { delayMinutes: 4 });
  const alerts = await ana.alerts();
  assert.equal(alerts.length, 1);
  assert.match(
    alerts[0].body,
    /^Bus 12 is running 5 min late for Maya's morning ride on .* Road works\.$/
  );
  assert.equal((await ana.ride()).delayMinutes, 4);
});

test('a time in the future is replaced by the time of receipt', async (t) => {
  const { server, world, ana } = await setUp(t);
  await world.event('boarded', { childId: 'maya', agoMs: -3 * MINUTE });
  assert.ok(Date.parse((await ana.alerts())[0].at) <= server.clock.now());
});

test('a type that one guardian switched off reaches only the other, and still moves the card', async (t) => {
  const { world, ana } = await setUp(t);
  const luis = await world.signIn('luis');
  const { body } = await ana.put('/me/alert-preferences', [{ type: 'boarded', enabled: false }]);
  assert.deepEqual(
    [body.length, body.filter(({ enabled }) => !enabled)],
    [10, [{ type: 'boarded', enabled: false }]]
  );
  await world.event('boarded', { childId: 'maya' });
  assert.deepEqual([(await ana.alerts()).length, (await luis.alerts()).length], [0, 1]);
  assert.equal((await ana.ride()).childStatus, 'on_board');
});

test('a batch that is stored in several parts keeps its results in order', async (t) => {
  const { world, ana } = await setUp(t, { trip: false });
  const ids = Array.from({ length: 30 }, (_, index) => `trip-${index}`);
  await world.saveRoster({ trips: ids.map((id) => world.tripFor({ id })) });
  const events = ids.map((tripId, index) => world.eventFor('cancelled', { tripId, agoMs: index }));
  assert.deepEqual(
    await world.postEvents(events),
    events.map(({ id }) => ({ id, status: 'accepted' }))
  );
  assert.equal((await ana.alerts('cancelled')).length, 60);
});

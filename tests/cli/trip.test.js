import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUp, typesOf } from './setUp.js';
import { addDays } from '../../rules/time.js';

const withRide = async (t) => {
  const context = await setUp(t);
  const renee = await context.world.signIn('renee');
  const [ride] = await renee.rides();
  const trip = (action, route, ...more) =>
    context.run(['trip', action, route, '--date', ride.date, ...more]);
  return { ...context, renee, ride, trip };
};

test('a trip is started and completed by hand, and a repeat alerts nobody twice', async (t) => {
  const { renee, ride, trip } = await withRide(t);

  assert.match((await trip('start', 'north')).stdout, /is now active/);
  assert.match((await trip('start', ride.route.name.toUpperCase())).stdout, /already active/);
  assert.match((await trip('complete', 'north')).stdout, /is now completed/);
  const restart = await trip('start', 'north');

  assert.equal(restart.code, 1);
  assert.match(restart.stderr, /already completed/);
  assert.deepEqual(typesOf(await renee.alerts()), ['route_started', 'route_completed']);
});

test('a cancellation carries its message to parents', async (t) => {
  const { renee, trip } = await withRide(t);

  await trip('cancel', 'north', '--message', 'Snow day');

  const [alert] = await renee.alerts();
  assert.equal(alert.type, 'cancelled');
  assert.match(alert.body, /Snow day/);
});

test('an unknown route, a day with no trip and a bad date each name the cause', async (t) => {
  const { run, ride, trip } = await withRide(t);
  const on = (date) => run(['trip', 'start', 'north', '--date', date]);

  assert.match((await trip('start', 'nort')).stderr, /no route "nort".*north/);
  assert.match((await on(addDays(ride.date, 9))).stderr, /has no trip on/);
  assert.match((await on('2027-02-30')).stderr, /not a date/);
});

test('a route that runs twice in a day is not guessed at', async (t) => {
  const { world, renee, trip } = await withRide(t);
  await world.addTrip({ id: 'trip-2', minutesAway: 60 });

  assert.match((await trip('cancel', 'north')).stderr, /more than once.*trip-2/);
  await trip('cancel', 'trip-2');

  const states = (await renee.rides()).map(({ state }) => state);
  assert.deepEqual(states, ['scheduled', 'cancelled']);
});

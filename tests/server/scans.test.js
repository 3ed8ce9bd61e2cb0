import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE, SECOND } from '../../rules/durations.js';
import { bodiesOf, exceptionsOf, setUp } from '../support/setUp.js';

const CHICAGO = { timezone: 'America/Chicago', cutoffMinutes: 0 };
const morning = { settings: CHICAGO, startAt: '2027-03-12T07:42:05-06:00' };
const afternoon = { settings: CHICAGO, startAt: '2027-03-12T15:10:05-06:00', direction: 'dropoff' };
const maya = { childId: 'maya' };

test('morning scans say what happened, where and when, and follow a change of language', async (t) => {
  const { world, ana, pass } = await setUp(t, morning);
  await world.event('boarded', maya);
  await pass(23 * MINUTE);
  await world.event('dropped_off', { ...maya, stopId: 'school' });
  assert.deepEqual(bodiesOf(await ana.alerts()), [
    'Maya was picked up. Boarded bus 12 at Oak & 3rd, 7:42 AM.',
    'Maya was dropped off at Lincoln Elementary, 8:05 AM.',
  ]);
  await ana.patch('/me', { language: 'es' });
  assert.equal(
    (await ana.alerts())[0].body,
    'Recogieron a Maya. Subió al autobús 12 en Oak & 3rd, 7:42 AM.'
  );
  assert.deepEqual(await exceptionsOf(world), []);
});

test('afternoon scans do too', async (t) => {
  const { world, ana, pass } = await setUp(t, afternoon);
  await world.event('boarded', maya);
  await pass(31 * MINUTE);
  await world.event('dropped_off', maya);
  assert.deepEqual(bodiesOf(await ana.alerts()), [
    'Maya boarded bus 12 at Lincoln Elementary, 3:10 PM.',
    'Maya was dropped off at Oak & 3rd, 3:41 PM.',
  ]);
});

test('a shuffled late upload gives the right status, and each alert its own time', async (t) => {
  const { world, ana } = await setUp(t, morning);
  await world.postEvents([
    world.eventFor('dropped_off', { ...maya, agoMs: 4 * MINUTE }),
    world.eventFor('boarded', { ...maya, agoMs: 40 * MINUTE }),
  ]);
  assert.deepEqual(bodiesOf(await ana.alerts()), [
    'Maya was picked up. Boarded bus 12 at Oak & 3rd, 7:02 AM. Reported 40 min late.',
    'Maya was dropped off at Lincoln Elementary, 7:38 AM.',
  ]);
  assert.equal((await ana.ride()).childStatus, 'dropped_off');
});

test('getting off at another stop is named, to the parent and the provider', async (t) => {
  const { world, ana } = await setUp(t, afternoon);
  await world.event('dropped_off', { ...maya, stopId: 'elm' });
  assert.deepEqual(bodiesOf(await ana.alerts()), [
    'Maya was dropped off at Elm & 9th, 3:10 PM. This is not the scheduled stop.',
  ]);
  assert.equal((await ana.ride()).statusEvent.facts.wrongStop, true);
  assert.deepEqual(await exceptionsOf(world), ['wrong_stop maya']);
});

test("a scan on another bus lands on the child's own ride, and is reported once", async (t) => {
  const { world, ana } = await setUp(t, afternoon);
  await world.addTrip({ id: 'other', direction: 'dropoff', vehicleNumber: '7', riders: [] });
  await world.event('boarded', { ...maya, tripId: 'other' });
  await world.event('dropped_off', { ...maya, tripId: 'other', stopId: 'oak' });
  assert.equal(
    (await ana.alerts())[0].body,
    'Maya boarded bus 7 at Lincoln Elementary, 3:10 PM. Bus 7 is not the scheduled bus (12).'
  );
  assert.deepEqual(await exceptionsOf(world), ['wrong_bus maya']);
});

test('boarding although skipped says so', async (t) => {
  const { world, ana } = await setUp(t, morning);
  await ana.put(`/rides/${(await ana.ride()).id}/decision`, { decision: 'skipped' });
  await world.event('boarded', maya);
  assert.match((await ana.alerts())[0].body, /This ride was marked as skipped\.$/);
  assert.equal((await ana.ride()).childStatus, 'on_board');
});

test('a second tap within 2 minutes is stored but not alerted, in either order', async (t) => {
  const { world, ana } = await setUp(t);
  for (const agoMs of [3 * MINUTE, 4 * MINUTE, 100 * SECOND]) {
    await world.event('boarded', { ...maya, agoMs });
  }
  assert.equal((await ana.alerts()).length, 1);
  assert.equal((await ana.get(`/rides/${(await ana.ride()).id}/events`)).body.length, 3);
  await world.event('boarded', maya);
  assert.equal((await ana.alerts()).length, 2);
});

test('getting off and straight back on is not a double tap', async (t) => {
  const { world, ana } = await setUp(t);
  for (const [index, type] of ['boarded', 'dropped_off', 'boarded'].entries()) {
    await world.event(type, { ...maya, agoMs: (60 - 20 * index) * SECOND });
  }
  assert.equal((await ana.alerts()).at(-1).type, 'boarded');
});

test('a scan at a stop that the roster lacks is kept, names no place, and tells the provider why', async (t) => {
  const { world, ana } = await setUp(t, afternoon);
  const { status, message } = await world.event('dropped_off', { ...maya, stopId: 'pine' });
  assert.deepEqual([status, message.split(' ')[0]], ['accepted', 'stopId']);
  assert.deepEqual(bodiesOf(await ana.alerts()), [
    'Maya was dropped off, 3:10 PM. This is not the scheduled stop.',
  ]);
});

test('a street that begins like the school is not taken for it', async (t) => {
  const { world } = await setUp(t, morning);
  const [route] = world.roster.routes;
  const names = { elm: 'Lincoln', school: 'Bus loop' };
  await world.saveRoster({
    routes: [
      {
        ...route,
        stops: route.stops.map((stop) => ({ ...stop, name: names[stop.id] ?? stop.name })),
      },
    ],
  });
  await world.event('dropped_off', { ...maya, stopId: 'school' });
  await world.event('dropped_off', { childId: 'leo', stopId: 'elm' });
  assert.deepEqual(await exceptionsOf(world), ['wrong_stop leo']);
});

test('a ride says which scans its route has been reporting', async (t) => {
  const { world, ana } = await setUp(t);
  const expected = async () => (await ana.ride()).route.expectsScan;
  assert.deepEqual(await expected(), { boarded: false, dropped_off: false });
  await world.event('boarded', { childId: 'jose' });
  assert.deepEqual(await expected(), { boarded: true, dropped_off: false });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE, SECOND } from '../../rules/durations.js';
import { exceptionsOf, setUp } from '../support/setUp.js';
import { placeAt } from '../support/world.js';

const withTracker = async (t, options) => {
  const scene = await setUp(t, options);
  const { trackerKey } = (await scene.world.provider.post('/provider/tracker-key')).body;
  const url = `${scene.server.url}/tracker/${trackerKey}`;
  const parameters = (metres, extra) => {
    const { lat, lng } = placeAt(metres);
    return new URLSearchParams({ id: '12', lat, lon: lng, ...extra });
  };
  const report = async (...fix) => (await fetch(`${url}?${parameters(...fix)}`)).json();
  return { ...scene, url, parameters, report, state: async () => (await scene.ana.ride()).state };
};

test('every OsmAnd form of time, place and speed is read', async (t) => {
  const { world, ana, url, parameters, report } = await withTracker(t, {
    startAt: '2027-03-12T15:42:30Z',
  });
  await world.event('route_started');
  const socket = await ana.connect();
  socket.send('subscribe', { rideId: (await ana.ride()).id });
  await socket.flush();

  const { lat, lng } = placeAt(0);
  const epoch = Date.parse('2027-03-12T15:42:00Z');
  await report(0, { timestamp: epoch / SECOND + 1, speed: 10, bearing: 90 });
  await report(0, { timestamp: epoch + 2 * SECOND, speed: -1, heading: 45 });
  await report(0, { timestamp: '2027-03-12 15:42:03' });
  await fetch(`${url}?deviceid=12&location=${lat},${lng}&timestamp=2027-03-12T16:42:04+01:00`, {
    method: 'POST',
  });
  await fetch(url, { method: 'POST', body: parameters(0, { timestamp: '2027-03-12T15:42:05Z' }) });
  const location = {
    timestamp: '2027-03-12T15:42:06.000Z',
    coords: { latitude: lat, longitude: lng, speed: 10, heading: -1 },
  };
  await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ device_id: '12', location }),
  });

  await socket.flush();
  assert.deepEqual(
    socket
      .of('position')
      .map(({ recordedAt, speedKph, heading }) => [
        (Date.parse(recordedAt) - epoch) / SECOND,
        speedKph,
        heading,
      ]),
    [
      [1, 18.52, 90],
      [2, null, 45],
      [3, null, null],
      [4, null, null],
      [5, null, null],
      [6, 36, null],
    ]
  );
  assert.equal((await report(0, { valid: 'false' })).rejected[0].reason, 'no_fix');
  assert.match((await report(0, { lat: 'north' })).message, /^lat must be number/);
});

test('without tripsFromTracker a fix starts nothing, and is not sent again', async (t) => {
  const { url, parameters, state } = await withTracker(t);
  assert.equal((await fetch(`${url}?${parameters(0)}`)).status, 200);
  assert.equal(await state(), 'scheduled');
});

const fromTracker = { settings: { tripsFromTracker: true }, minutesAway: 30, riders: ['maya'] };

test('with it, the assigned bus starts its trip from 20 minutes before, and completes it at the last stop', async (t) => {
  const { world, ana, pass, report, state } = await withTracker(t, {
    ...fromTracker,
    scans: 'both',
  });
  await report(0);
  assert.equal(await state(), 'scheduled');
  await pass(7 * MINUTE);
  await report(0, { id: '7' });
  assert.equal(await state(), 'scheduled');
  assert.equal((await report(0)).accepted, 1);
  await world.event('boarded', { childId: 'maya' });
  for (let metres = 500; metres <= 6000; metres += 500) {
    assert.equal(await state(), 'active');
    await pass(MINUTE);
    await report(metres);
  }
  assert.equal(await state(), 'completed');
  assert.equal((await ana.alerts('route_started')).length, 1);

  await pass(3 * MINUTE);
  assert.deepEqual(await exceptionsOf(world), [], 'children are still stepping off');
  await pass(2 * MINUTE);
  assert.deepEqual(await exceptionsOf(world), ['drop_off_missing maya']);
});

test('a bus parked at the last stop has not arrived; the trip completes an hour after its time', async (t) => {
  const { pass, report, state } = await withTracker(t, { ...fromTracker, minutesAway: 10 });
  await report(6000);
  await pass(MINUTE);
  await report(6000);
  await pass(HOUR);
  assert.equal(await state(), 'active');
  await pass(18 * MINUTE);
  assert.equal(await state(), 'completed');
});

test('a bus that waits at its first stop is not yet approaching, and its ETA includes the wait', async (t) => {
  const { ana, pass, report } = await withTracker(t, { ...fromTracker, minutesAway: 20 });
  await report(0);
  await pass(3 * SECOND);
  assert.deepEqual(await ana.alerts('approaching'), []);
  const { seconds } = (await ana.get(`/rides/${(await ana.ride()).id}/eta`)).body;
  assert.ok(seconds > 17 * 60, `${seconds} s`);
  await pass(15 * MINUTE);
  await report(0);
  await pass(0);
  assert.equal((await ana.alerts('approaching')).length, 1);
});

test('a bus that leaves its route for its next trip completes the first; a late one does not', async (t) => {
  const { world, ana, pass, report } = await withTracker(t, { ...fromTracker, minutesAway: 5 });
  await world.addTrip({ id: 'second', minutesAway: 30, riders: ['leo'] });
  const states = async () => (await ana.rides()).map(({ state }) => state);
  await report(0);
  await pass(27 * MINUTE);
  await report(4000);
  await pass(MINUTE);
  assert.deepEqual(await states(), ['active', 'scheduled']);
  await world.fix(4000, { east: 600 });
  await pass(MINUTE);
  await report(0);
  assert.deepEqual(await states(), ['completed', 'active']);
});

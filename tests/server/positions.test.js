import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE, SECOND } from '../../rules/durations.js';
import { countRows } from '../../server/db/rows.js';
import { setUp, statusAndError } from '../support/setUp.js';

const following = async (t) => {
  const scene = await setUp(t);
  const { world, ana } = scene;
  const { id: rideId } = await ana.ride();
  const socket = await ana.connect();
  socket.send('subscribe', { rideId });
  await socket.flush();
  await world.event('route_started');
  const seen = async () => {
    await socket.flush();
    return socket.of('position');
  };
  return { ...scene, rideId, socket, seen, eta: () => ana.get(`/rides/${rideId}/eta`) };
};

const byBus = (vehicleNumber, extra) => ({ tripId: undefined, vehicleNumber, ...extra });

test('a fix reaches a subscriber as it was posted, until they unsubscribe', async (t) => {
  const { world, rideId, socket, seen } = await following(t);
  const { tripId, ...fix } = world.fixFor(500, { heading: 12.5, speedKph: 30, agoMs: SECOND });
  await world.postFixes([{ tripId, ...fix }]);
  socket.send('unsubscribe', { rideId });
  await socket.flush();
  await world.fix(510);
  assert.deepEqual(await seen(), [{ rideId, ...fix }]);
});

test('each unusable fix is refused with its reason, and moves nothing', async (t) => {
  const { world, seen } = await following(t);
  await world.addTrip({ id: 'later', vehicleNumber: '7' });
  const good = world.fixFor(500, { agoMs: 20 * SECOND });
  const refused = {
    invalid: world.fixFor(500, { lat: 91 }),
    unknown_trip: world.fixFor(500, byBus('99')),
    not_active: world.fixFor(500, { tripId: 'later' }),
    no_fix: world.fixFor(500, { lat: 0, lng: 0 }),
    future: world.fixFor(500, { agoMs: -3 * MINUTE }),
    too_old: world.fixFor(500, { agoMs: 2 * HOUR }),
    out_of_order: good,
    impossible_jump: world.fixFor(5000),
  };
  const { accepted, rejected } = await world.postFixes([good, ...Object.values(refused)]);
  assert.equal(accepted, 1);
  assert.deepEqual(
    rejected.map(({ index, reason }) => [index, reason]),
    Object.keys(refused).map((reason, place) => [place + 1, reason])
  );
  assert.deepEqual(
    (await seen()).map(({ lat }) => lat),
    [good.lat]
  );
});

test('three far fixes in a row are believed if they agree with each other', async (t) => {
  const { world } = await following(t);
  const metres = [0, 5000, -5000, 5000, 5010, 5020];
  const counts = [];
  for (const [index, place] of metres.entries()) {
    counts.push((await world.fix(place, { agoMs: (20 - index) * SECOND })).accepted);
  }
  assert.deepEqual(counts, [1, 0, 0, 0, 0, 1]);
});

test('the latest fix comes at once on subscribing, after a restart too', async (t) => {
  const { server, world, ana, rideId } = await following(t);
  await world.fix(500);
  await server.restart();
  const socket = await ana.connect();
  socket.send('subscribe', { rideId });
  assert.equal((await socket.next('position')).lat, world.fixFor(500).lat);
  assert.equal((await world.fix(400, { agoMs: MINUTE })).rejected[0].reason, 'out_of_order');
});

test('after a bus swap only the new bus moves the marker, from wherever it is', async (t) => {
  const { world } = await following(t);
  assert.equal((await world.fix(3000, byBus('12', { agoMs: SECOND }))).accepted, 1);
  await world.addTrip({ vehicleNumber: '7' });
  assert.equal((await world.fix(3010, byBus('12'))).accepted, 0);
  assert.equal((await world.fix(3010, { vehicleNumber: '12' })).accepted, 0);
  assert.equal((await world.fix(0, byBus('7'))).accepted, 1);
});

test('positions are deleted when the trip ends', async (t) => {
  const { server, world, pass } = await following(t);
  const stored = () => countRows(server.db.selectFrom('vehiclePositions'));
  await world.fix(500);
  await pass(3 * SECOND);
  assert.equal(await stored(), 1);
  await world.fix(520);
  await world.event('route_completed');
  await pass(3 * SECOND);
  assert.equal(await stored(), 0);
  assert.equal((await world.fix(540)).rejected[0].reason, 'not_active');
});

test("a trip that nobody completed stops following its bus's tracker", async (t) => {
  const { world, pass } = await following(t);
  await pass(6 * HOUR);
  assert.equal((await world.fix(500, byBus('12'))).rejected[0].reason, 'not_active');
});

test("a child's cancelled ride stops their guardians' positions", async (t) => {
  const { world, socket, seen } = await following(t);
  await world.event('cancelled', { childId: 'maya' });
  await socket.next('ride', ({ state }) => state === 'cancelled');
  await world.fix(500);
  assert.deepEqual(await seen(), []);
});

test('the ETA counts along the route, or says why there is none', async (t) => {
  const { world, pass, eta } = await following(t);
  const etaAfter = async (...fix) => {
    await pass(MINUTE);
    await world.fix(...fix);
    return eta();
  };
  assert.deepEqual(statusAndError(await eta()), [409, 'no_position']);
  const { seconds, arrivesAt, recordedAt } = (await etaAfter(0)).body;
  assert.ok(seconds > 150 && seconds <= 240, `${seconds} s for a stretch timetabled at 240`);
  assert.equal(Date.parse(arrivesAt) - Date.parse(recordedAt), seconds * SECOND);
  assert.ok((await etaAfter(1000)).body.seconds < seconds);
  assert.deepEqual(statusAndError(await etaAfter(1500, { east: 200 })), [409, 'off_route']);
  assert.deepEqual(statusAndError(await etaAfter(2100)), [409, 'stop_passed']);
  await pass(6 * MINUTE);
  assert.deepEqual(statusAndError(await eta()), [409, 'no_position']);
  await world.event('route_completed');
  assert.deepEqual(statusAndError(await eta()), [409, 'not_active']);
});

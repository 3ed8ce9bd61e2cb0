import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE } from '../../rules/durations.js';
import { exceptionsOf, setUp, statusAndError } from '../support/setUp.js';

const maya = { childId: 'maya' };
const onSpare = { ...maya, tripId: 'spare' };

const withSpareBus = async (t) => {
  const scene = await setUp(t, { scans: 'both', riders: ['maya'], time: '10:30' });
  const { world } = scene;
  const spare = { id: 'spare', vehicleNumber: '7', time: '10:30' };
  await world.addTrip({ ...spare, riders: [] });
  const trips = [
    { riders: [], time: '10:30' },
    { ...spare, riders: ['maya'] },
  ].map(world.tripFor);
  return { ...scene, moveMaya: () => world.saveRoster({ trips }) };
};

const BEFORE_THE_MOVE = {
  'her bus is running late': [['route_started'], ['delayed', { delayMinutes: 45 }]],
  'her bus was cancelled': [['cancelled']],
  'she was scanned on the spare': [['route_started'], ['boarded', onSpare]],
  'her bus was cancelled and she was scanned on the spare': [['cancelled'], ['boarded', onSpare]],
  'her bus broke down with her on it': [
    ['route_started'],
    ['boarded', { ...maya, agoMs: 5 * MINUTE }],
  ],
};

for (const [situation, events] of Object.entries(BEFORE_THE_MOVE)) {
  test(`a child moved after ${situation} keeps one ride, on the new bus, with no false alarm`, async (t) => {
    const { world, ana, pass, moveMaya } = await withSpareBus(t);
    const { id } = await ana.ride();
    for (const event of events) await world.event(...event);
    await moveMaya();

    const [ride, ...others] = await ana.rides();
    assert.deepEqual([ride.id, ride.state, ride.delayMinutes, others], [id, 'scheduled', null, []]);
    const { body } = (await ana.alerts()).at(-1);
    assert.match(body, /New bus: 7 \(was 12\)/);
    assert.equal(body.includes('no longer cancelled'), situation.includes('cancelled'));

    await world.event('route_started', { tripId: 'spare' });
    assert.match((await ana.alerts()).at(-1).body, /^Bus 7 started/);
    for (const type of ['boarded', 'dropped_off']) await world.event(type, onSpare);
    for (const tripId of ['trip-1', 'spare']) await world.event('route_completed', { tripId });
    await pass(2 * MINUTE);
    assert.equal((await ana.ride()).childStatus, 'dropped_off');
    assert.deepEqual(
      (await exceptionsOf(world)).filter((line) => line.includes('missing')),
      []
    );
  });
}

test('a trip cannot be removed while one of its riders is on another bus', async (t) => {
  const { world } = await withSpareBus(t);
  await world.event('boarded', onSpare);
  assert.deepEqual(statusAndError(await world.provider.delete('/provider/trips/trip-1')), [
    409,
    'trip_started',
  ]);
});

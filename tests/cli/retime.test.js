import CheapRuler from 'cheap-ruler';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { retime } from '../../server/cli/feed/retime.js';
import { tripStartingAt } from '../../server/cli/feed/setUpTrip.js';

const ruler = new CheapRuler(40, 'meters');

const drives = fc
  .array(fc.record({ gap: fc.integer({ min: 1, max: 60 }), kph: fc.nat(120) }), { minLength: 2 })
  .map((legs) => {
    let [second, metres] = [0, 0];
    return legs.map(({ gap, kph }) => {
      second += gap;
      metres += (gap * kph) / 3.6;
      const [lng, lat] = ruler.offset([-74, 40], metres, 0);
      return { second, lat, lng };
    });
  });

const kphBetween = (from, to) => {
  const metres = ruler.distance([from.step.lng, from.step.lat], [to.step.lng, to.step.lat]);
  return (metres / (to.stampAfter - from.stampAfter)) * 3600;
};

test('at any speed, stamps rise, are never ahead of the clock and keep under 200 km/h', () => {
  const holds = fc.property(drives, fc.double({ min: 0.1, max: 1e6, noNaN: true }), (steps, n) => {
    const timed = retime(steps, n);
    for (const [index, fix] of timed.entries()) {
      assert.ok(fix.stampAfter <= fix.sendAfter);
      if (index === 0) continue;
      assert.ok(fix.stampAfter > timed[index - 1].stampAfter);
      assert.ok(kphBetween(timed[index - 1], fix) < 200);
    }
    assert.ok(timed.at(-1).sendAfter - timed.at(-1).stampAfter < 1);
  });
  fc.assert(holds, { seed: 7, numRuns: 300 });
});

test('a glitch in a recording is still a glitch when replayed fast', () => {
  const [first, glitch] = retime(
    [
      { second: 0, lat: 40, lng: -74 },
      { second: 30, lat: 41, lng: -74 },
    ],
    100
  );
  assert.ok(kphBetween(first, glitch) > 200);
});

test('a trip that would cross midnight keeps one date and its stops in order', () => {
  const stopTimes = [-86_400, 0, 60, 180].map((second, stopId) => ({ stopId, second }));
  const trip = tripStartingAt(Date.parse('2027-03-13T07:58:30Z'), 'America/Los_Angeles', {
    stopTimes,
  });
  assert.equal(trip.date, '2027-03-12');
  assert.deepEqual(
    trip.stopTimes.map(({ time }) => time),
    ['00:00', '23:58', '23:59', '23:59']
  );
});

import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { intoRounds } from '../../server/events/storingOrder.js';

const TRIPS = Array.from({ length: 12 }, (_, id) => ({ id }));
const TYPES = ['cancelled', 'cancelled', 'route_completed', 'delayed', 'boarded', 'corrected'];

const anEntry = fc
  .record({ type: fc.constantFrom(...TYPES), trip: fc.constantFrom(...TRIPS), at: fc.nat(1000) })
  .map((entry) => ({
    ...entry,
    ride: entry.type === 'boarded' ? { tripId: entry.trip.id } : undefined,
  }));

test("a snow day's trips are stored two parts at a time, or one", () => {
  const entries = TRIPS.map((trip) => ({ type: 'cancelled', trip, at: 0 }));
  const widths = (width) => intoRounds(entries, width).map((parts) => parts.length);
  assert.deepEqual([widths(2), widths(1)], [[2, 2, 2], Array(6).fill(1)]);
});

test('parts that are stored together share no trip and hold no scan or correction', () => {
  const check = (entries) => {
    const rounds = intoRounds(entries, 2);
    assert.deepEqual(rounds.flat(), intoRounds(entries, 1).flat());
    assert.equal(rounds.flat(2).length, entries.length);
    for (const [one, other] of rounds.filter((parts) => parts.length > 1)) {
      assert.ok(one.every(({ trip }) => other.every((entry) => entry.trip !== trip)));
      assert.ok([...one, ...other].every(({ type }) => type !== 'boarded' && type !== 'corrected'));
    }
  };
  fc.assert(fc.property(fc.array(anEntry, { minLength: 6, maxLength: 20 }), check), {
    seed: 8,
    numRuns: 300,
  });
});

import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PROVIDER_EVENT_TYPES, ALARM_TYPES, isScan } from '../../rules/eventTypes.js';
import { childStatusOf, foldRide } from '../../rules/rideStatus.js';

const SEEDED = { seed: 20270106, numRuns: 500 };

const events = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    type: fc.constantFrom(...PROVIDER_EVENT_TYPES, ...ALARM_TYPES),
    at: fc.integer({ min: 0, max: 5 }),
    delayMinutes: fc.nat(60),
    voided: fc.boolean(),
  }),
  { selector: ({ id }) => id, maxLength: 12 }
);
const withShuffle = events.chain((list) =>
  fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length }))
);

const statusAfter = (...types) =>
  childStatusOf(
    foldRide(
      'active',
      types.map((type, at) => ({ id: type + at, type, at }))
    ).statusEvent,
    null
  );

test('the fold never depends on the order of arrival', () => {
  fc.assert(
    fc.property(withShuffle, ([list, shuffled]) =>
      assert.deepEqual(foldRide('scheduled', shuffled), foldRide('scheduled', list))
    ),
    SEEDED
  );
});

test('a voided event counts for nothing, and a scan never moves the state', () => {
  fc.assert(
    fc.property(events, (list) => {
      const folded = foldRide('scheduled', list);
      assert.deepEqual(
        foldRide(
          'scheduled',
          list.filter(({ voided }) => !voided)
        ),
        folded
      );
      assert.equal(
        foldRide(
          'scheduled',
          list.filter((event) => !isScan(event))
        ).state,
        folded.state
      );
    }),
    SEEDED
  );
});

test('an alarm stands only until the scan that it misses comes', () => {
  assert.equal(statusAfter('boarding_missing'), 'boarding_missing');
  assert.equal(statusAfter('boarded', 'boarding_missing'), 'on_board');
  assert.equal(statusAfter('boarded', 'drop_off_missing'), 'drop_off_missing');
  assert.equal(statusAfter('boarded', 'dropped_off', 'drop_off_missing'), 'dropped_off');
  assert.equal(statusAfter('drop_off_missing'), 'expected');
});

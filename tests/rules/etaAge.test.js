import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE, SECOND } from '../../rules/durations.js';
import { isEtaOutdated } from '../../rules/etaAge.js';

const METRES_A_DEGREE = 111_000;
const fixAt = (recordedAt, metres = 0) => ({
  lat: 42 + metres / METRES_A_DEGREE,
  lng: -93.6,
  recordedAt,
});
const askedFrom = fixAt(0);

test('a near arrival is asked for again sooner than a far one', () => {
  const outdatedAfter = (ms) =>
    [1, 5, 30].map((minutes) =>
      isEtaOutdated({ arrivesAt: minutes * MINUTE, askedFrom }, fixAt(ms))
    );
  assert.deepEqual(outdatedAfter(5 * SECOND), [false, false, false]);
  assert.deepEqual(outdatedAfter(6 * SECOND), [true, false, false]);
  assert.deepEqual(outdatedAfter(30 * SECOND), [true, true, false]);
});

test('no answer, a refusal and a failure are asked for again at the next fix', () => {
  for (const eta of [undefined, { refusal: 'off_route', askedFrom }, { failed: true, askedFrom }]) {
    assert.equal(isEtaOutdated(eta, fixAt(1)), true);
  }
});

test('past the stop, it is asked for every two minutes however far the bus goes', () => {
  const eta = { passed: true, askedFrom };
  assert.equal(isEtaOutdated(eta, fixAt(MINUTE, 900)), false);
  assert.equal(isEtaOutdated(eta, fixAt(2 * MINUTE)), true);
});

test('an arrival time is never kept for a minute, past itself, or once the bus has gone 300 m', () => {
  const ms = fc.integer({ min: 1, max: 40 * MINUTE });
  const isKeptRightly = (arrivesAt, age, metres) =>
    isEtaOutdated({ arrivesAt, askedFrom }, fixAt(age, metres)) ||
    (age < MINUTE && age < arrivesAt && metres < 301);
  fc.assert(fc.property(ms, fc.nat(2 * MINUTE), fc.nat(600), isKeptRightly), {
    seed: 8,
    numRuns: 500,
  });
});

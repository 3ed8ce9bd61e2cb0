import assert from 'node:assert/strict';

import { firstPassed } from './streets.js';

export const assertNear = (actual, expected, within) =>
  assert.ok(Math.abs(actual - expected) <= within, `${actual} is not ${expected} ± ${within}`);

/** At 8 m/s and a fix every 10 s, a stop counts as passed at the first fix 50 m beyond it. */
export const assertPassedAt = (steps, stopId, metresDriven, from = 0) =>
  assertNear(firstPassed(steps, stopId), from + (metresDriven + 50) / 8 + 5, 6);

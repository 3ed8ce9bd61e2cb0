import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertNear, assertPassedAt } from './assertions.js';
import { drive, follow, planOf, ROAD, STOPS } from './streets.js';

/** The road as a GPS records it, with a knot of points where the bus stood at stop b. */
const recordedWithKnot = (radius) => {
  const knot = Array.from({ length: 2000 }, (_, index) => [
    1000 + radius * Math.sin(index * 2.4),
    radius * Math.cos(index * 1.7),
  ]);
  return [ROAD[0], ...knot, ROAD[1]];
};

test('a knot of standing points adds no distance to the route', () => {
  const plan = planOf(recordedWithKnot(6), STOPS);
  assertNear(plan.course.line.length, 4000, 20);
  assertPassedAt(follow(plan, drive(ROAD)), 'b', 1000);
});

test('however wide the knot, progress stays under 1 KB and the bus is followed beyond it', () => {
  const steps = follow(planOf(recordedWithKnot(60), STOPS), drive(ROAD));
  for (const { progress } of steps) assert.ok(JSON.stringify(progress).length < 1000);
  assertPassedAt(steps, 'd', 3000);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertPassedAt } from './assertions.js';
import { drive, firstPassed, follow, planOf, points, ROAD, ROAD_PLAN, STOPS } from './streets.js';

const LOOP = points('0,0 2000,0 2000,1000 0,1000 0,0');
const LOOP_STOPS = { a: [0, 0], b: [1000, 0], c: [2000, 500], d: [1000, 1000], e: [0, 500] };
const OUT_AND_BACK = points('0,0 3000,0 0,0');
const WAYS_TO_THE_START = {
  'along its route in reverse': [ROAD, STOPS, '4000,0 0,0'],
  'across its route, twice': [ROAD, STOPS, '2500,600 2500,-400 3300,-400 3300,500 0,500 0,0'],
  'a stretch of its route forwards': [ROAD, STOPS, '1500,400 1500,0 1900,0 1900,-400 0,-400 0,0'],
  'the end of its loop': [LOOP, LOOP_STOPS, '1500,1000 0,1000 0,0'],
  'its loop in reverse': [LOOP, LOOP_STOPS, '2000,900 2000,0 0,0'],
  'the way back of its own street': [
    OUT_AND_BACK,
    { a: [0, 0], b: [1000, 0], c: [3000, 0] },
    '2500,0 0,0',
  ],
};

for (const [way, [line, stops, path]] of Object.entries(WAYS_TO_THE_START)) {
  for (const every of [2, 10]) {
    test(`a bus that drives ${way} to the start passes no stop (a fix every ${every} s)`, () => {
      const plan = planOf(line, stops, { a: 0, b: 2 });
      const { length } = drive(points(path), { every });
      const approach = drive(points(path), { every, from: -length * every });
      const steps = follow(plan, [...approach, ...drive(line, { every })]);
      assertPassedAt(steps, 'b', 1000);
      assert.ok(firstPassed(steps, 'a') > 0);
      assert.ok(firstPassed(steps, 'c') > firstPassed(steps, 'b'));
    });
  }
}

test('a bus that is driving its route in reverse has no estimate', () => {
  const steps = follow(ROAD_PLAN, drive(points('2900,0 500,0'), { from: -600 }));
  for (const step of steps.slice(3)) assert.deepEqual(step.eta('d'), { refusal: 'off_route' });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertNear, assertPassedAt } from './assertions.js';
import { drive, firstPassed, fixAt, follow, planOf, points, ROAD, ROAD_PLAN } from './streets.js';
import { advance } from '../../server/eta/progress.js';

test('progress is null until the bus is first on the route', () => {
  const steps = follow(ROAD_PLAN, [fixAt([0, 900], 0), fixAt([100, 0], 90)]);
  assert.deepEqual([steps[0].metres, steps[0].progress.offRoute], [null, true]);
  assert.equal(steps[0].passed('a'), false);
  assertNear(steps[1].metres, 100, 2);
});

test('jitter and late fixes never move the bus back', () => {
  const fixes = [
    [0, 0],
    [1100, 120],
    [1020, 130],
    [700, 140],
    [300, 60],
  ];
  const steps = follow(
    ROAD_PLAN,
    fixes.map(([x, at]) => fixAt([x, 0], at))
  );
  for (const step of steps.slice(1)) assertNear(step.metres, 1100, 2);
  assert.equal(steps.at(-1).passed('b'), true);
});

test('a loop that ends where it starts is not over while the bus waits to leave', () => {
  const loop = points('0,0 1000,0 1000,1000 0,1000 0,0');
  const plan = planOf(loop, { start: [0, 0], b: [1000, 500], c: [0, 500], end: [0, 0] });
  const waiting = [-900, -600, -20].map((at, index) => fixAt([0, 25 * index], at));
  const steps = follow(plan, [...waiting, ...drive(loop)]);
  assertPassedAt(steps, 'b', 1500);
  assertPassedAt(steps, 'c', 3500);
  assertNear(steps.at(-1).metres, 4000, 5);
});

test('on an out-and-back street, each stop is passed on its own way', () => {
  const line = points('0,0 2000,0 0,0');
  const stops = { out: [500, 0], tip: [2000, 0], back: [800, 0] };
  for (const every of [1, 10]) {
    const steps = follow(planOf(line, stops), drive(line, { every }));
    assertPassedAt(steps, 'out', 500);
    assertPassedAt(steps, 'back', 3200);
  }
});

test('a stop that either way could serve is awaited first, and passed only after both', () => {
  const line = points('0,0 2000,0 0,0');
  const steps = follow(planOf(line, { side: [1000, 0] }), drive(line));
  assert.ok(steps[12].eta('side').seconds < 10);
  assert.ok(steps[15].eta('side').seconds > 150);
  assertPassedAt(steps, 'side', 3000);
});

test('a first fix in mid-route gives an estimate at once, and passes stops once the bus moves on', () => {
  const steps = follow(ROAD_PLAN, drive(points('2400,0 4000,0'), { from: 300 }));
  assert.ok(steps[0].eta('d').seconds > 0);
  assert.equal(steps[0].passed('b'), false);
  assert.equal(firstPassed(steps, 'b'), 320);
  assertPassedAt(steps, 'd', 600, 300);
});

test('a first fix on the way back of an out-and-back street is put right', () => {
  const line = points('0,0 3000,0 0,0');
  const plan = planOf(line, { a: [0, 0], tip: [3000, 0], back: [500, 0] }, { a: 0, back: 11.5 });
  const steps = follow(plan, drive(points('2000,0 0,0'), { from: 500 }));
  assertNear(steps[6].metres, 4480, 5);
  assertPassedAt(steps, 'back', 1500, 500);
});

test('after a long gap the bus is found again, also round a bend', () => {
  const line = points('0,0 2000,0 2000,400 0,400');
  const plan = planOf(line, { a: [0, 0], b: [2000, 200], c: [200, 400] });
  const steps = follow(plan, [fixAt([0, 0], 0), fixAt([500, 400], 480)]);
  assertNear(steps[1].metres, 3900, 5);
  assert.deepEqual([steps[1].passed('b'), steps[1].passed('c')], [true, false]);
});

test('one wild fix far along the route is not believed', () => {
  const fixes = drive(ROAD).with(5, fixAt([3500, 0], 50));
  assertPassedAt(follow(ROAD_PLAN, fixes), 'b', 1000);
});

test('one wild fix within reach is taken back when the next two disagree', () => {
  const fixes = [
    [0, 0],
    [400, 60],
    [1300, 90],
    [450, 120],
    [480, 150],
  ];
  const steps = follow(
    ROAD_PLAN,
    fixes.map(([x, at]) => fixAt([x, 0], at))
  );
  assertNear(steps.at(-1).metres, 480, 2);
  assert.equal(steps.at(-1).passed('b'), false);
});

test('a replay at 190 km/h is followed from its second step', () => {
  const steps = follow(ROAD_PLAN, drive(ROAD, { speed: 53 }));
  for (const step of steps.slice(2)) assertNear(step.metres, step.point[0], 5);
});

test('a detour has no estimate, and the bus rejoins beyond the stop that it left out', () => {
  const steps = follow(ROAD_PLAN, drive(points('0,0 600,0 600,500 1500,500 1500,0 4000,0')));
  assert.deepEqual(steps[17].eta('c'), { refusal: 'off_route' });
  assert.equal(steps[17].passed('b'), false);
  assert.ok(firstPassed(steps, 'b') < 2500 / 8);
  assertPassedAt(steps, 'c', 3000);
});

test('a detour that crosses a later part of the route passes nothing', () => {
  const line = points('0,0 3000,0 3000,400 0,400');
  const plan = planOf(line, { a: [0, 0], b: [2000, 0], c: [2000, 400] });
  const path = points('0,0 500,0 500,800 1200,800 1200,0 3000,0 3000,400 0,400');
  assertPassedAt(follow(plan, drive(path)), 'b', 3600);
});

test('a bus that cuts out part of the route is followed once it keeps to the later part', () => {
  const line = points('0,0 3000,0 3000,400 0,400');
  const plan = planOf(line, { a: [0, 0], b: [2500, 0], c: [500, 400] });
  const steps = follow(plan, drive(points('0,0 1500,0 1500,400 0,400')));
  assert.ok(firstPassed(steps, 'b') > 1900 / 8);
  assertPassedAt(steps, 'c', 2900);
});

test('on straight lines between stops, no stop is passed while the bus is streets away', () => {
  const stops = { a: [0, 0], b: [1200, 900], c: [300, 700], d: [1500, 1800] };
  const streets = points('0,0 0,750 1200,750 1200,900 300,900 300,700 300,1800 1500,1800');
  const steps = follow(planOf(Object.values(stops), stops), drive(streets));
  assertNear(firstPassed(steps, 'b'), 2100 / 8, 30);
  assertNear(firstPassed(steps, 'c'), 3200 / 8, 30);
  assert.equal(steps.at(-1).eta('d').seconds, 0);
});

test('the last stop is passed once the bus drives away from it, whichever way', () => {
  for (const away of ['4000,1000', '3000,0']) {
    const steps = follow(ROAD_PLAN, drive(points(`0,0 4000,0 ${away}`)));
    assertNear(firstPassed(steps, 'school'), 4160 / 8, 10);
    assert.ok(steps.at(-1).eta('school').refusal);
  }
});

test('progress starts again when the route is redrawn during the trip', () => {
  const { progress } = follow(ROAD_PLAN, drive(points('0,0 2500,0'))).at(-1);
  const shortened = planOf(points('2000,0 4000,0'), { d: [3000, 0] });
  assertNear(advance(shortened, progress, fixAt([2550, 0], 400)).metres, 550, 2);
});

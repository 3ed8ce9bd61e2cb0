import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertNear } from './assertions.js';
import { drive, fixAt, follow, planOf, points } from './streets.js';

const ROAD = points('0,0 6000,0');
const STOPS = { a: [0, 0], b: [1000, 0], c: [2000, 0], d: [3000, 0], e: [4000, 0] };
const KILOMETRE_AT_25_KPH = 144;

const etaFrom = (point, stopId, minutes) =>
  follow(planOf(ROAD, STOPS, minutes), [fixAt(point, 0)])[0].eta(stopId);

const assertLeansEarly = ({ seconds }, planned) =>
  assert.ok(seconds < planned && seconds > planned * 0.8, `${seconds} s for ${planned} s`);

test('the estimate is a little under the timetable’s running time from the bus', () => {
  const minutes = { a: 0, b: 2, c: 12, d: 14 };
  assertLeansEarly(etaFrom([0, 0], 'b', minutes), 120);
  assertLeansEarly(etaFrom([1500, 0], 'd', minutes), 420);
});

test('a steady speed serves without a timetable, and before and after the part it covers', () => {
  assertLeansEarly(etaFrom([0, 0], 'b', {}), KILOMETRE_AT_25_KPH);
  assertLeansEarly(etaFrom([0, 0], 'b', { b: 30 }), KILOMETRE_AT_25_KPH);
  assertLeansEarly(etaFrom([0, 0], 'e', { b: 0, c: 10 }), 600 + 3 * KILOMETRE_AT_25_KPH);
});

test('stops that share a minute are still some time apart', () => {
  const minutes = { a: 0, b: 3, c: 3, d: 6, e: 8 };
  assertLeansEarly(etaFrom([1000, 0], 'c', minutes), 120);
  assertLeansEarly(etaFrom([0, 0], 'e', { a: 5, c: 5, e: 5 }), 4 * KILOMETRE_AT_25_KPH);
});

test('a mistyped time is left out, whichever way it errs', () => {
  for (const c of [-60, 700]) {
    assertLeansEarly(etaFrom([0, 0], 'c', { a: 0, b: 2, c, d: 6, e: 8 }), 240);
  }
  assertLeansEarly(etaFrom([0, 0], 'b', { a: 9, b: 6, c: 3 }), KILOMETRE_AT_25_KPH);
});

test('no timetable makes the bus faster than 90 km/h', () => {
  assertLeansEarly(etaFrom([0, 0], 'e', { a: 0, e: 1 }), 160);
});

test('a run that keeps losing time is expected later than one that keeps time', () => {
  const plan = planOf(ROAD, STOPS, { a: 0, e: 8 });
  const etaAt = (speed) =>
    follow(plan, drive(points('0,0 3000,0'), { speed }))
      .at(-1)
      .eta('e');
  assert.ok(etaAt(4).seconds > etaAt(8.3).seconds * 1.25);
  assert.ok(etaAt(14).seconds < etaAt(8.3).seconds);
});

test('a long wait at the first stop does not slow the estimate', () => {
  const steps = follow(
    planOf(ROAD, STOPS, { a: 0, e: 8 }),
    [0, 600, 1200].map((at) => fixAt([0, 0], at))
  );
  assert.deepEqual(steps[2].eta('e'), steps[0].eta('e'));
});

test('there is no estimate over 150 m from the line or over 50 m past the stop', () => {
  assertNear(etaFrom([500, 140], 'b').seconds, etaFrom([500, 0], 'b').seconds, 1);
  assert.deepEqual(etaFrom([500, 160], 'b'), { refusal: 'off_route' });
  assert.deepEqual(etaFrom([1040, 0], 'b'), { seconds: 0 });
  assert.deepEqual(etaFrom([1060, 0], 'b'), { refusal: 'stop_passed' });
  assert.deepEqual(etaFrom([0, 0], 'no such stop'), { refusal: 'off_route' });
});

test('field case: on route A-B-C-B-D, the ETA is to the second pass of B', () => {
  const line = points('0,0 1000,0 1000,800 1000,0 2000,0');
  const stops = { a: [0, 0], c: [1000, 800], b: [1000, 0], d: [2000, 0] };
  const steps = follow(planOf(line, stops, { a: 0, c: 3.75, b: 5.4, d: 7.5 }), drive(line));
  const arrival = 2600 / 8;
  for (const step of steps.filter(({ elapsed }) => elapsed < arrival)) {
    assertNear(step.eta('b').seconds, (arrival - step.elapsed) * 0.85, 20);
  }
  assert.deepEqual(steps.at(-1).eta('b'), { refusal: 'stop_passed' });
});

test('field case: passing 100 m from the stop on another street, 15 minutes early, is no approach', () => {
  const line = points('0,0 4600,0 4600,100 0,100');
  const plan = planOf(line, { a: [0, 0], home: [1000, 100], z: [0, 100] }, { a: 0, home: 17.3 });
  const arrival = 8300 / 8;
  // The tracker errs towards the stop's own street, so that this is the nearer of the two.
  const fixes = drive(line).map(({ point: [x, y] }, index) => fixAt([x, y || 60], index * 10));
  const firstApproach = follow(plan, fixes).find((step) => step.eta('home').seconds <= 300);
  assertNear(arrival - firstApproach.elapsed, 330, 40);
});

import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { drive, fixAt, follow, planOf } from './streets.js';

const SEEDED = { seed: 20270312, numRuns: 200 };
const BLOCK = 400;
const TURNS = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];

const walkOf = (turns) =>
  turns.reduce(
    (line, [dx, dy]) => [...line, [line.at(-1)[0] + dx * BLOCK, line.at(-1)[1] + dy * BLOCK]],
    [[0, 0]]
  );
// Up, down and up one block again cannot be told from standing still between sparse fixes.
const shuttles = (line) =>
  line.some((at, index) => `${at} ${line[index + 1]}` === `${line[index + 2]} ${line[index + 3]}`);

// A walk on a street grid crosses itself, loops and doubles back.
const walks = fc
  .array(fc.constantFrom(...TURNS), { minLength: 3, maxLength: 14 })
  .map(walkOf)
  .filter((line) => !shuttles(line));
const stopsAtCorners = (line) => Object.fromEntries(line.map((at, index) => [`s${index}`, at]));
const offsets = (metres) => {
  const offset = fc.integer({ min: -metres, max: metres });
  return fc.array(fc.tuple(offset, offset), { minLength: 7, maxLength: 30 });
};

test('with GPS noise on any walk, progress only grows and no stop is passed before the bus came', () => {
  const rhythm = fc.record({
    speed: fc.integer({ min: 4, max: 13 }),
    every: fc.constantFrom(2, 5, 15),
  });
  fc.assert(
    fc.property(walks, rhythm, offsets(15), (line, { speed, every }, noise) => {
      const fixes = drive(line, { speed, every }).map(({ point: [x, y] }, index) => {
        const [dx, dy] = noise[index % noise.length];
        return fixAt([x + dx, y + dy], index * every);
      });
      const steps = follow(planOf(line, stopsAtCorners(line)), fixes);
      steps.forEach((step, index) => {
        assert.ok(step.metres >= (steps[index - 1]?.metres ?? 0));
        const nextStop = Math.floor((step.elapsed * speed + 100) / BLOCK) + 1;
        assert.equal(step.passed(`s${nextStop}`), false);
      });
      assert.equal(steps.at(-1).passed(`s${line.length - 2}`), true);
    }),
    SEEDED
  );
});

test('whatever the fixes and the timetable, estimates are whole seconds that grow along the route', () => {
  const times = fc.array(fc.option(fc.integer({ min: -5, max: 40 })), { maxLength: 15 });
  fc.assert(
    fc.property(walks, times, offsets(1000), (line, minutes, anywhere) => {
      const stops = stopsAtCorners(line);
      const timetable = minutes.flatMap((at, index) => (at === null ? [] : [[`s${index}`, at]]));
      const plan = planOf(line, stops, Object.fromEntries(timetable));
      for (const step of follow(
        plan,
        anywhere.map((point, index) => fixAt(point, index * 45))
      )) {
        const seconds = Object.keys(stops).flatMap((id) => step.eta(id).seconds ?? []);
        assert.ok(seconds.every((value) => Number.isInteger(value) && value >= 0));
        assert.deepEqual(
          seconds,
          seconds.toSorted((a, b) => a - b)
        );
        for (const id of Object.keys(stops).filter(step.passed)) assert.ok(step.eta(id).refusal);
      }
    }),
    SEEDED
  );
});

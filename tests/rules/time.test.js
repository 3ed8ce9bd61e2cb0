import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cutoffTime, isDecisionOpen } from '../../rules/cutoff.js';
import { MINUTE } from '../../rules/durations.js';
import { positionAgeMs, positionFreshness } from '../../rules/positionAge.js';
import { formatMinutes, formatTimeOfDay, instantOf, wallClock } from '../../rules/time.js';

const ZONES = [
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

test("a date and time survive the trip to an instant and back, on any zone's clocks", () => {
  const minutes = fc.integer({
    min: Date.parse('2026-01-01') / MINUTE,
    max: Date.parse('2030-01-01') / MINUTE,
  });
  fc.assert(
    fc.property(minutes, fc.constantFrom(...ZONES), (minute, zone) => {
      const shown = wallClock(minute * MINUTE, zone);
      assert.deepEqual(wallClock(instantOf(shown.date, shown.time, zone), zone), shown);
    }),
    { seed: 20270106, numRuns: 1000 }
  );
});

test('a decision closes at the cutoff, which follows daylight saving', () => {
  const cutoffOn = (date) => cutoffTime(instantOf(date, '07:00', 'America/Los_Angeles'), 60);
  assert.deepEqual(
    ['2027-03-12', '2027-03-15'].map(cutoffOn),
    ['2027-03-12T14:00Z', '2027-03-15T13:00Z'].map(Date.parse)
  );
  const ride = { state: 'scheduled', cutoffAt: cutoffOn('2027-03-12') };
  assert.deepEqual(
    [-1, 0].map((ms) => isDecisionOpen(ride, ride.cutoffAt + ms)),
    [true, false]
  );
});

test('times and spans read as people say them', () => {
  assert.deepEqual(
    ['00:05', '07:00', '12:00', '15:41'].map((time) => formatTimeOfDay(time, 'en')),
    ['12:05 AM', '7:00 AM', '12:00 PM', '3:41 PM']
  );
  assert.deepEqual(
    [15, 60, 75].map((minutes) => formatMinutes(minutes, 'en')),
    ['15 min', '1 h', '1 h 15 min']
  );
});

test('a position is delayed after 60 seconds and unavailable after 5 minutes; no age is negative', () => {
  const ages = [MINUTE, MINUTE + 1, 5 * MINUTE, 5 * MINUTE + 1];
  assert.deepEqual(
    ages.map((age) => positionFreshness(0, age)),
    ['live', 'delayed', 'delayed', 'unavailable']
  );
  assert.equal(positionAgeMs(MINUTE, 0), 0);
});

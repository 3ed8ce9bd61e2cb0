import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE } from '../../rules/durations.js';
import { nextOpening } from '../../rules/officeHours.js';
import { instantOf } from '../../rules/time.js';

const SCHOOL_DAYS = ['mon', 'tue', 'wed', 'thu', 'fri'];
const WEEK = [...SCHOOL_DAYS, 'sat', 'sun'];
const timezone = 'America/Los_Angeles';
const splitShift = [
  { days: SCHOOL_DAYS, from: '13:30', to: '17:00' },
  { days: SCHOOL_DAYS, from: '06:00', to: '09:30' },
];

const openingAt = (officeHours, date, time) =>
  nextOpening({ officeHours, timezone }, instantOf(date, time, timezone));

test('a provider that states no hours is never called closed', () => {
  assert.equal(openingAt(null, '2027-03-13', '03:00'), null);
  assert.equal(openingAt([], '2027-03-13', '03:00'), null);
});

test('the office is open from the first minute of a period up to its last', () => {
  assert.equal(openingAt(splitShift, '2027-03-10', '05:59').time, '06:00');
  assert.equal(openingAt(splitShift, '2027-03-10', '06:00'), null);
  assert.equal(openingAt(splitShift, '2027-03-10', '09:29'), null);
  assert.deepEqual(openingAt(splitShift, '2027-03-10', '09:30'), {
    date: '2027-03-10',
    time: '13:30',
    daysAway: 0,
  });
});

test('on Friday evening it opens on Monday, though the clocks change in between', () => {
  assert.deepEqual(openingAt(splitShift, '2027-03-12', '17:00'), {
    date: '2027-03-15',
    time: '06:00',
    daysAway: 3,
  });
});

test('an office open one day a week opens again in seven days', () => {
  const wednesdays = [{ days: ['wed'], from: '08:00', to: '12:00' }];
  assert.equal(openingAt(wednesdays, '2027-03-10', '12:00').daysAway, 7);
});

test('a night shift stays open into the next day', () => {
  const nights = [{ days: ['fri'], from: '22:00', to: '02:00' }];
  assert.equal(openingAt(nights, '2027-03-13', '01:59'), null);
  assert.equal(openingAt(nights, '2027-03-13', '02:00').date, '2027-03-19');
  assert.equal(openingAt(nights, '2027-03-12', '01:00').time, '22:00');
});

test('the answer agrees with a walk through the week, half an hour at a time', () => {
  const [SLOTS_A_DAY, SLOTS_A_WEEK] = [48, 48 * 7];
  const MONDAY = '2027-01-04';
  const slot = fc.nat(SLOTS_A_DAY - 1);
  const clockOf = (index) => new Date(index * 30 * MINUTE).toISOString().slice(11, 16);
  const period = fc.record({ days: fc.subarray(WEEK, { minLength: 1 }), from: slot, to: slot });

  const covers = ({ days, from, to }, index) =>
    days.some((day) => {
      const start = WEEK.indexOf(day) * SLOTS_A_DAY + from;
      const length = to > from ? to - from : to - from + SLOTS_A_DAY;
      return (index - start + SLOTS_A_WEEK) % SLOTS_A_WEEK < length;
    });

  const property = fc.property(
    fc.array(period, { minLength: 1, maxLength: 3 }),
    fc.nat(SLOTS_A_WEEK - 1),
    fc.constantFrom(timezone, 'Asia/Kolkata', 'Pacific/Auckland'),
    (periods, start, zone) => {
      const instantAt = (index) => instantOf(MONDAY, '00:00', zone) + index * 30 * MINUTE;
      let firstOpen = start;
      while (!periods.some((each) => covers(each, firstOpen))) firstOpen += 1;

      const officeHours = periods.map(({ days, from, to }) => ({
        days,
        from: clockOf(from),
        to: clockOf(to),
      }));
      const opening = nextOpening({ officeHours, timezone: zone }, instantAt(start));
      assert.equal(
        opening && instantOf(opening.date, opening.time, zone),
        firstOpen === start ? null : instantAt(firstOpen)
      );
    }
  );
  fc.assert(property, { seed: 4, numRuns: 500 });
});

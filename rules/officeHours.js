import { addDays, wallClock, weekdayOf } from './time.js';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

const periodsOn = (officeHours, date) =>
  officeHours.filter(({ days }) => days.includes(WEEKDAYS[weekdayOf(date)]));

// A period that ends at or before its start runs past midnight.
const isOvernight = ({ from, to }) => to <= from;

const isOpenAt = (officeHours, { date, time }) =>
  periodsOn(officeHours, date).some(
    (period) => period.from <= time && (time < period.to || isOvernight(period))
  ) ||
  periodsOn(officeHours, addDays(date, -1)).some(
    (period) => isOvernight(period) && time < period.to
  );

/**
 * When a closed dispatch office opens next, as `{date, time, daysAway}` on the provider's clocks.
 * Null while it is open, and where the provider has stated no hours.
 */
export const nextOpening = ({ officeHours, timezone }, now) => {
  const clock = wallClock(now, timezone);
  if (!officeHours || isOpenAt(officeHours, clock)) return null;

  for (let daysAway = 0; daysAway <= WEEKDAYS.length; daysAway += 1) {
    const date = addDays(clock.date, daysAway);
    const [time] = periodsOn(officeHours, date)
      .map(({ from }) => from)
      .filter((from) => daysAway > 0 || from > clock.time)
      .sort();
    if (time) return { date, time, daysAway };
  }
  return null;
};

import { isMatch } from 'date-fns/isMatch';

import { addDays, daysBetween, weekdayOf } from '../../rules/time.js';
import { CommandError } from '../cli/CommandError.js';

const TERM_MAX_DAYS = 400;

/** Monday to Friday, as `weekdayOf` numbers them. */
export const SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5];

// Only year-first dates are taken: 01/02/2027 is January in Chicago and February in Leeds.
const readDate = (option, text) => {
  const [, year, month = '', day = ''] =
    /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(text.trim()) ?? [];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (year && isMatch(date, 'yyyy-MM-dd')) return date;
  const cause = year ? 'is not a day of the calendar' : 'is not written year first';
  throw new CommandError(`${option}: "${text}" ${cause}. Write it as YYYY-MM-DD.`);
};

const readBreak = (text) => {
  const [first, last = first, ...more] = text.split('..').map((end) => readDate('--except', end));
  if (last < first || more.length > 0) {
    throw new CommandError(`--except: "${text}" is not a range. Write it as FIRST..LAST.`);
  }
  return { first, last };
};

/** The dates that `--from`, `--to` and `--except` describe. */
export const readTerm = (options) => {
  const from = readDate('--from', options.from);
  const to = readDate('--to', options.to);
  const length = daysBetween(from, to) + 1;
  if (length < 1) throw new CommandError(`--to (${to}) is before --from (${from}).`);
  if (length > TERM_MAX_DAYS) {
    throw new CommandError(
      `${from} to ${to} is ${length} days, and one import covers at most ${TERM_MAX_DAYS}.`
    );
  }

  const breaks = [options.except ?? []]
    .flat()
    .flatMap((list) => list.split(/[,;]/))
    .filter((text) => text.trim())
    .map(readBreak);
  const isSchoolDay = (date) =>
    SCHOOL_WEEKDAYS.includes(weekdayOf(date)) &&
    !breaks.some(({ first, last }) => first <= date && date <= last);

  const dates = Array.from({ length }, (_, index) => addDays(from, index));
  return {
    from,
    to,
    dates,
    schoolDays: new Set(dates.filter(isSchoolDay)),
    strayBreaks: breaks.filter(({ first, last }) => last < from || first > to),
  };
};

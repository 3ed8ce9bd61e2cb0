import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz';

import { DAY } from './durations.js';
import { plainTranslator } from './i18n.js';
import { memoize } from './memoize.js';

export const DATE_LOCALES = { en: enUS, es };

// Building a formatter costs far more than using one, and every alert needs the time.
const wallClockIn = memoize((timeZone) => {
  const [numeric, padded] = ['numeric', '2-digit'];
  const fields = { year: numeric, month: padded, day: padded, hour: padded, minute: padded };
  return new Intl.DateTimeFormat('en-US', { ...fields, hourCycle: 'h23', timeZone });
});

/** The date (`YYYY-MM-DD`) and time (`HH:MM`) that a zone's clocks show at an instant. */
export const wallClock = (instant, timezone) => {
  const shown = wallClockIn(timezone).format(new Date(instant));
  const [month, day, year, hour, minute] = shown.match(/\d+/g);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
};

export const dateIn = (instant, timezone) => wallClock(instant, timezone).date;

/** Milliseconds since the epoch for a date and time on a zone's clocks. */
export const instantOf = (date, time, timezone) =>
  fromZonedTime(`${date}T${time}:00`, timezone).getTime();

export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** A date's day of the week, from 0 for Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();

/** `15:05` as "3:05 PM". */
export const formatTimeOfDay = (time, language) => {
  const [hour, minute] = time.split(':');
  const key = hour < 12 ? 'time.morning' : 'time.afternoon';
  return plainTranslator(language)(key, { clock: `${hour % 12 || 12}:${minute}` });
};

/** An instant as "3:05 PM" on the provider's clocks. */
export const formatClock = (instant, { timezone, language }) =>
  formatTimeOfDay(wallClock(instant, timezone).time, language);

const dayFormatter = memoize((language) => {
  const pattern = plainTranslator(language)('time.dayPattern');
  return memoize((date) => format(parseISO(date), pattern, { locale: DATE_LOCALES[language] }));
});

/** `2027-03-12` as "Fri, Mar 12". */
export const formatDay = (date, language) => dayFormatter(language)(date);

/** 75 as "1 h 15 min". */
export const formatMinutes = (total, language) => {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  const t = plainTranslator(language);
  if (hours === 0) return t('time.minutes', { minutes });
  return t(minutes === 0 ? 'time.hours' : 'time.hoursAndMinutes', { hours, minutes });
};

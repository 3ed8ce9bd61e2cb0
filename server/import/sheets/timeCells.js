import { refuse } from './cells.js';
import { SCHOOL_WEEKDAYS } from '../term.js';

const CLOCK = /^(\d\d?)(?:[:.h](\d\d)(?::\d\d(?:\.0+)?)?)? ?(?:([ap])\.? ?(?:m\.?)?)?$/i;
const DAY_NAMES = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const SHORT_DAYS = new Map([
  ['weds', 3],
  ['r', 4],
]);
const EVERY_DAY = /^(all|daily|every ?day|weekdays)$/i;
const DAY_RANGE = /^([a-z]+)-([a-z]+)$/;

/**
 * `7:05`, `07:05:00` or `3:10 PM` as `{clock: 'HH:MM', bare}`.
 * A bare time has neither AM, PM nor a leading zero, so it may be from a 12-hour clock.
 */
export const readTime = (text) => {
  const [, hours, minutes, half] = CLOCK.exec(text) ?? [];
  // Excel's own form of a time is a fraction of the day, which must not pass for 0:31.
  const understood = (minutes || half) && !text.startsWith('0.');
  if (!understood || Number(hours) > (half ? 12 : 23) || Number(minutes) > 59) {
    refuse(text, 'is not a time such as 7:05, 15:10 or 3:10 PM.');
  }
  const hour = half ? (hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hours;
  return {
    clock: `${String(hour).padStart(2, '0')}:${minutes ?? '00'}`,
    bare: !half && hours.length === 1,
  };
};

const readDay = (word, text) => {
  const meant = DAY_NAMES.filter((name) => word && `${name}s`.startsWith(word));
  if (meant.length > 1) refuse(text, `has "${word}", which may be ${meant.join(' or ')}.`);
  const day = SHORT_DAYS.get(word) ?? DAY_NAMES.indexOf(meant[0]);
  if (day < 0) refuse(text, 'is not a list of days such as Mon Wed Fri, mon,wed or Mon-Thu.');
  if (!SCHOOL_WEEKDAYS.includes(day)) refuse(text, 'names a weekend day, which has no trips.');
  return day;
};

const readDayOrRange = (part, text) => {
  const [first, last] = (DAY_RANGE.exec(part) ?? []).slice(1).map((word) => readDay(word, text));
  if (last < first) refuse(text, 'has a range that runs backwards.');
  if (first) return SCHOOL_WEEKDAYS.filter((day) => first <= day && day <= last);
  const words = /^m?w?f?$/.test(part) ? [...part] : part.split('-');
  return words.map((word) => readDay(word, text));
};

/** `Mon Wed Fri`, `mon,wed` or `Mon-Thu` as weekday numbers. */
export const readDays = (text) => {
  if (EVERY_DAY.test(text)) return SCHOOL_WEEKDAYS;
  const parts = text
    .toLowerCase()
    .replaceAll('.', '')
    .replace(/ ?[-–] ?| to /g, '-')
    .split(/[ ,;/&+|]+/)
    .filter((part) => part && part !== 'and');
  if (!parts.some((part) => /\w/.test(part))) {
    refuse(text, 'names no day. Leave it empty for every school day.');
  }
  return [...new Set(parts.flatMap((part) => readDayOrRange(part, text)))].sort();
};

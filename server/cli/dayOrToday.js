import { isMatch } from 'date-fns/isMatch';

import { CommandError } from './CommandError.js';
import { dateIn } from '../../rules/time.js';

/** The date that was typed, checked, or else today on the provider's clocks. */
export const dayOrToday = (typed, timezone) => {
  if (typed === undefined) return dateIn(Date.now(), timezone);
  if (/^\d{4}-\d\d-\d\d$/.test(typed) && isMatch(typed, 'yyyy-MM-dd')) return typed;
  throw new CommandError(`"${typed}" is not a date. Write it as YYYY-MM-DD.`);
};

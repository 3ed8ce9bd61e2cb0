import { formatMinutes } from '../../../rules/time.js';

const WORDED = [
  'not_registered',
  'invalid',
  'sms_unavailable',
  'incomplete',
  'wrong_code',
  'network',
];

/** Why a code could not be sent or checked, and what to do about it. */
export const describeRefusal = ({ code, retryAfter }, { t, language }) => {
  if (code === 'rate_limited' || code === 'locked') {
    const wait = formatMinutes(Math.ceil((retryAfter || 1) / 60), language);
    return t(`signIn.errors.${code}`, { wait });
  }
  return t(`signIn.errors.${WORDED.includes(code) ? code : 'other'}`);
};

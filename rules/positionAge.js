import { MINUTE } from './durations.js';

const DELAYED_AFTER_MS = MINUTE;
const UNAVAILABLE_AFTER_MS = 5 * MINUTE;

/** Never negative: a tracker's clock may run a little ahead of ours. */
export const positionAgeMs = (recordedAt, now) => Math.max(0, now - recordedAt);

/** @returns {'live' | 'delayed' | 'unavailable'} */
export const positionFreshness = (recordedAt, now) => {
  const age = positionAgeMs(recordedAt, now);
  if (age > UNAVAILABLE_AFTER_MS) return 'unavailable';
  return age > DELAYED_AFTER_MS ? 'delayed' : 'live';
};

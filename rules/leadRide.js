import { HOUR } from './durations.js';

const LEADS_BEFORE_START_MS = HOUR;

const isUnderWay = ({ state, childStatus }) =>
  state === 'active' && childStatus !== 'dropped_off' && childStatus !== 'skipped';

/**
 * Which of a child's rides, given in time order, answers "where is my child?" now. The morning's
 * drop-off keeps the lead until the next ride is about to start.
 */
export const leadRide = (rides, now) => {
  const lastReported = rides.findLast(({ statusEvent }) => statusEvent);
  if (lastReported?.childStatus === 'drop_off_missing') return lastReported;

  // A bus that nobody marked as finished must not hide a later scan.
  const candidates = lastReported ? rides.slice(rides.indexOf(lastReported)) : rides;
  const isDue = ({ startsAt }) => now >= Date.parse(startsAt) - LEADS_BEFORE_START_MS;
  return candidates.findLast(isUnderWay) ?? candidates.findLast(isDue) ?? candidates[0];
};

import { HOUR } from './durations.js';

const LEADS_BEFORE_START_MS = HOUR;

/**
 * Which of a child's rides, given in time order, answers "where is my child?" now. The morning's
 * drop-off keeps the lead until the next ride is about to start.
 */
export const leadRide = (rides, now) => {
  const isUnderWay = ({ state, childStatus }) =>
    state === 'active' && childStatus !== 'dropped_off' && childStatus !== 'skipped';
  const hasNews = ({ state, statusEvent, startsAt, childStatus }) =>
    Boolean(statusEvent) ||
    (state !== 'cancelled' &&
      childStatus !== 'skipped' &&
      (state !== 'scheduled' || now >= Date.parse(startsAt) - LEADS_BEFORE_START_MS));
  const latestScan = rides.findLast(({ statusEvent }) => statusEvent);

  if (latestScan?.childStatus === 'drop_off_missing') return latestScan;
  if (latestScan && isUnderWay(latestScan)) return latestScan;
  // A bus that nobody marked as finished must not hide a later scan.
  const sinceLatestScan = rides.slice(Math.max(0, rides.indexOf(latestScan)));
  return sinceLatestScan.findLast(isUnderWay) ?? rides.findLast(hasNews) ?? rides[0];
};

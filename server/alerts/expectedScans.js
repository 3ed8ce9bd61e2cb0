import { DAY } from '../../rules/durations.js';

const SCAN_HABIT_MS = 14 * DAY;

/** Which kinds of scan a route's buses report. */
export const expectedScans = ({ scans, lastBoardedAt, lastDroppedOffAt }, now) => {
  const isHabit = (reportedAt) => scans === 'auto' && now - (reportedAt ?? 0) < SCAN_HABIT_MS;
  return {
    boarded: scans === 'both' || scans === 'board' || isHabit(lastBoardedAt),
    dropped_off: scans === 'both' || isHabit(lastDroppedOffAt),
  };
};

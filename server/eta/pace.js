import { runningSeconds } from './timetable.js';
import { SECOND } from '../../rules/durations.js';

// The timetable counts for this many seconds of evidence, and evidence fades over MEMORY_SECONDS.
const TIMETABLE_WEIGHT_SECONDS = 900;
const MEMORY_SECONDS = 1800;
const [FASTEST, SLOWEST] = [0.5, 2];
// Waiting at the first stop says nothing about the traffic.
const UNDER_WAY_METRES = 150;

export const NO_PACE = { taken: 0, planned: 0 };

/** Adds one step to the seconds that the run has lately taken, and was planned to take. */
export const recordPace = (plan, progress, metres, recordedAt) => {
  if (progress.metres < progress.joinedMetres + UNDER_WAY_METRES) return progress.pace;
  const taken = (recordedAt - progress.anchor.at) / SECOND;
  const planned = runningSeconds(plan, metres) - runningSeconds(plan, progress.metres);
  const kept = Math.exp(-taken / MEMORY_SECONDS);
  return {
    taken: progress.pace.taken * kept + taken,
    planned: progress.pace.planned * kept + planned,
  };
};

/** Seconds that this run takes for each second of its timetable. */
export const paceFactor = ({ taken, planned }) => {
  const factor = (taken + TIMETABLE_WEIGHT_SECONDS) / (planned + TIMETABLE_WEIGHT_SECONDS);
  return Math.min(SLOWEST, Math.max(FASTEST, factor));
};

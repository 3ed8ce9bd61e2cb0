import { runningSeconds } from './timetable.js';
import { SECOND } from '../../rules/durations.js';

// How many seconds of the run itself it takes to weigh as much as the plan.
const TIMETABLE_WEIGHT = 600;
const STEADY_SPEED_WEIGHT = 200;
const MEMORY_SECONDS = 3600;
const FASTEST = 0.5;
const SLOWEST = 3;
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
export const paceFactor = (plan, { taken, planned }) => {
  const weight = plan.marks.length > 1 ? TIMETABLE_WEIGHT : STEADY_SPEED_WEIGHT;
  const factor = (taken + weight) / (planned + weight);
  return Math.min(SLOWEST, Math.max(FASTEST, factor));
};

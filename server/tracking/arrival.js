import { SECOND } from '../../rules/durations.js';
import { estimateArrival } from '../eta/estimate.js';
import { dueAt } from '../eta/timetable.js';

const AT_FIRST_STOP_METRES = 150;

// A tracker starts a trip up to 20 minutes early, with the bus still waiting to leave.
const secondsUntilDeparture = (plan, { progress, fix }, stopId) => {
  const [first] = plan.course.stops;
  if (stopId === first.id || progress.metres > first.metres + AT_FIRST_STOP_METRES) return 0;
  const { seconds: toFirstStop = 0 } = estimateArrival(plan, progress, first.id);
  const early = (dueAt(plan, first.metres) - fix.recordedAt) / SECOND - toFirstStop;
  return Math.max(0, Math.round(early));
};

/** @returns {{seconds: number, arrivesAt: number} | {refusal: 'off_route' | 'stop_passed'}} */
export const arrivalAt = ({ plan, tripsFromTracker }, track, stopId) => {
  const estimate = estimateArrival(plan, track.progress, stopId);
  if (estimate.refusal) return estimate;
  const seconds =
    estimate.seconds + (tripsFromTracker ? secondsUntilDeparture(plan, track, stopId) : 0);
  return { seconds, arrivesAt: track.fix.recordedAt + seconds * SECOND };
};

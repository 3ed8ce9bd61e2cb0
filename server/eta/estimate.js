import { paceFactor } from './pace.js';
import { isBeyond, PASSED_METRES } from './progress.js';
import { runningSeconds } from './timetable.js';

// A missed bus costs more than a short wait, so the estimate leans early.
const LEAN = 0.85;

/**
 * Seconds from the latest fix until the bus reaches a stop, along the route.
 * @returns {{seconds: number} | {refusal: 'off_route' | 'stop_passed'}}
 */
export const estimateArrival = (plan, progress, stopId) => {
  const stop = plan.stopsById.get(stopId);
  if (!stop || !progress || progress.offRoute || progress.reversing) {
    return { refusal: 'off_route' };
  }
  const { metres, pace } = progress;
  if (isBeyond(stop, progress)) return { refusal: 'stop_passed' };
  const target = metres > stop.metres + PASSED_METRES ? stop.lastMetres : stop.metres;
  const planned = runningSeconds(plan, target) - runningSeconds(plan, metres);
  return { seconds: Math.max(0, Math.round(planned * paceFactor(plan, pace) * LEAN)) };
};

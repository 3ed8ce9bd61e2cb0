import { SECOND } from '../../../rules/durations.js';
import { metresBetween } from '../../../rules/places.js';

// 180 km/h: safely under the 200 at which the server takes a fix for a glitch.
const TOP_METRES_PER_SECOND = 50;

/**
 * Gives each step, in time order, `sendAfter` and `stampAfter`: milliseconds from the start.
 *
 * A step is stamped with the moment it is sent. Where that would make the bus impossibly fast,
 * stamps are spread out (never beyond their true gap, so a glitch stays one), and the whole
 * replay is back-dated by the time so added, which keeps every stamp out of the future.
 */
export const retime = (steps, speed) => {
  let added = 0;
  let lastFix = null;
  const timed = steps
    .toSorted((a, b) => a.second - b.second)
    .map((step) => {
      if (!step.type) {
        if (lastFix) {
          const gap = step.second - lastFix.second;
          const needed = Math.min(gap, metresBetween(lastFix, step) / TOP_METRES_PER_SECOND);
          added += Math.max(0, needed - gap / speed) * SECOND;
        }
        lastFix = step;
      }
      // Stamps count in whole milliseconds, and two steps must not share one.
      added += 1;
      return { step, sendAfter: (step.second / speed) * SECOND, added };
    });
  return timed.map(({ step, sendAfter, added: soFar }) => ({
    step,
    sendAfter,
    stampAfter: Math.floor(sendAfter + soFar - added),
  }));
};

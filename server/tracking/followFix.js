import { recordVisits } from './stopVisits.js';
import { HOUR, SECOND } from '../../rules/durations.js';
import { metresBetween } from '../../rules/places.js';
import { advance } from '../eta/progress.js';
import { MAX_CLOCK_LEAD_MS } from '../events/acceptEvents.js';

const MAX_KPH = 200;
const FIXES_TO_BELIEVE_A_JUMP = 3;

/** Why a fix cannot be used whatever came before it, or undefined. */
export const findFixFault = ({ lat, lng, recordedAt }, now) => {
  if (lat === 0 && lng === 0) return 'no_fix';
  if (recordedAt > now + MAX_CLOCK_LEAD_MS) return 'future';
  return recordedAt < now - HOUR ? 'too_old' : undefined;
};

const canFollow = (earlier, fix) => {
  const kilometres = metresBetween(earlier, fix) / 1000;
  // Fixes a moment apart differ by noise alone, which is no speed.
  const hours = Math.max(SECOND, fix.recordedAt - earlier.recordedAt) / HOUR;
  return fix.recordedAt > earlier.recordedAt && kilometres / hours <= MAX_KPH;
};

const moveTo = (trip, before, fix) => {
  const progress = advance(trip.plan, before?.progress ?? null, fix);
  return {
    tripId: trip.id,
    fix,
    progress,
    ...recordVisits(trip.plan, before, fix, progress),
    doubted: [],
  };
};

/** A trip's track after a fix, with the `reason` where the fix does not move the bus. */
export const followFix = (trip, track, fix) => {
  if (track && fix.recordedAt <= track.fix.recordedAt) return { track, reason: 'out_of_order' };
  if (!track || canFollow(track.fix, fix)) return { track: moveTo(trip, track, fix) };

  const lastDoubted = track.doubted.at(-1);
  const doubted = lastDoubted && canFollow(lastDoubted, fix) ? [...track.doubted, fix] : [fix];
  // The earlier place was the wrong one, so nothing that was made of it is kept.
  if (doubted.length === FIXES_TO_BELIEVE_A_JUMP) return { track: moveTo(trip, undefined, fix) };
  return { track: { ...track, doubted }, reason: 'impossible_jump' };
};

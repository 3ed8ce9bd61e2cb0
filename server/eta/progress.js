import { leastBy } from './leastBy.js';
import { flatten } from './line.js';
import { findNextStep, findTrails, NOISE_METRES, speedSince } from './matching.js';
import { NO_PACE, recordPace } from './pace.js';
import { dueAt } from './timetable.js';
import { MINUTE } from '../../rules/durations.js';

export const PASSED_METRES = 50;
const SAME_STREET_METRES = 40;
const FAR_TOO_EARLY_MS = 5 * MINUTE;
const FIXES_TO_LEAP = 3;
const METRES_TO_LEAP = 300;
const FIXES_TO_RETREAT = 2;

const isHeadingOn = ({ metres, lowest }) => metres - lowest >= NOISE_METRES;

const stopsBehind = ({ course }, metres) =>
  course.stops.filter((stop) => metres > stop.metres + PASSED_METRES).length;

const isFarTooEarly = (plan, metres, at) => at < dueAt(plan, metres) - FAR_TOO_EARLY_MS;

/** A bus that turns up late in the route, long before its time, is on its way to the start. */
const isOnItsRun = (plan, trail, joinedMetres, at) => {
  const skipped = stopsBehind(plan, joinedMetres);
  if (skipped === 0) return true;
  const skippedMost = skipped > plan.course.stops.length / 2;
  return isHeadingOn(trail) && !(skippedMost && isFarTooEarly(plan, trail.metres, at));
};

/** Starts following from here. `sureMetres` is what does not rest on the last step alone. */
const join = (plan, trail, anchor) => ({
  metres: trail.metres,
  sureMetres: trail.metres,
  joinedMetres: trail.metres,
  onItsRun: isOnItsRun(plan, trail, trail.metres, anchor.at),
  reversing: false,
  pace: NO_PACE,
  anchor,
});

const moveTo = (plan, progress, trail, metres, anchor) => ({
  metres,
  sureMetres: Math.min(progress.metres, metres),
  onItsRun: progress.onItsRun || isOnItsRun(plan, trail, progress.joinedMetres, anchor.at),
  reversing: progress.reversing && !isHeadingOn(trail),
  pace: recordPace(plan, progress, metres, anchor.at),
  anchor,
});

const earliestOfNearest = (trails) => {
  const nearest = leastBy(trails, ({ gap }) => gap);
  return trails.find(({ gap }) => gap <= nearest.gap + SAME_STREET_METRES);
};

/** The bus is on the line, but not where it could have driven: only several fixes move it. */
const relocate = (plan, progress, trails, anchor) => {
  const isBehind = ({ metres }) => metres < progress.metres;
  const isLeap = (trail) =>
    !isBehind(trail) &&
    Math.min(trail.fixes, progress.unplacedFixes + 1) >= FIXES_TO_LEAP &&
    trail.metres - trail.lowest >= METRES_TO_LEAP;
  const ahead = earliestOfNearest(trails.filter(isLeap));
  const wasUnderWay = progress.onItsRun && !progress.reversing;
  if (ahead && (wasUnderWay || !isFarTooEarly(plan, ahead.metres, anchor.at))) {
    return join(plan, ahead, anchor);
  }

  const behind = trails.findLast((trail) => isBehind(trail) && trail.fixes >= FIXES_TO_RETREAT);
  if (!behind) return null;
  // On a part that it was not seen to drive: it had only been crossing the route further on.
  if (!progress.onItsRun || behind.metres < progress.joinedMetres - NOISE_METRES) {
    return { ...join(plan, behind, anchor), reversing: !isHeadingOn(behind) };
  }
  const lastStepWasWild = behind.metres >= progress.sureMetres;
  return lastStepWasWild ? moveTo(plan, progress, behind, behind.metres, anchor) : null;
};

const locate = (plan, progress, trails, anchor) => {
  if (trails.length === 0) return null;
  const isFirstSight = !progress?.anchor || (progress.offRoute && !progress.onItsRun);
  if (isFirstSight) return join(plan, earliestOfNearest(trails), anchor);
  const step = findNextStep(progress, trails, anchor, anchor.at);
  if (!step) return relocate(plan, progress, trails, anchor);
  return moveTo(plan, progress, step, Math.max(step.metres, progress.metres), anchor);
};

/**
 * Follows the bus along its route by one fix. `metres` is null until the bus is first on the route,
 * and then only grows, unless later fixes prove it wrong: it rested on one wild fix, or the bus was
 * still on its way to the start.
 */
export const advance = (plan, saved, fix) => {
  const { line } = plan.course;
  // What was measured on another line means nothing once the route has been redrawn.
  const progress = saved?.lineMetres === line.length ? saved : null;
  const { recordedAt } = fix;
  if (progress && recordedAt <= progress.recordedAt) return progress;
  const point = flatten(line, fix);
  const trails = findTrails(line, progress, point);
  const place = locate(plan, progress, trails, { x: point.x, y: point.y, at: recordedAt });
  const offRoute = trails.length === 0;
  const unplacedFixes = place && !place.reversing ? 0 : (progress?.unplacedFixes ?? 0) + 1;
  const speed = speedSince(progress, point, recordedAt);
  const latest = { offRoute, unplacedFixes, speed, recordedAt, point, trails };
  return { metres: null, lineMetres: line.length, ...progress, ...place, ...latest };
};

/** Whether the bus is past a stop's last pass, which for the final stop means that it drove away. */
export const isBeyond = (stop, { metres, lineMetres, unplacedFixes }) =>
  metres > stop.lastMetres + PASSED_METRES ||
  (unplacedFixes > 0 && metres >= lineMetres - PASSED_METRES);

/**
 * Whether the bus has left a stop behind on its run. Alarms rest on this, so it is false in doubt:
 * a stop that the bus was not seen to pass counts only once its time has come.
 */
export const hasPassed = (plan, progress, stopId) => {
  const stop = plan.stopsById.get(stopId);
  if (!stop || !progress?.onItsRun || progress.reversing) return false;
  const wasSeenBefore = progress.joinedMetres <= stop.lastMetres + PASSED_METRES;
  const isDue = progress.recordedAt >= dueAt(plan, stop.metres);
  return isBeyond(stop, progress) && (wasSeenBefore || isDue);
};

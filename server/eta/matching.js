import { leastBy } from './leastBy.js';
import { bestPasses, passesNear } from './line.js';
import { SECOND } from '../../rules/durations.js';

const ON_ROUTE_METRES = 150;
/** What a fix may be wrong by, along the route. */
export const NOISE_METRES = 100;
// Progress travels between nodes in small messages, so it keeps only the likeliest places.
const MAX_TRAILS = 5;
const WINDING = 1.5;
const TOWN_METRES_A_SECOND = 14;
const TOP_METRES_A_SECOND = 35;
const SPEEDING_UP = 1.5;
// What a metre of unexplained driving costs, against a metre between the fix and the line.
const DETOUR_WEIGHT = 0.3;

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

const isDirect = (driven, straight) => Math.abs(driven) <= WINDING * straight + NOISE_METRES;

/**
 * Every place on the route where this fix could be. Each carries on the trail of the last fix's
 * nearest place, if it can: `fixes` counts the trail, and `lowest` is its rearmost point.
 */
export const findTrails = (line, progress, point) => {
  const straight = progress ? distance(point, progress.point) : 0;
  const expected = (progress?.metres ?? 0) + straight;
  const costOf = ({ metres, gap }) => gap + DETOUR_WEIGHT * Math.abs(metres - expected);
  const passes = bestPasses(passesNear(line, point, ON_ROUTE_METRES), MAX_TRAILS, costOf);
  return passes.map(({ metres, gap }) => {
    const before = leastBy(progress?.trails ?? [], (trail) => Math.abs(metres - trail.metres));
    return before && isDirect(metres - before.metres, straight)
      ? { metres, gap, fixes: before.fixes + 1, lowest: Math.min(before.lowest, metres) }
      : { metres, gap, fixes: 1, lowest: metres };
  });
};

/** Metres a second by air since the last fix. */
export const speedSince = (progress, point, recordedAt) =>
  progress ? (distance(point, progress.point) * SECOND) / (recordedAt - progress.recordedAt) : 0;

/** The trail that the bus most likely drove on to from its last known place, if any. */
export const findNextStep = (progress, trails, point, recordedAt) => {
  const straight = distance(point, progress.anchor);
  const seconds = (recordedAt - progress.anchor.at) / SECOND;
  const isWithin = (driven, speed) => driven <= speed * seconds + NOISE_METRES;
  // One very fast step is a wild fix; a second one in a row is the bus's real speed.
  const topSpeed = Math.max(TOP_METRES_A_SECOND, progress.speed * SPEEDING_UP);
  const reachable = trails.filter(({ metres }) => {
    const driven = metres - progress.metres;
    if (driven < -NOISE_METRES) return false;
    if (isDirect(driven, straight)) return isWithin(driven, topSpeed);
    // Much further by the route than by air: it went round while unseen, or it only crosses here.
    return progress.unplacedFixes === 0 && isWithin(driven, TOWN_METRES_A_SECOND);
  });
  return leastBy(
    reachable,
    ({ metres, gap }) => gap + DETOUR_WEIGHT * Math.abs(metres - progress.metres - straight)
  );
};

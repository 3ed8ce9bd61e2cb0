import CheapRuler from 'cheap-ruler';

import { MINUTE, SECOND } from '../../rules/durations.js';
import { PASSED_METRES, hasPassed } from '../eta/progress.js';

const NEAR_METRES = 150;
/** Between fixes this far apart, the bus may have been anywhere; on its route, round any corner. */
const BLIND_GAP_MS = { anywhere: 3 * MINUTE, onRoute: 45 * SECOND };
const [NOT_SEEN_NEAR, MAY_HAVE_COME] = ['-', '+'];

const pointOf = ({ lat, lng }) => [lng, lat];

const isBlind = (before, fix, progress) => {
  if (!before) return true;
  const isOnRoute = !before.progress.offRoute && !progress.offRoute;
  return (
    fix.recordedAt - before.fix.recordedAt >
    (isOnRoute ? BLIND_GAP_MS.onRoute : BLIND_GAP_MS.anywhere)
  );
};

/**
 * What a fix adds to the record of a trip's stops, which is in route order: `passedAt`, the time of
 * the first fix beyond each stop (0 while it is not behind the bus), and `visits`, a character a stop.
 */
export const recordVisits = (plan, before, fix, progress) => {
  const ruler = new CheapRuler(fix.lat, 'meters');
  const [from, to] = [pointOf(before?.fix ?? fix), pointOf(fix)];
  const unseenFrom = isBlind(before, fix, progress) ? (before?.progress.metres ?? 0) : Infinity;
  const passedAt = [];
  let visits = '';
  for (const [index, stop] of plan.course.stops.entries()) {
    passedAt.push(
      progress.metres > stop.lastMetres + PASSED_METRES
        ? before?.passedAt[index] || fix.recordedAt
        : 0
    );
    const mayHaveCome =
      before?.visits[index] === MAY_HAVE_COME ||
      (unseenFrom <= stop.metres && stop.metres < progress.metres) ||
      ruler.pointToSegmentDistance(pointOf(stop), from, to) <= NEAR_METRES;
    visits += mayHaveCome ? MAY_HAVE_COME : NOT_SEEN_NEAR;
  }
  return { passedAt, visits };
};

/** How long ago, by the fixes' own times, the bus went past a stop; -1 if it has not. */
export const timePastStop = (plan, track, stopId) => {
  const passedAt = track?.passedAt[plan.course.stops.findIndex(({ id }) => id === stopId)];
  return passedAt && hasPassed(plan, track.progress, stopId) ? track.fix.recordedAt - passedAt : -1;
};

/**
 * The stops that the tracker shows the bus did not come to: among those behind it or, where it was
 * still reporting at `endedAt`, among all.
 */
export const missedStopIds = (plan, track, endedAt = Infinity) => {
  if (!track) return [];
  const isTrackedToEnd = endedAt - track.fix.recordedAt <= BLIND_GAP_MS.anywhere;
  return plan.course.stops
    .filter(
      (stop, index) =>
        track.visits[index] === NOT_SEEN_NEAR && (isTrackedToEnd || track.passedAt[index])
    )
    .map(({ id }) => id);
};

import { groupBy } from '../collections.js';

// A child who has got off made the journey on that bus, whatever the roster now says.
const canMove = ({ statusEvent, wrongTripId }, tripId) =>
  JSON.parse(statusEvent)?.type !== 'dropped_off' || wrongTripId === tripId;

/**
 * Pairs the rides that trips should have with those they had. A child who moves to another bus for
 * the same journey keeps their ride, and so its decision.
 *
 * @returns {{pairs: {before?: object, after: object}[], removed: object[]}}
 */
export const matchRides = (stored, wanted) => {
  const seatOf = ({ tripId, childId }) => tripId + childId;
  const journeyOf = ({ childId, trip }) => childId + trip.date + trip.direction;

  const unmatched = new Map(stored.map((ride) => [seatOf(ride), ride]));
  const pairs = wanted.map((after) => {
    const before = unmatched.get(seatOf(after));
    unmatched.delete(seatOf(after));
    return { before, after };
  });

  const leaving = groupBy([...unmatched.values()], journeyOf);
  for (const pair of pairs.filter(({ before }) => !before)) {
    const candidates = leaving.get(journeyOf(pair.after)) ?? [];
    const index = candidates.findIndex((ride) => canMove(ride, pair.after.tripId));
    if (index >= 0) [pair.before] = candidates.splice(index, 1);
  }
  // What was recorded of a child is not erased by leaving them out.
  return { pairs, removed: [...leaving.values()].flat().filter(({ statusEvent }) => !statusEvent) };
};

import { groupBy } from '../collections.js';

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

  // A child who has been scanned is on that bus, whatever the roster now says.
  const leaving = [...unmatched.values()].filter(({ statusEvent }) => !statusEvent);
  const movable = groupBy(
    leaving.filter(({ state }) => state === 'scheduled'),
    journeyOf
  );
  for (const pair of pairs) pair.before ??= movable.get(journeyOf(pair.after))?.shift();
  const moved = new Set(pairs.map(({ before }) => before));
  return { pairs, removed: leaving.filter((ride) => !moved.has(ride)) };
};

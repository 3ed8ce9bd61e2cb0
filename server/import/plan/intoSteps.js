import { groupsOf } from '../../collections.js';

/**
 * Splits a day's changes into steps that can be sent apart. Trips between which a child moves
 * share a step, so that the ride and its decision move too and no failure leaves the child off both.
 */
export const intoSteps = (changes, moves) => {
  const leaders = new Map();
  const leaderOf = (id) => (leaders.has(id) ? leaderOf(leaders.get(id)) : id);
  for (const move of moves) {
    const [one, other] = move.map(leaderOf);
    if (one !== other) leaders.set(one, other);
  }
  const morningFirst = changes.toSorted((one, other) =>
    other.direction.localeCompare(one.direction)
  );
  return groupsOf(morningFirst, ({ id }) => leaderOf(id));
};

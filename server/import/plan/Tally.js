import { entryOf } from '../../collections.js';

const record = (counts, key, outcome, aspects) => {
  const entry = entryOf(counts, key, () => ({
    added: 0,
    changed: 0,
    removed: 0,
    aspects: new Set(),
  }));
  entry[outcome] += 1;
  for (const aspect of aspects) entry.aspects.add(aspect);
};

/** Counts over a whole term, so that no day's trips need to be kept. */
export class Tally {
  tripsOfRoute = new Map();
  ridesOfChild = new Map();
  /** The directions in which each child rode before this import. */
  directionsOfRider = new Map();
  /** Those on any imported trip of the term, past and started ones too. */
  importedRiders = new Set();
  firstChangeOfChild = new Map();
  leftAlone = { started: 0, foreign: 0, pastDays: 0 };

  trip(routeId, outcome, aspects = []) {
    record(this.tripsOfRoute, routeId, outcome, aspects);
  }

  ride(childId, outcome, aspects = []) {
    record(this.ridesOfChild, childId, outcome, aspects);
  }

  /** Days are compared in order, so the first one asked about is the earliest. */
  isFirstChange(childId, date) {
    return entryOf(this.firstChangeOfChild, childId, () => date) === date;
  }

  riding({ rides, direction }) {
    for (const { childId } of rides) {
      entryOf(this.directionsOfRider, childId, () => new Set()).add(direction);
    }
  }
}

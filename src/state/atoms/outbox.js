import { atom } from 'jotai';

import { outboxAtom } from './queued.js';
import { decisionsAtom, rideAtom } from './rides.js';

export const unsentCountAtom = atom(
  (get) =>
    get(outboxAtom).filter(
      ({ type, state }) => type === 'message' || (type === 'decision' && state === 'queued')
    ).length
);

export const failedDecisionsAtom = atom((get) =>
  get(decisionsAtom)
    .filter(({ state }) => state === 'failed')
    .map(({ id, rideId, decision, error }) => ({
      id,
      rideId,
      decision,
      error,
      ride: get(rideAtom(rideId)),
    }))
);

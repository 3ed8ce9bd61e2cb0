import { rideAtom } from '../atoms/rides.js';
import { enqueue, removeItems } from '../outbox/outbox.js';
import { store } from '../store.js';

/** Only the parent's last word on a ride is sent, so dispatch never acts on one taken back. */
export const decideRide = (rideId, decision, reason) => {
  const childId = store.get(rideAtom(rideId))?.childId;
  enqueue(
    { type: 'decision', rideId, childId, decision, reason: reason?.trim() || null },
    (item) => item.type === 'decision' && item.rideId === rideId
  );
};

export const undoDecision = (rideId) => decideRide(rideId, null);

export const acknowledgeFailure = (id) =>
  removeItems((item) => item.id === id && item.state === 'failed');

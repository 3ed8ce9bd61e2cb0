import { validate as isUuid } from 'uuid';

import { listFollowers } from '../access/guardianship.js';
import { distinct } from '../collections.js';
import { gathered } from '../db/gathered.js';

/**
 * For `{parentId, rideId}`: the ride, with its bus's `track` while it is active. Undefined where
 * the parent may not follow it.
 */
export const findFollowedRide = gathered(async ({ db, tracks }, requests) => {
  const followers = await listFollowers(db, distinct(requests, 'rideId').filter(isUuid));
  const active = followers.filter(({ state }) => state === 'active');
  const latest = await tracks.latest(db, distinct(active, 'tripId'));
  for (const ride of active) ride.track = latest.get(ride.tripId);
  return requests.map(({ parentId, rideId }) =>
    followers.find((ride) => ride.rideId === rideId && ride.parentId === parentId)
  );
});

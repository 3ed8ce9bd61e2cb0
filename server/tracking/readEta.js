import { arrivalAt } from './arrival.js';
import { positionFreshness } from '../../rules/positionAge.js';
import { indexBy } from '../collections.js';
import { gathered } from '../db/gathered.js';
import { hasPassed } from '../eta/progress.js';
import { toIso } from '../instants.js';
import { Refusal, required } from '../refusals.js';
import { findFollowedRide } from './followedRide.js';
import { loadPlannedTrips } from './plans.js';

const REASONS = {
  not_active: 'The ride is not active.',
  no_position: 'The bus has sent no position in the last 5 minutes.',
  off_route: 'The bus is off its route.',
  stop_passed: 'The bus has passed the stop.',
};

const noEta = (code, details) => Object.assign(new Refusal(409, code, REASONS[code]), { details });

const findPlannedTrip = gathered(async ({ db }, tripIds) => {
  const trips = indexBy(await loadPlannedTrips(db, tripIds), 'id');
  return tripIds.map((id) => trips.get(id));
});

export const readEta = async (context, parent, rideId) => {
  const ride = await findFollowedRide(context, { parentId: parent.id, rideId });
  const { state, tripId, stopId, track } = required(ride, 'ride');
  if (state !== 'active') throw noEta('not_active');
  if (!track || positionFreshness(track.fix.recordedAt, context.now()) === 'unavailable') {
    throw noEta('no_position');
  }

  const trip = await findPlannedTrip(context, tripId);
  const { seconds, arrivesAt, refusal } = arrivalAt(trip, track, stopId);
  if (refusal) throw noEta(refusal, { passed: hasPassed(trip.plan, track.progress, stopId) });
  return { seconds, arrivesAt: toIso(arrivesAt), recordedAt: toIso(track.fix.recordedAt) };
};

import { arrivalAt } from './arrival.js';
import { positionFreshness } from '../../rules/positionAge.js';
import { findVisibleRide } from '../access/guardianship.js';
import { hasPassed } from '../eta/progress.js';
import { toIso } from '../instants.js';
import { Refusal } from '../refusals.js';
import { loadPlannedTrips } from './plans.js';

const REASONS = {
  not_active: 'The ride is not active.',
  no_position: 'The bus has sent no position in the last 5 minutes.',
  off_route: 'The bus is off its route.',
  stop_passed: 'The bus has passed the stop.',
};

const noEta = (code, details) => Object.assign(new Refusal(409, code, REASONS[code]), { details });

export const readEta = async ({ db, now, tracks }, parent, rideId) => {
  const { state, tripId, stopId } = await findVisibleRide(db, parent.id, rideId);
  if (state !== 'active') throw noEta('not_active');
  const track = (await tracks.latest(db, [tripId])).get(tripId);
  if (!track || positionFreshness(track.fix.recordedAt, now()) === 'unavailable') {
    throw noEta('no_position');
  }

  const [trip] = await loadPlannedTrips(db, [tripId]);
  const { seconds, arrivesAt, refusal } = arrivalAt(trip, track, stopId);
  if (refusal) throw noEta(refusal, { passed: hasPassed(trip.plan, track.progress, stopId) });
  return { seconds, arrivesAt: toIso(arrivesAt), recordedAt: toIso(track.fix.recordedAt) };
};

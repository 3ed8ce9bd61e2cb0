import { expectedScans } from './expectedScans.js';
import { PAST_STOP_MS } from './missingScans.js';
import { distinct } from '../collections.js';
import { prepared } from '../db/prepared.js';
import { parseFacts } from '../db/rows.js';
import { scheduledInstant } from '../instants.js';
import { loadPlannedTrips } from '../tracking/plans.js';
import { missedStopIds, timePastStop } from '../tracking/stopVisits.js';

const loadDropOffs = prepared((db, tripIds) =>
  db
    .selectFrom('rideEvents')
    .select(['scannedTripId', 'facts'])
    .where('scannedTripId', 'in', [tripIds])
    .where('type', '=', 'dropped_off')
    .where('voided', '=', 0)
);

// A child who steps back off at the school does not mean that the bus has left.
const findTripsDroppingOff = async (db, rides) => {
  const unscanned = rides.filter(
    ({ direction, statusEvent }) => direction === 'dropoff' && !statusEvent
  );
  if (unscanned.length === 0) return [];
  const dropOffs = parseFacts(await loadDropOffs(db, distinct(unscanned, 'tripId')));
  return distinct(
    dropOffs.filter(({ facts }) => !facts.atSchool),
    'scannedTripId'
  );
};

/** What is known of each bus that these rides are on, by trip id. */
export const loadBuses = async ({ db, now, tracks }, rides) => {
  const tripIds = [...distinct(rides, 'tripId'), ...distinct(rides, 'wrongTripId')];
  const trips = await loadPlannedTrips(db, tripIds);
  const latest = await tracks.latest(db, tripIds);
  const droppingOff = await findTripsDroppingOff(db, rides);

  const toBus = (trip) => {
    const track = latest.get(trip.id);
    return {
      ...trip,
      track,
      expectsScan: expectedScans(trip, now()),
      isDroppingOff: droppingOff.includes(trip.id),
      isWellPast: (stopId) => timePastStop(trip.plan, track, stopId) >= PAST_STOP_MS,
      missedStopIds: JSON.parse(trip.missedStopIds) ?? missedStopIds(trip.plan, track),
      heardAt: Math.max(trip.heardAt ?? 0, track?.fix.recordedAt ?? 0),
      lastStopAt: trip.lastTime ? scheduledInstant(trip.date, trip.lastTime, trip.timezone) : 0,
    };
  };
  return new Map(trips.map((trip) => [trip.id, toBus(trip)]));
};

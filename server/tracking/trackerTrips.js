import { findFixFault } from './followFix.js';
import { HOUR, MINUTE } from '../../rules/durations.js';
import { groupBy } from '../collections.js';
import { acceptEvents } from '../events/acceptEvents.js';
import { BY_TRACKER } from '../events/recordOnRide.js';
import { scheduledInstant, toIso } from '../instants.js';

const EARLIEST_START_MS = 20 * MINUTE;
const LATEST_END_MS = HOUR;
const AT_LAST_STOP_METRES = 50;

const windowOf = ({ date, firstTime, lastTime }, timezone) => ({
  opensAt: scheduledInstant(date, firstTime, timezone) - EARLIEST_START_MS,
  closesAt: scheduledInstant(date, lastTime, timezone) + LATEST_END_MS,
});

// The id is the trip's, so the event counts once however many fixes or nodes raise it.
const postEvents = async (context, type, moments) => {
  for (const [id, own] of groupBy(moments, ({ trip }) => trip.providerId)) {
    const events = own.map(({ trip, at }) => ({
      id: `tracker ${type} ${trip.id}`,
      tripId: trip.externalId,
      type,
      at: toIso(at),
      [BY_TRACKER]: true,
    }));
    await acceptEvents(context, { id }, events);
  }
};

export const completeTrips = (context, moments) => postEvents(context, 'route_completed', moments);

/** The trip that a fix's bus is due on. Of two, the one whose first stop is nearer in time. */
const findDueTrip = ({ fix, candidates, vehicleNumber }, timezone, now) => {
  const isDue = (trip) => {
    if (trip.state !== 'scheduled' || !trip.firstTime) return false;
    if (vehicleNumber && trip.vehicleNumber !== vehicleNumber) return false;
    const { opensAt, closesAt } = windowOf(trip, timezone);
    return fix.recordedAt >= opensAt && now < closesAt;
  };
  const gapTo = ({ date, firstTime }) =>
    Math.abs(fix.recordedAt - scheduledInstant(date, firstTime, timezone));
  return candidates.filter(isDue).sort((a, b) => gapTo(a) - gapTo(b))[0];
};

export const startDueTrips = (context, { timezone }, entries) => {
  const started = new Map();
  for (const entry of entries) {
    const trip = findDueTrip(entry, timezone, context.now());
    if (trip && !findFixFault(entry.fix, context.now()) && !started.has(trip.vehicleNumber)) {
      started.set(trip.vehicleNumber, { trip, at: entry.fix.recordedAt });
    }
  }
  return postEvents(context, 'route_started', [...started.values()]);
};

/** The bus must have come along its route: one that is parked at the school has not arrived. */
export const reachesLastStop = (plan, before, track) => {
  const finish = plan.course.stops.at(-1)?.metres - AT_LAST_STOP_METRES;
  const wasOnItsWay = before?.progress.metres != null && before.progress.metres < finish;
  return wasOnItsWay && !track.progress.offRoute && track.progress.metres >= finish;
};

// A bus with nobody left may turn back early. One that is merely late is still on its route.
const hasMovedOn = ({ date, nextTripTime, timezone }, track, now) =>
  nextTripTime &&
  now >= scheduledInstant(date, nextTripTime, timezone) &&
  (track?.progress.offRoute || track?.progress.reversing);

export const completeOverdueTrips = async (context) => {
  const trips = await context.db
    .selectFrom('trips')
    .innerJoin('providers', 'providers.id', 'trips.providerId')
    .select(['trips.id', 'providerId', 'externalId', 'date', 'firstTime', 'lastTime', 'timezone'])
    .select((eb) =>
      eb
        .selectFrom('trips as next')
        .select((next) => next.fn.min('next.firstTime').as('time'))
        .whereRef('next.providerId', '=', 'trips.providerId')
        .whereRef('next.date', '=', 'trips.date')
        .whereRef('next.vehicleNumber', '=', 'trips.vehicleNumber')
        .whereRef('next.firstTime', '>', 'trips.lastTime')
        .where('next.state', '=', 'scheduled')
        .as('nextTripTime')
    )
    .where('activeSince', 'is not', null)
    .where('lastTime', 'is not', null)
    .where('tripsFromTracker', '=', 1)
    .execute();
  const now = context.now();
  const overdue = trips.filter(
    (trip) =>
      now >= windowOf(trip, trip.timezone).closesAt ||
      hasMovedOn(trip, context.tracks.get(trip.id), now)
  );
  await completeTrips(
    context,
    overdue.map((trip) => ({ trip, at: now }))
  );
};

import { HOUR } from '../../rules/durations.js';
import { addDays, dateIn } from '../../rules/time.js';
import { Refusal } from '../refusals.js';

// A trip whose end nobody reports must not hold up its route for ever.
const SILENT_FOR_MS = 6 * HOUR;

/** A condition on `trips`: the bus is out, as far as its start and its scans tell. */
export const isRunning = (now, { timezone }) => {
  const today = dateIn(now, timezone);
  return (eb) =>
    eb.and([
      eb('trips.date', '>=', addDays(today, -1)),
      eb('trips.state', 'in', ['scheduled', 'active']),
      eb.or([
        eb('trips.heardAt', '>', now - SILENT_FOR_MS),
        eb('trips.state', '=', 'active').and('trips.date', '>=', today),
      ]),
    ]);
};

export const tripStarted = ({ externalId }, consequence) =>
  new Refusal(409, 'trip_started', `Trip "${externalId}" has started, so ${consequence}.`);

/** Refuses edits to the routes, staff or children, by row id, that a running trip shows. */
export const refuseEditsUnderWay = async (
  { db, now },
  provider,
  { routes = [], staff = [], children = [] }
) => {
  if (routes.length + staff.length + children.length === 0) return;
  const trip = await db
    .selectFrom('trips')
    .leftJoin('rides', 'rides.tripId', 'trips.id')
    .select('externalId')
    .where('providerId', '=', provider.id)
    .where(isRunning(now(), provider))
    .where((eb) =>
      eb.or([
        eb('routeId', 'in', routes),
        eb('driverId', 'in', staff),
        eb('aideId', 'in', staff),
        eb('childId', 'in', children),
      ])
    )
    .limit(1)
    .executeTakeFirst();
  if (trip) throw tripStarted(trip, 'its route, staff and riders stay as they are until it ends');
};

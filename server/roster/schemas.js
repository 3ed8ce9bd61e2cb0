import {
  CHECK_MAX_ITEMS,
  POLYLINE_MAX_LENGTH,
  ROUTE_MAX_STOPS,
  TRIP_MAX_RIDERS,
} from '../../rules/limits.js';
import {
  batch,
  boolean,
  count,
  date,
  direction,
  formatted,
  id,
  integer,
  latitude,
  list,
  longitude,
  name,
  object,
  oneOf,
  onlyThese,
  orNull,
  phone,
  string,
  text,
  time,
} from '../http/schemas.js';

const stop = object({ id, name, lat: latitude, lng: longitude, sequence: integer(0, 1_000_000) });

const lists = {
  parents: batch(object({ id, phone, displayName: name })),
  children: batch(object({ id, firstName: name, schoolName: name, parentIds: list(id, 20) })),
  staff: batch(
    object(
      { id, role: oneOf(['driver', 'aide']), firstName: name },
      { photoUrl: orNull(formatted('web-address', 2000)) }
    )
  ),
  routes: batch(
    object(
      { id, name, polyline: text(POLYLINE_MAX_LENGTH), stops: list(stop, ROUTE_MAX_STOPS) },
      { scans: oneOf(['auto', 'both', 'board', 'none']) }
    )
  ),
  trips: batch(
    object(
      {
        id,
        routeId: id,
        date,
        direction,
        vehicleNumber: id,
        driverId: id,
        rides: list(object({ childId: id, stopId: id, scheduledTime: time }), TRIP_MAX_RIDERS),
      },
      {
        aideId: orNull(id),
        stopTimes: orNull(list(object({ stopId: id, time }), ROUTE_MAX_STOPS)),
        started: {
          ...boolean,
          description: 'Only in replies: the bus has reported a start or a scan.',
        },
        state: { ...string, description: 'Only in replies: events move it.' },
      }
    )
  ),
};

export const ROSTER_LISTS = Object.keys(lists);

export const rosterSchema = object(lists);

export const rosterChangeSchema = onlyThese({
  ...lists,
  removeTrips: batch(id),
  skipStarted: { ...boolean, description: 'Leave trips that have started as they are.' },
  refuseStarted: {
    ...boolean,
    description:
      'Refuse the call if it names a started or cancelled trip, or changes the route, staff or riders of a running one.',
  },
  changeId: { ...text(200), description: 'Calls that share it alert about each child once.' },
  changeDone: { ...boolean, description: 'This is the last call with its changeId.' },
  leavingChildren: {
    ...batch(id),
    description:
      'Children who will lose their guardians: the alert of their removed rides outlasts that.',
  },
  rideChanges: {
    type: 'object',
    additionalProperties: count,
    description: "By child id, how many rides the changeId's calls change in all.",
  },
});

export const rosterCountsSchema = object(
  Object.fromEntries(ROSTER_LISTS.map((key) => [key, count]))
);

export const rosterCheckSchema = onlyThese({
  phones: list(phone, CHECK_MAX_ITEMS),
  childIds: list(id, CHECK_MAX_ITEMS),
});

export const rosterCheckReplySchema = object({
  phonesInUse: list(phone, CHECK_MAX_ITEMS),
  children: list(
    object({ id, openRides: count, lastTripId: orNull(id), inUnfinishedChange: boolean }),
    CHECK_MAX_ITEMS
  ),
});

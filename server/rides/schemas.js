import {
  anyObject,
  boolean,
  count,
  date,
  direction,
  instant,
  latitude,
  longitude,
  object,
  oneOf,
  orNull,
  string,
  time,
} from '../http/schemas.js';

export const choice = oneOf(['confirmed', 'skipped']);

export const decisionSchema = object({
  id: string,
  decision: choice,
  reason: orNull(string),
  updatedAt: instant,
  syncState: string,
  mine: boolean,
});

export const eventSchema = object({
  id: string,
  rideId: string,
  type: string,
  delayMinutes: orNull(count),
  message: orNull(string),
  at: instant,
  voided: boolean,
  facts: anyObject,
});

const staff = object({ firstName: string, photoUrl: orNull(string) });

export const rideSchema = object({
  id: string,
  childId: string,
  routeId: string,
  stopId: string,
  direction,
  date,
  scheduledTime: time,
  vehicleNumber: string,
  driverId: string,
  aideId: orNull(string),
  state: oneOf(['scheduled', 'active', 'completed', 'cancelled']),
  scheduledAt: instant,
  cutoffAt: instant,
  startsAt: instant,
  endsAt: instant,
  route: object({
    id: string,
    name: string,
    polyline: string,
    expectsScan: object({ boarded: boolean, dropped_off: boolean }),
  }),
  stop: object({ id: string, name: string, lat: latitude, lng: longitude, sequence: count }),
  driver: staff,
  aide: orNull(staff),
  lastEvent: orNull(eventSchema),
  statusEvent: orNull(eventSchema),
  delayMinutes: orNull(count),
  decision: orNull(decisionSchema),
  childStatus: oneOf([
    'expected',
    'skipped',
    'on_board',
    'dropped_off',
    'boarding_missing',
    'drop_off_missing',
  ]),
});

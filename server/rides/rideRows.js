import { prepared } from '../db/prepared.js';

/** Rides with all that their views, their alerts' words and the provider's inbox need. */
export const selectRides = (db, rides = 'rides') =>
  db
    .selectFrom(rides)
    .innerJoin('trips', 'trips.id', 'rides.tripId')
    .innerJoin('providers', 'providers.id', 'trips.providerId')
    .innerJoin('routes', 'routes.id', 'trips.routeId')
    .innerJoin('children', 'children.id', 'rides.childId')
    .innerJoin('stops', 'stops.id', 'rides.stopId')
    .innerJoin('staff as driver', 'driver.id', 'trips.driverId')
    .leftJoin('staff as aide', 'aide.id', 'trips.aideId')
    .leftJoin('rideDecisions', 'rideDecisions.rideId', 'rides.id')
    .selectAll('rides')
    .select([
      'trips.providerId',
      'trips.externalId as tripExternalId',
      'trips.routeId',
      'trips.direction',
      'trips.vehicleNumber',
      'trips.driverId',
      'trips.aideId',
      'trips.firstTime',
      'trips.lastTime',
      'providers.timezone',
      'providers.cutoffMinutes',
      'providers.textAlertsEnabled',
      'routes.name as routeName',
      'children.externalId as childExternalId',
      'children.firstName as childName',
      'children.schoolName',
      'stops.name as stopName',
      'stops.lat as stopLat',
      'stops.lng as stopLng',
      'stops.sequence as stopSequence',
      'driver.firstName as driverName',
      'driver.photoUrl as driverPhotoUrl',
      'aide.firstName as aideName',
      'aide.photoUrl as aidePhotoUrl',
      'rideDecisions.id as decisionId',
      'rideDecisions.parentId as decidedBy',
      'rideDecisions.decision',
      'rideDecisions.reason',
      'rideDecisions.updatedAt as decidedAt',
    ]);

export const loadRides = prepared((db, ids) => selectRides(db).where('rides.id', 'in', [ids]));

/** How the provider knows a ride. */
export const rideForProvider = (ride) => ({
  tripId: ride?.tripExternalId ?? null,
  childId: ride?.childExternalId ?? null,
  childName: ride?.childName ?? null,
  routeName: ride?.routeName ?? null,
  vehicleNumber: ride?.vehicleNumber ?? null,
  date: ride?.date ?? null,
  direction: ride?.direction ?? null,
});

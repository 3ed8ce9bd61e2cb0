import { cutoffTime } from '../../rules/cutoff.js';
import { childStatusOf } from '../../rules/rideStatus.js';
import { expectedScans } from '../alerts/expectedScans.js';
import { distinct, indexBy } from '../collections.js';
import { prepared } from '../db/prepared.js';
import { scheduledInstant, toIso } from '../instants.js';

export const eventView = ({ id, rideId, type, delayMinutes, message, at, voided, facts }) => ({
  id,
  rideId,
  type,
  delayMinutes,
  message,
  at: toIso(at),
  voided: Boolean(voided),
  facts,
});

/** A guardian sees that another decided, but not their reason. */
export const decisionView = ({ decisionId, decision, reason, decidedAt, decidedBy }, parentId) =>
  decision && {
    id: decisionId,
    decision,
    reason: decidedBy === parentId ? reason : null,
    updatedAt: toIso(decidedAt),
    syncState: 'synced',
    mine: decidedBy === parentId,
  };

const staffView = (firstName, photoUrl) => firstName && { firstName, photoUrl };

/** A ride as this parent sees it, but for its `route`: see `attachRoutes`. */
export const rideView = (ride, parentId) => {
  const onRideDate = (time) => scheduledInstant(ride.date, time, ride.timezone);
  const scheduledAt = onRideDate(ride.scheduledTime);
  const statusEvent = JSON.parse(ride.statusEvent);
  return {
    id: ride.id,
    childId: ride.childId,
    routeId: ride.routeId,
    stopId: ride.stopId,
    direction: ride.direction,
    date: ride.date,
    scheduledTime: ride.scheduledTime,
    vehicleNumber: ride.vehicleNumber,
    driverId: ride.driverId,
    aideId: ride.aideId,
    state: ride.state,
    scheduledAt: toIso(scheduledAt),
    cutoffAt: toIso(cutoffTime(scheduledAt, ride.cutoffMinutes)),
    startsAt: toIso(onRideDate(ride.firstTime)),
    endsAt: toIso(onRideDate(ride.lastTime)),
    stop: {
      id: ride.stopId,
      name: ride.stopName,
      lat: ride.stopLat,
      lng: ride.stopLng,
      sequence: ride.stopSequence,
    },
    driver: staffView(ride.driverName, ride.driverPhotoUrl),
    aide: staffView(ride.aideName, ride.aidePhotoUrl),
    lastEvent: JSON.parse(ride.lastEvent),
    statusEvent,
    delayMinutes: ride.delayMinutes,
    decision: decisionView(ride, parentId),
    childStatus: childStatusOf(statusEvent, ride.decision),
  };
};

export const rideFrame = (ride, parentId) => ({
  parentId,
  kind: 'ride',
  childId: ride.childId,
  data: rideView(ride, parentId),
});

const loadRoutes = prepared((db, ids) =>
  db
    .selectFrom('routes')
    .select(['id', 'name', 'polyline', 'scans', 'lastBoardedAt', 'lastDroppedOffAt'])
    .where('id', 'in', [ids])
);

/** Completes ride views, reading each route's long polyline once. */
export const attachRoutes = async ({ db, now }, views) => {
  if (views.length === 0) return views;
  const rows = await loadRoutes(db, distinct(views, 'routeId'));
  const routeView = ({ id, name, polyline, ...scanning }) => ({
    id,
    name,
    polyline,
    expectsScan: expectedScans(scanning, now()),
  });
  const routes = indexBy(rows.map(routeView), 'id');
  for (const view of views) view.route = routes.get(view.routeId);
  return views;
};

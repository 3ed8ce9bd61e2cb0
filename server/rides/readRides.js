import { attachRoutes, eventView, rideView } from './rideView.js';
import { RIDE_RANGE_MAX_DAYS } from '../../rules/limits.js';
import { byOccurrence } from '../../rules/rideStatus.js';
import { daysBetween } from '../../rules/time.js';
import { findVisibleRide, visibleRides } from '../access/guardianship.js';
import { prepared } from '../db/prepared.js';
import { parseFacts } from '../db/rows.js';
import { invalid } from '../refusals.js';

export const checkDateRange = ({ from, to }) => {
  const days = daysBetween(from, to) + 1;
  if (!(days >= 1)) throw invalid('from and to must both be given, with from not after to.');
  if (days > RIDE_RANGE_MAX_DAYS) {
    throw invalid(`from and to may span at most ${RIDE_RANGE_MAX_DAYS} days.`);
  }
};

const loadRidesBetween = prepared((db, parentId, from, to) =>
  visibleRides(db, parentId)
    .where('rides.date', '>=', from)
    .where('rides.date', '<=', to)
    .orderBy('rides.date')
    .orderBy('scheduledTime')
    .orderBy('rides.id')
);

export const listRides = async ({ db, now }, parent, range) => {
  checkDateRange(range);
  const rides = await loadRidesBetween(db, parent.id, range.from, range.to);
  return attachRoutes(
    { db, now },
    rides.map((ride) => rideView(ride, parent.id))
  );
};

export const readRide = async ({ db, now }, parent, rideId) => {
  const ride = await findVisibleRide(db, parent.id, rideId);
  const [view] = await attachRoutes({ db, now }, [rideView(ride, parent.id)]);
  return view;
};

const loadEventRows = prepared((db, rideIds) =>
  db.selectFrom('rideEvents').selectAll().where('rideId', 'in', [rideIds])
);

export const loadEvents = async (db, rideIds) => parseFacts(await loadEventRows(db, rideIds));

export const listRideEvents = async ({ db }, parent, rideId) => {
  await findVisibleRide(db, parent.id, rideId);
  return (await loadEvents(db, [rideId])).sort(byOccurrence).map(eventView);
};

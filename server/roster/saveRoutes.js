import { v7 as newId } from 'uuid';

import {
  compareWithStored,
  differs,
  editedIds,
  idsOf,
  requireUnique,
  saveChanged,
} from './ownRows.js';
import { isSamePlace } from '../../rules/places.js';
import { distinct, groupBy, indexBy } from '../collections.js';
import { upsertRows } from '../db/rows.js';
import { buildCourse } from '../eta/course.js';
import { invalid } from '../refusals.js';
import { erasePositions } from '../tracking/endTracking.js';

const STOP_COLUMNS = ['name', 'lat', 'lng', 'sequence', 'retired'];

const checkRoute = ({ polyline, stops }, index) => {
  for (const key of ['id', 'sequence']) requireUnique(stops, key, `routes.${index}.stops`);
  try {
    buildCourse({ polyline, stops: [] });
  } catch {
    throw invalid(`routes.${index}.polyline must be an encoded polyline of at least 2 points.`);
  }
};

/** The stop rows to write. A dropped stop is only retired, as past rides still name it. */
const changedStops = ({ item, row: route }, storedStops) => {
  const unlisted = indexBy(storedStops, 'externalId');
  const listed = item.stops.flatMap(({ id: externalId, name, lat, lng, sequence }) => {
    const stored = unlisted.get(externalId);
    unlisted.delete(externalId);
    const row = {
      id: stored?.id ?? newId(),
      routeId: route.id,
      externalId,
      name,
      lat,
      lng,
      sequence,
      retired: 0,
    };
    return !stored || differs(stored, row) ? [{ stored, row }] : [];
  });
  const dropped = [...unlisted.values()].filter(({ retired }) => !retired);
  return [...listed, ...dropped.map((stored) => ({ stored, row: { ...stored, retired: 1 } }))];
};

const isOnlyRenamed = ({ stored, row }) =>
  stored && !differs(stored, { ...row, name: stored.name });

const hasMoved = ({ stored, row }) => stored && !isSamePlace(stored, row);

const noteMovedStops = async (db, moved, news, { refuseStarted }) => {
  if (moved.length === 0) return;
  const rows = moved.map(({ row }) => row);
  const rides = await db
    .selectFrom('trips')
    .innerJoin('rides', 'rides.tripId', 'trips.id')
    .selectAll('rides')
    .where('routeId', 'in', distinct(rows, 'routeId'))
    .where('trips.date', '>=', news.today)
    .where('stopId', 'in', distinct(rows, 'id'))
    .$if(Boolean(refuseStarted), (query) =>
      query.where('heardAt', 'is', null).where('statusEvent', 'is', null)
    )
    .execute();
  const names = new Map(moved.map(({ stored, row }) => [row.id, [stored.name, row.name]]));
  for (const ride of rides) news.rideChanged(ride, { changes: { stop: names.get(ride.stopId) } });
};

// Progress along the old line means nothing on the new one.
const restartTracking = async (tx, provider, routeIds) => {
  const running = await tx.db
    .selectFrom('trips')
    .select('id')
    .where('activeSince', 'is not', null)
    .where('routeId', 'in', routeIds)
    .execute();
  await erasePositions(tx, distinct(running, 'id'));
  if (running.length > 0) tx.signal('tripsChanged', [provider.id]);
};

/** Gives the ids of the routes that changed. */
export const saveRoutes = async (tx, provider, { routes, refuseStarted }, news) => {
  const { db } = tx;
  routes.forEach(checkRoute);
  const compared = await compareWithStored(
    db,
    provider,
    'routes',
    routes,
    ({ name, polyline, scans }, stored) => ({
      name,
      polyline,
      scans: scans ?? stored?.scans ?? 'auto',
      revision: stored?.revision ?? 0,
    })
  );
  const stored = await db
    .selectFrom('stops')
    .selectAll()
    .where('routeId', 'in', idsOf(compared))
    .execute();
  const storedStops = groupBy(stored, ({ routeId }) => routeId);

  const stops = [];
  const reshaped = [];
  for (const route of compared) {
    const own = changedStops(route, storedStops.get(route.row.id) ?? []);
    stops.push(...own);
    route.isChanged ||= own.length > 0;
    if (route.stored?.polyline === route.row.polyline && own.every(isOnlyRenamed)) continue;
    // Never one that a rolled-back call may have used: geometry is cached under it.
    route.row.revision = Math.max(route.row.revision + 1, tx.now());
    reshaped.push(route.row.id);
  }
  await saveChanged(db, 'routes', compared);
  const stopRows = stops.map(({ row }) => row);
  await upsertRows(db, 'stops', stopRows, { update: STOP_COLUMNS });

  const edited = editedIds(compared);
  if (edited.length === 0) return edited;
  await news.refreshRiders((eb) => eb('routeId', 'in', edited));
  await noteMovedStops(db, stops.filter(hasMoved), news, { refuseStarted });
  await restartTracking(tx, provider, reshaped);
  return edited;
};

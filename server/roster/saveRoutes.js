import { v7 as newId } from 'uuid';

import { compareWithStored, differs, editedIds, requireUnique, saveChanged } from './ownRows.js';
import { isSamePlace } from '../../rules/places.js';
import { distinct, groupBy, indexBy } from '../collections.js';
import { upsertRows } from '../db/rows.js';
import { buildCourse } from '../eta/course.js';
import { invalid } from '../refusals.js';
import { erasePositions } from '../tracking/endTracking.js';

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

const hasMoved = ({ stored, row }) => stored && !isSamePlace(stored, row);

const noteMovedStops = async (db, moved, news) => {
  if (moved.length === 0) return;
  const rows = moved.map(({ row }) => row);
  const rides = await db
    .selectFrom('trips')
    .innerJoin('rides', 'rides.tripId', 'trips.id')
    .selectAll('rides')
    .where('routeId', 'in', distinct(rows, 'routeId'))
    .where('trips.date', '>=', news.today)
    .where('stopId', 'in', distinct(rows, 'id'))
    .execute();
  const names = new Map(moved.map(({ stored, row }) => [row.id, [stored.name, row.name]]));
  for (const ride of rides) news.rideChanged(ride, { changes: { stop: names.get(ride.stopId) } });
};

export const saveRoutes = async (tx, provider, { routes }, news) => {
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
    .where(
      'routeId',
      'in',
      compared.map(({ row }) => row.id)
    )
    .execute();
  const storedStops = groupBy(stored, ({ routeId }) => routeId);

  const stops = [];
  const reshaped = [];
  for (const route of compared) {
    const own = changedStops(route, storedStops.get(route.row.id) ?? []);
    stops.push(...own);
    route.isChanged ||= own.length > 0;
    const isRenameOnly = (stop) =>
      stop.stored && !differs(stop.stored, { ...stop.row, name: stop.stored.name });
    if (route.stored?.polyline === route.row.polyline && own.every(isRenameOnly)) continue;
    // Never one that a rolled-back call may have used: geometry is cached under it.
    route.row.revision = Math.max(route.row.revision + 1, tx.now());
    reshaped.push(route.row.id);
  }
  await saveChanged(db, 'routes', compared);
  await upsertRows(
    db,
    'stops',
    stops.map(({ row }) => row),
    { update: ['name', 'lat', 'lng', 'sequence', 'retired'] }
  );

  const edited = editedIds(compared);
  if (edited.length === 0) return;
  await news.refreshRiders((eb) => eb('routeId', 'in', edited));
  await noteMovedStops(db, stops.filter(hasMoved), news);
  // Progress along the old line means nothing on the new one.
  const running = await db
    .selectFrom('trips')
    .select('id')
    .where('activeSince', 'is not', null)
    .where('routeId', 'in', reshaped)
    .execute();
  await erasePositions(tx, distinct(running, 'id'));
  if (running.length > 0) tx.signal('tripsChanged', [provider.id]);
};

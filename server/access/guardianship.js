/**
 * The one place that decides what a parent may see: only what concerns a child who is linked to
 * them at this moment. Everything that reads or sends a child's data starts here.
 */
import { groupBy, groupsOf } from '../collections.js';
import { prepared } from '../db/prepared.js';
import { required } from '../refusals.js';
import { selectRides } from '../rides/rideRows.js';

export const ownGuardianships = (db, parentId) =>
  db.selectFrom('guardianships').where('guardianships.parentId', '=', parentId);

const linkedChildIds = (db, parentId) => ownGuardianships(db, parentId).select('childId');

/** A condition for a table with `parentId` and `childId`: the row is about no child, or theirs. */
export const concernsOwnChild = (table) => (eb) =>
  eb.or([
    eb(`${table}.childId`, 'is', null),
    // Not `exists`, for which PostgreSQL may read every guardianship on every call.
    eb(
      eb
        .selectFrom('guardianships')
        .select('guardianships.childId')
        .whereRef('guardianships.parentId', '=', `${table}.parentId`)
        .whereRef('guardianships.childId', '=', `${table}.childId`),
      'is not',
      null
    ),
  ]);

export const visibleChildren = (db, parentId) =>
  db.selectFrom('children').where('children.id', 'in', linkedChildIds(db, parentId));

// Narrowed before the joins: after so many, PostgreSQL would first join every ride that there is.
export const visibleRides = (db, parentId) =>
  selectRides(
    db,
    db
      .selectFrom('rides')
      .selectAll()
      .where('childId', 'in', linkedChildIds(db, parentId))
      .as('rides')
  );

export const visibleAlerts = (db, parentId) =>
  db.selectFrom('alerts').where('alerts.parentId', '=', parentId).where(concernsOwnChild('alerts'));

/** Those of `visibleAlerts` that are about no child, such as tests. */
export const childlessAlerts = (db, parentId) =>
  db.selectFrom('alerts').where('childId', 'is', null).where('parentId', '=', parentId);

const loadVisibleRide = prepared((db, parentId, rideId) =>
  visibleRides(db, parentId).where('rides.id', '=', rideId)
);

/** Somebody else's ride is refused exactly as one that does not exist. */
export const findVisibleRide = async (db, parentId, rideId) =>
  required((await loadVisibleRide(db, parentId, rideId))[0], 'ride');

/** Who may follow these rides' buses: one row for each ride and guardian. */
export const listFollowers = prepared((db, rideIds) =>
  db
    .selectFrom('rides')
    .innerJoin('guardianships', 'guardianships.childId', 'rides.childId')
    .select([
      'rides.id as rideId',
      'rides.tripId',
      'rides.childId',
      'rides.stopId',
      'rides.state',
      'guardianships.parentId',
    ])
    .where('rides.id', 'in', [rideIds])
);

const selectGuardians = (db, childIds) =>
  db
    .selectFrom('guardianships')
    .innerJoin('parents', 'parents.id', 'guardianships.parentId')
    .leftJoin('alertPreferences as muted', (join) =>
      join.onRef('muted.parentId', '=', 'parents.id').on('muted.enabled', '=', 0)
    )
    .select(['childId', 'parents.id', 'language', 'approachMinutes', 'textAlerts', 'muted.type'])
    .where('childId', 'in', childIds);

const byChild = (rows) => {
  const guardians = groupsOf(rows, ({ childId, id }) => childId + id).map((same) => ({
    ...same[0],
    mutedTypes: same.map(({ type }) => type),
  }));
  return groupBy(guardians, ({ childId }) => childId);
};

const loadGuardians = prepared((db, childIds) => selectGuardians(db, [childIds]));

/** Those who may be told about each child, with what they chose to hear: child id → guardians. */
export const guardiansByChild = async (db, childIds) => byChild(await loadGuardians(db, childIds));

const loadRidersGuardians = prepared((db, rideIds) =>
  selectGuardians(db, db.selectFrom('rides').select('childId').where('id', 'in', [rideIds]))
);

/** The same for the children on these rides. */
export const guardiansOfRiders = async (db, rideIds) =>
  byChild(await loadRidersGuardians(db, rideIds));

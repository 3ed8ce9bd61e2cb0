import { isAlarm } from '../../rules/eventTypes.js';
import { dateIn } from '../../rules/time.js';
import { distinct, groupBy, groupsOf, indexBy, pick } from '../collections.js';

const loadParents = async (db, ids) =>
  indexBy(
    await db
      .selectFrom('parents')
      .select(['id', 'externalId', 'displayName', 'phone'])
      .where('id', 'in', ids)
      .execute(),
    'id'
  );

const loadGuardians = async (db, childIds) => {
  const rows = await db
    .selectFrom('guardianships')
    .innerJoin('parents', 'parents.id', 'guardianships.parentId')
    .select(['childId', 'externalId', 'displayName', 'phone'])
    .where('childId', 'in', childIds)
    .execute();
  return groupBy(rows, ({ childId }) => childId);
};

/** Each parent's children, with today's ride that matters most: a running one, or else the next. */
const loadChildren = async (db, parentIds, today) => {
  const rows = await db
    .selectFrom('guardianships')
    .innerJoin('children', 'children.id', 'guardianships.childId')
    .leftJoin('rides', (join) =>
      join.onRef('rides.childId', '=', 'children.id').on('rides.date', '=', today)
    )
    .leftJoin('trips', 'trips.id', 'rides.tripId')
    .leftJoin('routes', 'routes.id', 'trips.routeId')
    .select([
      'parentId',
      'children.externalId as id',
      'firstName',
      'rides.state',
      'routes.name as routeName',
      'vehicleNumber',
    ])
    .where('parentId', 'in', parentIds)
    .orderBy('scheduledTime')
    .execute();
  const current = groupsOf(rows, ({ parentId, id }) => parentId + id).map(
    (rides) =>
      rides.find(({ state }) => state === 'active') ??
      rides.find(({ state }) => state === 'scheduled') ??
      rides.at(-1)
  );
  return groupBy(current, ({ parentId }) => parentId);
};

const caseKey = (type, tripId, childId) => `${type} ${tripId} ${childId}`;

/** The `caseKey` of each ride that these exceptions may be about, by its status now. */
const loadOpenCases = async (db, exceptions) => {
  const dates = exceptions.map(({ data }) => data.date);
  const rides = await db
    .selectFrom('rides')
    .innerJoin('trips', 'trips.id', 'rides.tripId')
    .select(['childId', 'externalId', 'statusEvent'])
    .where('childId', 'in', distinct(exceptions, 'childId'))
    .where('rides.date', 'in', dates)
    .execute();
  return new Set(
    rides.map((ride) => caseKey(JSON.parse(ride.statusEvent)?.type, ride.externalId, ride.childId))
  );
};

const toGuardian = ({ externalId, displayName, phone }) => ({
  id: externalId,
  name: displayName,
  phone,
});

const toChild = (row) => pick(row, ['id', 'firstName', 'routeName', 'vehicleNumber']);

/**
 * Inbox items with whom to call. People are looked up as the item is read, so that it never holds
 * an old number or a former guardian; so is whether a missing scan has since been `resolved`.
 */
export const withContacts = async ({ db, now }, provider, items) => {
  if (items.length === 0) return [];
  const ofKind = (kind) => items.filter((item) => item.kind === kind);
  const parents = await loadParents(db, distinct(items, 'parentId'));
  const guardians = await loadGuardians(db, distinct(ofKind('exception'), 'childId'));
  const children = await loadChildren(
    db,
    distinct(ofKind('message'), 'parentId'),
    dateIn(now(), provider.timezone)
  );
  const openCases = await loadOpenCases(db, ofKind('exception'));

  const contactsOf = ({ kind, parentId, childId, data }) => {
    if (kind === 'exception') {
      const resolved = isAlarm(data) && !openCases.has(caseKey(data.type, data.tripId, childId));
      return { resolved, guardians: (guardians.get(childId) ?? []).map(toGuardian) };
    }
    const { externalId = null, displayName = null, phone = null } = parents.get(parentId) ?? {};
    const parent = { parentId: externalId, parentName: displayName, phone };
    if (kind === 'decision') return parent;
    return {
      ...parent,
      children: (children.get(parentId) ?? []).map(toChild),
    };
  };
  return items.map((item) => ({
    seq: item.seq,
    kind: item.kind,
    data: { ...item.data, ...contactsOf(item) },
  }));
};

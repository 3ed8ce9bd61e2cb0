import { childStatusOf, isOver } from '../../rules/rideStatus.js';
import { dateIn } from '../../rules/time.js';
import { distinct, groupBy } from '../collections.js';
import { selectOwn } from '../db/rows.js';

/** Those of these phones that the roster would refuse as another provider's. It says no more. */
const findPhonesInUse = async (db, provider, phones) => {
  const holders = await db
    .selectFrom('parents')
    .select('phone')
    .where('phone', 'in', phones)
    .where('providerId', '!=', provider.id)
    .execute();
  const inUse = new Set(holders.map(({ phone }) => phone));
  // In the order asked, which tells nothing of when or with whom they were registered.
  return phones.filter((phone) => inUse.has(phone));
};

const isAboard = (statusEvent) =>
  ['on_board', 'drop_off_missing'].includes(childStatusOf(JSON.parse(statusEvent)));

const describeChildren = async ({ db, now }, provider, childIds) => {
  const children = await selectOwn(db, 'children', provider.id, childIds)
    .select(['id', 'externalId', 'lastChangeId'])
    .select((eb) =>
      eb
        .selectFrom('rides')
        .innerJoin('trips', 'trips.id', 'rides.tripId')
        .select('trips.externalId')
        .whereRef('rides.childId', '=', 'children.id')
        .orderBy('rides.date', 'desc')
        .limit(1)
        .as('lastTripId')
    )
    .execute();
  const rides = await db
    .selectFrom('rides')
    .innerJoin('trips', 'trips.id', 'rides.tripId')
    .select(['childId', 'trips.state', 'statusEvent'])
    .where('childId', 'in', distinct(children, 'id'))
    .where('rides.date', '>=', dateIn(now(), provider.timezone))
    .execute();
  // A child who was never scanned off may yet be the subject of an alarm, or of its end.
  const open = rides.filter((ride) => !isOver(ride) || isAboard(ride.statusEvent));
  const openRidesOf = groupBy(open, ({ childId }) => childId);
  return children.map(({ id, externalId, lastTripId, lastChangeId }) => ({
    id: externalId,
    openRides: openRidesOf.get(id)?.length ?? 0,
    lastTripId,
    inUnfinishedChange: lastChangeId !== null,
  }));
};

/** What a client cannot tell from a term of its own roster before it writes. Changes nothing. */
export const checkRoster = async (context, provider, { phones = [], childIds = [] }) => ({
  phonesInUse: await findPhonesInUse(context.db, provider, phones),
  children: await describeChildren(context, provider, childIds),
});

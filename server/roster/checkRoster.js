import { dateIn } from '../../rules/time.js';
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

const countRidesToCome = ({ db, now }, provider, childIds) =>
  db
    .selectFrom(
      selectOwn(db, 'children', provider.id, childIds).select(['id', 'externalId']).as('own')
    )
    .innerJoin('rides', 'rides.childId', 'own.id')
    .innerJoin('trips', 'trips.id', 'rides.tripId')
    .select((eb) => ['own.externalId as childId', eb.fn.countAll().as('rides')])
    .where('rides.date', '>=', dateIn(now(), provider.timezone))
    .where('trips.state', 'in', ['scheduled', 'active'])
    .groupBy('own.externalId')
    .execute();

/** What a client cannot tell from a term of its own roster before it writes. Changes nothing. */
export const checkRoster = async (context, provider, { phones = [], childIds = [] }) => ({
  phonesInUse: await findPhonesInUse(context.db, provider, phones),
  ridesToCome: await countRidesToCome(context, provider, childIds),
});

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

/** What a client cannot tell from its own roster before it writes. Changes nothing. */
export const checkRoster = async ({ db }, provider, { phones = [] }) => ({
  phonesInUse: await findPhonesInUse(db, provider, phones),
});

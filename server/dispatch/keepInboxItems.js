import { rideForProvider } from '../rides/rideRows.js';

/** What the provider still needs of an item once this person is gone, or null. */
const STILL_NEEDED = {
  // That the parent's skip no longer stands.
  parentId: ({ data }) => (data.decision === null ? data : null),
  // A message that merely had the child's ride attached.
  childId: ({ kind, data }) => (kind === 'message' ? { ...data, ...rideForProvider() } : null),
};

/** Before a person is removed with their inbox items, cuts loose those that must outlast them. */
export const keepInboxItems = async (db, column, id) => {
  const items = await db.selectFrom('inboxItems').selectAll().where(column, '=', id).execute();
  for (const { providerId, seq, kind, data } of items) {
    const kept = STILL_NEEDED[column]({ kind, data: JSON.parse(data) });
    if (!kept) continue;
    await db
      .updateTable('inboxItems')
      .set({ [column]: null, data: JSON.stringify(kept) })
      .where('providerId', '=', providerId)
      .where('seq', '=', seq)
      .execute();
  }
};

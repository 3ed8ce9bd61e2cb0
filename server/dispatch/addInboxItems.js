import { groupBy } from '../collections.js';
import { insertRows } from '../db/rows.js';
import { rideForProvider } from '../rides/rideRows.js';

/**
 * Adds to providers' inboxes. As with a parent's feed, the counter stays locked until commit, so a
 * cursor misses nothing.
 *
 * @param {{providerId: string, kind: string, parentId?: string, childId?: string, data: object}[]} items
 */
export const addInboxItems = async (tx, items) => {
  for (const [providerId, own] of groupBy(items, (item) => item.providerId)) {
    const { seq: last } = await tx.db
      .updateTable('inboxCounters')
      .set((eb) => ({ seq: eb('seq', '+', own.length) }))
      .where('providerId', '=', providerId)
      .returning('seq')
      .executeTakeFirst();
    const rows = own.map(({ kind, parentId = null, childId = null, data }, index) => ({
      providerId,
      seq: last - own.length + index + 1,
      kind,
      parentId,
      childId,
      createdAt: tx.now(),
      data: JSON.stringify(data),
    }));
    await insertRows(tx.db, 'inboxItems', rows);
    tx.signal('inboxChanged', [providerId]);
  }
};

/**
 * Before a person is removed with their inbox items, cuts loose those that the provider still needs:
 * that a parent's skip no longer stands, and a message that merely had a child's ride attached.
 */
export const keepInboxItems = async (db, column, id) => {
  const items = await db.selectFrom('inboxItems').selectAll().where(column, '=', id).execute();
  for (const { providerId, seq, kind, data: json } of items) {
    const data = JSON.parse(json);
    const isChild = column === 'childId';
    if (isChild ? kind !== 'message' : data.decision !== null) continue;
    await db
      .updateTable('inboxItems')
      .set({ [column]: null, data: JSON.stringify({ ...data, ...(isChild && rideForProvider()) }) })
      .where('providerId', '=', providerId)
      .where('seq', '=', seq)
      .execute();
  }
};

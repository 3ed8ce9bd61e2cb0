import { groupBy } from '../collections.js';
import { insertRows } from '../db/rows.js';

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

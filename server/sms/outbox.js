import { v7 as newId } from 'uuid';

import { HOUR } from '../../rules/durations.js';
import { insertRows } from '../db/rows.js';

const DEFAULT_LIFE_MS = 2 * HOUR;

/**
 * Stores texts in the transaction of their cause; the sender takes it from there.
 *
 * @param {{parentId: string, body: string, childId?: string, alertId?: string, lifeMs?: number}[]} texts
 */
export const queueTexts = async (tx, texts) => {
  const sendAt = tx.now();
  const rows = texts.map(
    ({ parentId, body, childId = null, alertId = null, lifeMs = DEFAULT_LIFE_MS }) => ({
      id: newId(),
      parentId,
      childId,
      alertId,
      body,
      sendAt,
      expiresAt: sendAt + lifeMs,
    })
  );
  await insertRows(tx.db, 'texts', rows);
  if (rows.length > 0) tx.signal('textsQueued', [true]);
};

export const dropTexts = async ({ db }, column, values) => {
  if (values.length > 0) await db.deleteFrom('texts').where(column, 'in', values).execute();
};

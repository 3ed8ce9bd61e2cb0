import { v7 as newId } from 'uuid';

import { idReused, markThreadRead, messageFrame, messageView, requireMessaging } from './thread.js';
import { translator } from '../../rules/i18n.js';
import { selectOwn } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { appendFrames } from '../feed/append.js';
import { wantsTexts } from '../parents/parentRows.js';
import { lockOwn } from '../roster/lockOwn.js';
import { queueTexts } from '../sms/outbox.js';

/** @returns {Promise<{message: object, isNew: boolean}>} */
export const replyToParent = (context, provider, { id: externalId, parentId, body }) => {
  requireMessaging(provider);
  const asSent = (message) => ({ ...messageView(message), id: externalId });
  return transact(context, async (tx) => {
    const parent = await lockOwn(tx, 'parents', provider, parentId);
    const stored = await selectOwn(tx.db, 'messages', provider.id, [externalId])
      .selectAll()
      .executeTakeFirst();
    if (stored) {
      if (stored.parentId !== parent.id || stored.body !== body) throw idReused();
      return { message: asSent(stored), isNew: false };
    }
    await markThreadRead(tx, parent.id, 'parent');
    const message = {
      id: newId(),
      externalId,
      parentId: parent.id,
      providerId: provider.id,
      sender: 'dispatch',
      body,
      rideId: null,
      sentAt: tx.now(),
    };
    await appendFrames(tx, [messageFrame(message)]);
    await tx.db.insertInto('messages').values(message).execute();
    if (wantsTexts({ ...provider, ...parent })) {
      await queueTexts(tx, [
        {
          parentId: parent.id,
          body: translator(parent.language)('texts.reply', { provider: provider.name }),
        },
      ]);
    }
    return { message: asSent(message), isNew: true };
  });
};

export const markReadByDispatch = (context, provider, parentId) =>
  transact(context, async (tx) => {
    const parent = await lockOwn(tx, 'parents', provider, parentId);
    await markThreadRead(tx, parent.id, 'parent');
  });

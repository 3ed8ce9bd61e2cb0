import { distinct } from '../collections.js';
import { lockParents } from '../db/rows.js';
import { MAX_RESENT_ROWS, appendFrames, refreshFrame } from '../feed/append.js';
import { pageOf } from '../feed/numberedRows.js';
import { boolean, count, instant, object, oneOf, orNull, string } from '../http/schemas.js';
import { toIso } from '../instants.js';
import { Refusal } from '../refusals.js';

export const messageSchema = object({
  id: string,
  number: count,
  sender: oneOf(['parent', 'dispatch']),
  body: string,
  sentAt: instant,
  status: string,
  readAt: orNull(instant),
  rideId: orNull(string),
  urgent: boolean,
});

export const messageView = ({ id, number, sender, body, sentAt, readAt, rideId, urgent }) => ({
  id,
  number,
  sender,
  body,
  sentAt: toIso(sentAt),
  status: 'sent',
  readAt: toIso(readAt),
  rideId,
  urgent: Boolean(urgent),
});

/** A new message takes its first frame's number as its place in the thread. */
export const messageFrame = (message) => ({
  parentId: message.parentId,
  kind: 'message',
  data: (seq) => {
    message.number ??= seq;
    return messageView(message);
  },
});

export const requireMessaging = ({ messagingEnabled }) => {
  if (!messagingEnabled) {
    throw new Refusal(403, 'messaging_disabled', 'The provider has messaging off.');
  }
};

export const idReused = () => new Refusal(409, 'id_reused', 'id belongs to a different message.');

/** A thread belongs to one parent: guardians of the same child never see each other's. */
export const threadOf = (db, parentId) =>
  db.selectFrom('messages').where('parentId', '=', parentId);

export const unreadFrom = (db, parentId, sender) =>
  threadOf(db, parentId).where('sender', '=', sender).where('readAt', 'is', null);

export const readThread = async ({ db }, parent, query) => {
  const { page } = await pageOf(threadOf(db, parent.id), query, 'message');
  return (await page.selectAll().execute()).map(messageView);
};

/** Marks what `sender` wrote in a thread as read by the other side, up to a place in it. */
export const markThreadRead = async (tx, parentId, sender, through = Number.MAX_SAFE_INTEGER) => {
  await lockParents(tx.db, [parentId]);
  const unread = await unreadFrom(tx.db, parentId, sender)
    .selectAll()
    .where('number', '<=', through)
    .orderBy('number')
    .execute();
  const readAt = tx.now();
  await tx.db
    .updateTable('messages')
    .set({ readAt })
    .where('parentId', '=', parentId)
    .where('id', 'in', distinct(unread, 'id'))
    .execute();
  const frames = unread.map((message) => messageFrame({ ...message, readAt }));
  await appendFrames(tx, frames.length > MAX_RESENT_ROWS ? [refreshFrame(parentId)] : frames);
};

import { addInboxItems } from './addInboxItems.js';
import {
  idReused,
  markThreadRead,
  messageFrame,
  messageView,
  readThread,
  requireMessaging,
  threadOf,
} from './thread.js';
import { MINUTE, SECOND } from '../../rules/durations.js';
import { soundsUrgent } from '../../rules/urgency.js';
import { findVisibleRide } from '../access/guardianship.js';
import { lockParents } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { appendFrames } from '../feed/append.js';
import { numberOf } from '../feed/numberedRows.js';
import { toIso } from '../instants.js';
import { Refusal } from '../refusals.js';
import { rideForProvider } from '../rides/rideRows.js';

const FREE_MESSAGES_A_MINUTE = 10;
const SLOWED_GAP_MS = 3 * SECOND;

export const messageForProvider = ({ id, body, sentAt, urgent }, ride) => ({
  id,
  body,
  sentAt: toIso(sentAt),
  urgent: Boolean(urgent),
  ...rideForProvider(ride),
});

export const listMessages = (context, parent, query) => {
  requireMessaging(parent);
  return readThread(context, parent, query);
};

// A 503, not a 429: the phone keeps the message and sends it again.
const slowAFlood = async ({ db, now }, parentId) => {
  const recent = await threadOf(db, parentId)
    .select('sentAt')
    .where('sender', '=', 'parent')
    .orderBy('number', 'desc')
    .limit(FREE_MESSAGES_A_MINUTE)
    .execute();
  if (recent.length < FREE_MESSAGES_A_MINUTE || now() - recent.at(-1).sentAt >= MINUTE) return;
  const wait = recent[0].sentAt + SLOWED_GAP_MS - now();
  if (wait > 0) {
    throw new Refusal(503, 'busy', 'Too many messages at once. Send it again shortly.', wait);
  }
};

/** @returns {Promise<{message: object, isNew: boolean}>} */
export const sendToDispatch = (context, parent, { id, body, rideId = null }) => {
  requireMessaging(parent);
  return transact(context, async (tx) => {
    await lockParents(tx.db, [parent.id]);
    const stored = await threadOf(tx.db, parent.id)
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (stored) {
      if (stored.body !== body) throw idReused();
      return { message: messageView(stored), isNew: false };
    }
    const ride = rideId && (await findVisibleRide(tx.db, parent.id, rideId));
    await slowAFlood(tx, parent.id);

    const { id: parentId, providerId } = parent;
    const urgent = Number(soundsUrgent(body));
    const message = {
      id,
      parentId,
      providerId,
      sender: 'parent',
      body,
      rideId,
      urgent,
      sentAt: tx.now(),
    };
    await appendFrames(tx, [messageFrame(message)]);
    await tx.db.insertInto('messages').values(message).execute();
    const data = messageForProvider(message, ride);
    await addInboxItems(tx, [
      { providerId, kind: 'message', parentId, childId: ride?.childId, data },
    ]);
    return { message: messageView(message), isNew: true };
  });
};

export const markRepliesRead = (context, parent, throughId) =>
  transact(context, async (tx) => {
    const through = await numberOf(threadOf(tx.db, parent.id), throughId, 'message');
    await markThreadRead(tx, parent.id, 'dispatch', through);
  });

import { withContacts } from './contacts.js';
import { messageForProvider } from './parentMessages.js';
import { inboxOf, readItems } from './readInbox.js';
import { dateIn } from '../../rules/time.js';
import { distinct, groupsOf, indexBy, pick } from '../collections.js';
import { scheduledInstant } from '../instants.js';
import { loadRides } from '../rides/rideRows.js';

/** Parents' unread messages, oldest first, each as an inbox item's `data`. */
const loadUnread = async (context, provider) => {
  const { db } = context;
  const unread = await db
    .selectFrom('messages')
    .selectAll()
    .where('providerId', '=', provider.id)
    .where('sender', '=', 'parent')
    .where('readAt', 'is', null)
    .orderBy('sentAt')
    .orderBy('number')
    .execute();
  const rides = indexBy(await loadRides(db, distinct(unread, 'rideId')), 'id');
  const toItem = (message) => ({
    kind: 'message',
    parentId: message.parentId,
    data: messageForProvider(message, rides.get(message.rideId)),
  });
  const items = await withContacts(context, provider, unread.map(toItem));
  return items.map(({ data }) => data);
};

const toConversation = (messages) => ({
  ...pick(messages[0], ['parentId', 'parentName', 'phone']),
  urgent: messages.some(({ urgent }) => urgent),
  messages,
});

const loadTodaysExceptions = (context, provider, throughSeq) => {
  const { timezone } = provider;
  const midnight = scheduledInstant(dateIn(context.now(), timezone), '00:00', timezone);
  const exceptions = inboxOf(context.db, provider)
    .where('kind', '=', 'exception')
    .where('createdAt', '>=', midnight)
    .where('seq', '<=', throughSeq);
  return readItems(context, provider, exceptions);
};

/** What a dispatcher who sits down now needs, and the inbox cursor to go on from. */
export const listConversations = async (context, provider) => {
  // Read first, so that whatever lands meanwhile is past the cursor.
  const { seq } = await context.db
    .selectFrom('inboxCounters')
    .select('seq')
    .where('providerId', '=', provider.id)
    .executeTakeFirst();
  const unread = await loadUnread(context, provider);
  const conversations = groupsOf(unread, ({ parentId }) => parentId)
    .map(toConversation)
    .sort((a, b) => b.urgent - a.urgent);
  return { seq, conversations, exceptions: await loadTodaysExceptions(context, provider, seq) };
};

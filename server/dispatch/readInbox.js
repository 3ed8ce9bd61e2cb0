import { withContacts } from './contacts.js';
import { messageForProvider } from './parentMessages.js';
import { SECOND } from '../../rules/durations.js';
import { dateIn } from '../../rules/time.js';
import { distinct, groupBy, indexBy, pick } from '../collections.js';
import { scheduledInstant } from '../instants.js';
import { loadRides } from '../rides/rideRows.js';

const PAGE = 500;
const LONGEST_WAIT_MS = 60 * SECOND;
// How often a held request looks anyway, in case its wake-up was lost.
const RECHECK_MS = 2 * SECOND;

const itemsOf = (db, provider) =>
  db.selectFrom('inboxItems').selectAll().where('providerId', '=', provider.id).orderBy('seq');

const readItems = async (context, provider, query) => {
  const rows = await query.execute();
  return withContacts(
    context,
    provider,
    rows.map((row) => ({ ...row, data: JSON.parse(row.data) }))
  );
};

export const readInbox = async (context, provider, { after, wait }) => {
  const { db, inboxWaiters } = context;
  const deadline = performance.now() + Math.min(wait * SECOND, LONGEST_WAIT_MS);
  for (;;) {
    // Listening starts before the read, so an item that lands between the two still wakes it.
    const woken = inboxWaiters.wait(
      provider.id,
      Math.min(RECHECK_MS, deadline - performance.now())
    );
    const items = await readItems(
      context,
      provider,
      itemsOf(db, provider).where('seq', '>', after).limit(PAGE)
    );
    if (items.length > 0 || performance.now() >= deadline || inboxWaiters.isClosed) {
      return { items, seq: items.at(-1)?.seq ?? after };
    }
    await woken;
  }
};

/** What a dispatcher who sits down now needs, and the inbox cursor to go on from. */
export const listConversations = async (context, provider) => {
  const { db, now } = context;
  const { seq } = await db
    .selectFrom('inboxCounters')
    .select('seq')
    .where('providerId', '=', provider.id)
    .executeTakeFirst();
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

  const conversations = [
    ...groupBy(
      items.map(({ data }) => data),
      ({ parentId }) => parentId
    ).values(),
  ]
    .map((messages) => ({
      ...pick(messages[0], ['parentId', 'parentName', 'phone']),
      urgent: messages.some(({ urgent }) => urgent),
      messages,
    }))
    .sort((a, b) => b.urgent - a.urgent);

  const midnight = scheduledInstant(dateIn(now(), provider.timezone), '00:00', provider.timezone);
  const today = itemsOf(db, provider)
    .where('kind', '=', 'exception')
    .where('createdAt', '>=', midnight)
    .where('seq', '<=', seq);
  return { seq, conversations, exceptions: await readItems(context, provider, today) };
};

import { withContacts } from './contacts.js';
import { SECOND } from '../../rules/durations.js';

const PAGE = 500;
const LONGEST_WAIT_MS = 60 * SECOND;
// How often a held request looks anyway, in case its wake-up was lost.
const RECHECK_MS = 2 * SECOND;

export const inboxOf = (db, provider) =>
  db.selectFrom('inboxItems').selectAll().where('providerId', '=', provider.id).orderBy('seq');

export const readItems = async (context, provider, query) => {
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
      inboxOf(db, provider).where('seq', '>', after).limit(PAGE)
    );
    if (items.length > 0 || performance.now() >= deadline || inboxWaiters.isClosed) {
      return { items, seq: items.at(-1)?.seq ?? after };
    }
    await woken;
  }
};

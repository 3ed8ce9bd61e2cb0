import { SECOND } from '../../../rules/durations.js';
import { keepTrying } from '../keepTrying.js';

const WAIT_SECONDS = 20;
// A link that died in silence shows only as a reply that does not come.
const POLL_TIMEOUT_MS = (WAIT_SECONDS + 10) * SECOND;

/** What makes an item the same one, whether it came by the inbox or among the conversations. */
const identify = ({ kind, seq, data }) => {
  if (kind === 'message') return JSON.stringify([data.parentId, data.id]);
  if (kind !== 'exception') return JSON.stringify([seq, data.updatedAt]);
  return JSON.stringify([data.type, data.tripId, data.childId, data.at, data.resolved]);
};

/**
 * Reads the provider's inbox. `waiting()` gives what is unanswered now; `follow()` then gives
 * each later item once, through outages, until `signal` aborts or the key is refused.
 *
 * Two things make no inbox item, so it also looks for them now and then: an exception that has
 * been resolved is given again, and `onWaiting` hears which parents no colleague has answered.
 */
export const openInbox = (client, signal) => {
  const seen = new Set();
  let cursor = Infinity;
  let lookedAt;

  const unseen = (items) =>
    items.filter((item) => !seen.has(identify(item)) && seen.add(identify(item)));

  const waiting = async (onWaiting) => {
    const { seq, conversations, exceptions } = await client.get('/provider/conversations', {
      signal,
      timeout: POLL_TIMEOUT_MS,
    });
    lookedAt = Date.now();
    // The server is behind us only after a restore from backup.
    cursor = Math.min(cursor, seq);
    onWaiting?.(conversations.map(({ parentId }) => parentId));
    const messages = conversations.flatMap((conversation) => conversation.messages);
    return unseen([...messages.map((data) => ({ kind: 'message', data })), ...exceptions]);
  };

  const next = async () => {
    const { items, seq } = await client.get('/provider/inbox', {
      query: { after: cursor, wait: WAIT_SECONDS },
      signal,
      timeout: POLL_TIMEOUT_MS,
    });
    cursor = seq;
    return unseen(items);
  };

  const follow = async ({ onItems, onWaiting, onLost, onBack }) => {
    try {
      for (;;) {
        try {
          onItems(await next());
          if (Date.now() - lookedAt >= WAIT_SECONDS * SECOND) onItems(await waiting(onWaiting));
        } catch (error) {
          if (!error.temporary) throw error;
          onLost?.(error);
          const missed = await keepTrying(() => waiting(onWaiting), { signal });
          onBack?.();
          onItems(missed);
        }
      }
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  };

  return { waiting, follow };
};

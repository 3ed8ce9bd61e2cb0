import { randomUUID } from 'node:crypto';

import { SECOND } from '../../../rules/durations.js';
import { keepTrying } from '../keepTrying.js';

const SEND_TIMEOUT_MS = 15 * SECOND;
// How long a message may take from the server to this desk, with a reconnection on the way.
const IN_TRANSIT_MS = 30 * SECOND;

/** Replies and read marks, sent one at a time and in order. A reply's id makes a retry harmless. */
export const createOutbox = (client) => {
  const unsent = new Set();
  const lastWrites = new Map();
  let queue = Promise.resolve();

  const enqueue = (path, body) => {
    const write = { doneAt: Infinity };
    lastWrites.set(body.parentId, write);
    const post = () => client.post(path, body, { timeout: SEND_TIMEOUT_MS });
    const sent = queue.then(() => keepTrying(post)).finally(() => (write.doneAt = Date.now()));
    queue = sent.catch(() => {});
    return sent;
  };

  return {
    unsent,
    drained: () => queue,
    markRead: ({ parentId }) => enqueue('/provider/messages/read', { parentId }),

    reply: (conversation, body) => {
      const reply = { conversation, body };
      unsent.add(reply);
      const message = { id: randomUUID(), parentId: conversation.parentId, body };
      return enqueue('/provider/messages', message).finally(() => unsent.delete(reply));
    },

    /** Each write marks all of a parent's messages read, even one that this desk had yet to show. */
    mayHaveMarked: ({ parentId, shownAt }) =>
      shownAt < (lastWrites.get(parentId)?.doneAt ?? -Infinity) + IN_TRANSIT_MS,
  };
};

import { randomUUID } from 'node:crypto';

import { SECOND } from '../../../rules/durations.js';
import { keepTrying } from '../keepTrying.js';

const SEND_TIMEOUT_MS = 15 * SECOND;

/** Replies and read marks, sent one at a time and in order. A reply's id makes a retry harmless. */
export const createOutbox = (client) => {
  const unsent = new Set();
  let queue = Promise.resolve();

  const enqueue = (path, body) => {
    const post = () => client.post(path, body, { timeout: SEND_TIMEOUT_MS });
    const sent = queue.then(() => keepTrying(post));
    queue = sent.catch(() => {});
    return sent;
  };

  return {
    unsent,
    holdsReplyTo: (conversation) =>
      [...unsent].some((reply) => reply.conversation === conversation),
    drained: () => queue,
    markRead: ({ parentId }) => enqueue('/provider/messages/read', { parentId }),

    reply: (conversation, body) => {
      const reply = { conversation, body };
      unsent.add(reply);
      const message = { id: randomUUID(), parentId: conversation.parentId, body };
      return enqueue('/provider/messages', message).finally(() => unsent.delete(reply));
    },
  };
};

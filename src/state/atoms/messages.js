import { atom } from 'jotai';

import { accountField, pagingAtom } from './account.js';
import { offlineAtom } from './connection.js';
import { inForegroundAtom } from './device.js';
import { outboxItemsAtom } from './queued.js';
import { memoize } from '../../../rules/memoize.js';
import { countUnread, markRead } from '../applier/lists.js';

export const EMPTY_DRAFT = { body: '', rideId: null };

export const draftAtom = atom(EMPTY_DRAFT);

export const threadFocusedAtom = atom(false);

export const threadOnScreenAtom = atom((get) => get(threadFocusedAtom) && get(inForegroundAtom));

const storedAtom = accountField('messages');
const queuedAtom = outboxItemsAtom('message');
const readMarksAtom = outboxItemsAtom('messagesRead');
const deliveredAtom = atom((get) => get(readMarksAtom).reduce(markRead, get(storedAtom)));

// Remembered by row, so that a long thread redraws only the bubble that changed.
const deliveredBubble = memoize((message) => {
  const delivery = message.readAt ? 'read' : 'sent';
  return { ...message, delivery: message.sender === 'parent' ? delivery : null };
}, new WeakMap());

const unsentBubble = memoize(
  ({ id, body, rideId, queuedAt, state, error }) =>
    memoize((delivery) => ({
      id,
      sender: 'parent',
      body,
      rideId,
      sentAt: new Date(queuedAt).toISOString(),
      readAt: null,
      status: state === 'queued' ? 'sending' : 'failed',
      delivery,
      error,
    })),
  new WeakMap()
);

export const unsentMessagesAtom = atom((get) => {
  const { rows } = get(storedAtom);
  const whileQueued = get(offlineAtom) ? 'waiting' : 'sending';
  return get(queuedAtom)
    .filter((item) => !rows.some(({ id }) => id === item.id))
    .map((item) => unsentBubble(item)(item.state === 'queued' ? whileQueued : item.state));
});

export const threadAtom = atom((get) => [
  ...[...get(unsentMessagesAtom)].reverse(),
  ...get(deliveredAtom).rows.map(deliveredBubble),
]);

export const unreadMessageCountAtom = atom((get) => countUnread(get(deliveredAtom)));

export const olderMessagesAtom = pagingAtom('messages');

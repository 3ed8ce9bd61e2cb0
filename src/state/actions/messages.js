import { isUnread } from '../applier/lists.js';
import {
  draftAtom,
  EMPTY_DRAFT,
  threadAtom,
  threadFocusedAtom,
  threadOnScreenAtom,
  unreadMessageCountAtom,
} from '../atoms/messages.js';
import { outboxAtom } from '../atoms/queued.js';
import { enqueue, removeItems } from '../outbox/outbox.js';
import { patch, store } from '../store.js';
import { withdrawNotifications } from '../sync/announcer.js';
import { loadOlder } from '../sync/views.js';

export const setDraft = (fields) => patch(draftAtom, fields);

export const sendMessage = ({ body, rideId = null }) => {
  enqueue({ type: 'message', body, rideId });
  store.set(draftAtom, EMPTY_DRAFT);
};

// One that is still queued may already be on its way, so it cannot be changed.
const stoppedMessage = (id) =>
  store.get(outboxAtom).find((item) => item.id === id && item.state !== 'queued');

export const retryMessage = (id) => {
  const message = stoppedMessage(id);
  if (!message) return;
  const { body, rideId } = message;
  enqueue({ id, type: 'message', body, rideId }, (item) => item === message);
};

export const deleteMessage = (id) => removeItems((item) => item === stoppedMessage(id));

export const editMessage = (id) => {
  const message = stoppedMessage(id);
  if (!message) return;
  const draft = store.get(draftAtom);
  const body = [message.body, draft.body].filter(Boolean).join('\n');
  setDraft({ body, rideId: message.rideId ?? draft.rideId });
  deleteMessage(id);
};

export const loadOlderMessages = () => loadOlder('messages');

/** While the thread is on screen, replies count as read and raise no notification. */
export const watchThread = () => {
  let markedThrough = null;
  const markRepliesRead = () => {
    if (!store.get(threadOnScreenAtom) || store.get(unreadMessageCountAtom) === 0) return;
    const delivered = store.get(threadAtom).filter(({ status }) => status === 'sent');
    const newest = delivered.find(isUnread) ?? delivered[0];
    // A mark that the server refused comes off again, and must not be sent in a loop.
    if (!newest || newest.id === markedThrough) return;
    markedThrough = newest.id;
    const mark = { type: 'messagesRead', rowId: newest.id, number: newest.number };
    enqueue(mark, ({ type }) => type === mark.type);
    withdrawNotifications(({ target }) => target.kind === 'dispatch');
  };
  store.set(threadFocusedAtom, true);
  const stops = [threadOnScreenAtom, unreadMessageCountAtom].map((anAtom) =>
    store.sub(anAtom, markRepliesRead)
  );
  markRepliesRead();
  return () => {
    stops.forEach((stop) => stop());
    store.set(threadFocusedAtom, false);
  };
};

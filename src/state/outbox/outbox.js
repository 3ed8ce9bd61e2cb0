import uuid from 'react-native-uuid';

import { DELIVERIES } from './deliveries.js';
import { MINUTE } from '../../../rules/durations.js';
import { i18n } from '../../../rules/i18n.js';
import { showToast } from '../../platform/toast';
import { isLinkedIn } from '../applier/changes.js';
import { accountAtom } from '../atoms/account.js';
import { threadOnScreenAtom } from '../atoms/messages.js';
import { outboxAtom } from '../atoms/queued.js';
import { serverNow } from '../clock.js';
import { store } from '../store.js';
import { createTask } from '../tasks.js';

/** "We're running late" an hour later misleads, so the parent is asked first. */
const HOLD_MESSAGE_AFTER_MS = 15 * MINUTE;

export const removeItems = (test) => {
  const items = store.get(outboxAtom);
  if (!items.some(test)) return;
  store.set(
    outboxAtom,
    items.filter((item) => !test(item))
  );
};

const setAside = (item, fields) => {
  const items = store.get(outboxAtom);
  if (!items.includes(item)) return;
  store.set(
    outboxAtom,
    items.map((other) => (other === item ? { ...item, ...fields } : other))
  );
  if (item.type === 'message' && !store.get(threadOnScreenAtom)) {
    showToast(i18n.t('notifications.messageNotSent'));
  }
};

const attempt = async (item) => {
  if (item.type === 'message' && serverNow() - item.queuedAt > HOLD_MESSAGE_AFTER_MS) {
    return setAside(item, { state: 'held' });
  }
  const { deliver, keepsFailure } = DELIVERIES[item.type];
  try {
    await deliver(item);
  } catch (error) {
    if (!error.isRefusal) throw error;
    if (keepsFailure) return setAside(item, { state: 'failed', error: error.code });
  }
  removeItems((other) => other === item);
};

const nextIn = (lane) =>
  store
    .get(outboxAtom)
    .find(({ type, state }) => state === 'queued' && DELIVERIES[type]?.lane === lane);

const drain = async (lane) => {
  for (let item = nextIn(lane); item; item = nextIn(lane)) await attempt(item);
};

const lanes = new Map(
  Object.values(DELIVERIES).map(({ lane }) => [lane, createTask(() => drain(lane))])
);

/** Queues a write in place of the items that it `replaces`. The id makes a repeat harmless. */
export const enqueue = (fields, replaces = () => false) => {
  const item = { id: uuid.v4(), ...fields, state: 'queued', queuedAt: serverNow() };
  store.set(outboxAtom, (items) => [...items.filter((other) => !replaces(other)), item]);
  lanes.get(DELIVERIES[item.type].lane).run();
};

export const flushOutbox = () => lanes.forEach(({ run }) => run());

/** A message whose reply was lost shows up in the thread, and an unlinked child needs nothing. */
const dropSettled = () => {
  const account = store.get(accountAtom);
  const isLinked = isLinkedIn(account);
  removeItems(
    (item) =>
      !isLinked(item) ||
      (item.type === 'message' && account.messages.rows.some(({ id }) => id === item.id))
  );
};

export const startOutbox = () => {
  flushOutbox();
  return [store.sub(accountAtom, dropSettled), () => lanes.forEach(({ stop }) => stop())];
};

// Turns new alerts and replies into notifications, and takes back those that no longer hold.
import { wordUnderTitle } from '../../../rules/alertWording.js';
import { DAY } from '../../../rules/durations.js';
import { i18n } from '../../../rules/i18n.js';
import { chooseChannels, comesInBursts } from '../../../rules/notifications.js';
import { pushChannel } from '../../platform/pushChannel';
import { afterRedraw } from '../../platform/redraw';
import { apply } from '../applier/applier.js';
import { isLinkedIn } from '../applier/changes.js';
import { isUnread } from '../applier/lists.js';
import { accountAtom, accountField } from '../atoms/account.js';
import { alertsAtom } from '../atoms/alerts.js';
import { inForegroundAtom } from '../atoms/device.js';
import { threadOnScreenAtom } from '../atoms/messages.js';
import { readerAtom } from '../atoms/session.js';
import { saveCache } from '../cache/cache.js';
import { serverNow } from '../clock.js';
import { store } from '../store.js';
import { createQueue, tolerate } from '../tasks.js';

const BURST_WAIT_MS = 400;

const inOrder = createQueue();
let sounds = [];
let burstTimer = null;

// In the background Android delivers frames but stops timers.
const timersRun = () => store.get(inForegroundAtom);

const stopWaiting = () => {
  clearTimeout(burstTimer);
  burstTimer = null;
};

export const withdrawNotifications = (test) =>
  inOrder(() => pushChannel.withdraw(test)).catch(tolerate);

// The parent's own message can come back ahead of an earlier reply, so it moves no mark.
const unannounced = (account, list) =>
  account[list].rows
    .filter(({ number, sender }) => number > account.announced[list] && sender !== 'parent')
    .reverse();

const alertNews = (alert) => ({
  ...alert,
  ...wordUnderTitle(alert, store.get(readerAtom)),
  target: alert.rideId ? { kind: 'ride', rideId: alert.rideId } : { kind: 'inbox' },
});

const replyNews = (message) => ({
  ...message,
  type: 'message',
  rideId: null,
  at: message.sentAt,
  title: i18n.t('notifications.reply'),
  target: { kind: 'dispatch' },
});

const isWorthTelling = (row) =>
  isUnread(row) && !row.voided && serverNow() - Date.parse(row.createdAt ?? row.sentAt) < DAY;

const announce = () => {
  stopWaiting();
  const account = store.get(accountAtom);
  const alerts = unannounced(account, 'alerts');
  const replies = unannounced(account, 'messages');
  if (alerts.length + replies.length === 0) return;
  const announced = {
    alerts: alerts.at(-1)?.number ?? account.announced.alerts,
    messages: replies.at(-1)?.number ?? account.announced.messages,
  };
  apply((latest) => ({ ...latest, announced }));

  const news = [
    ...alerts.filter(isWorthTelling).map(alertNews),
    ...(store.get(threadOnScreenAtom) ? [] : replies.filter(isWorthTelling).map(replyNews)),
  ];
  const chosen = chooseChannels(news, sounds, serverNow());
  sounds = chosen.sounds;
  for (const { id, type, title, body, childId, target } of news) {
    const data = { id, parentId: account.parent.id, childId, target };
    const notification = { id, type, title, body, data, channel: chosen.channels.get(id) };
    inOrder(() => pushChannel.present(notification)).catch(tolerate);
  }
  // Saved last: an app killed in between shows a notification again under its id, and loses none.
  inOrder(() => (timersRun() ? setTimeout(saveCache) : saveCache()));
};

/** Raises one notification for each row that has had none. */
export const announceNews = () => {
  const account = store.get(accountAtom);
  if (!account.announced) return;
  const rows = [...unannounced(account, 'alerts'), ...unannounced(account, 'messages')];
  if (timersRun() && rows.some(comesInBursts)) {
    burstTimer ??= setTimeout(announce, BURST_WAIT_MS);
  } else if (rows.length > 0) {
    afterRedraw(announce);
  }
};

export const startAnnouncer = () => {
  let voided = new Set();
  const withdrawVoided = () => {
    const ids = store.get(alertsAtom).flatMap((alert) => (alert.voided ? [alert.id] : []));
    if (ids.some((id) => !voided.has(id))) withdrawNotifications(({ id }) => ids.includes(id));
    voided = new Set(ids);
  };
  const withdrawUnlinked = () => {
    const isLinked = isLinkedIn(store.get(accountAtom));
    withdrawNotifications((data) => !isLinked(data));
  };
  return [
    store.sub(inForegroundAtom, announceNews),
    store.sub(alertsAtom, withdrawVoided),
    store.sub(accountField('children'), withdrawUnlinked),
    () => {
      stopWaiting();
      sounds = [];
    },
  ];
};

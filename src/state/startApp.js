import { readNotificationPermission, receiveTap } from './actions/notifications.js';
import { accountAtom } from './atoms/account.js';
import { offlineAtom } from './atoms/connection.js';
import { inForegroundAtom } from './atoms/device.js';
import { accessAtom, deviceTimezoneAtom, languageAtom } from './atoms/session.js';
import { saveCache } from './cache/cache.js';
import { closeSession } from './session/lifecycle.js';
import { restoration } from './session/restore.js';
import { revocations } from './session/revocations.js';
import { store } from './store.js';
import { reconnect, resume } from './sync/connection.js';
import { catchUp } from './sync/feed.js';
import { tolerate } from './tasks.js';
import { i18n } from '../../rules/i18n.js';
import { isInForeground, onForegroundChange } from '../platform/appState';
import { deviceTimezone } from '../platform/locale';
import { onNetworkChange } from '../platform/network';
import { pushChannel } from '../platform/pushChannel';
import { serverUrl } from '../platform/serverAddress';

const applyLanguage = () => {
  i18n.changeLanguage(store.get(languageAtom));
  pushChannel.prepare((channel) => i18n.t(`notifications.channels.${channel}`)).catch(tolerate);
};

const wake = () => {
  store.set(deviceTimezoneAtom, deviceTimezone());
  restoration.run();
  revocations.run();
  readNotificationPermission();
};

const followForeground = (inForeground) => {
  store.set(inForegroundAtom, inForeground);
  if (!inForeground) return saveCache();
  wake();
  resume();
};

// The phone's word only raises the banner sooner: requests are tried all the same.
const followNetwork = (connected) => {
  if (!connected || store.get(accessAtom) !== 'open') store.set(offlineAtom, !connected);
  revocations.run();
  reconnect();
};

/** A push about a row that the app does not hold means that it is behind. */
const followPush = ({ id }) => {
  const { alerts, messages } = store.get(accountAtom);
  if (![...alerts.rows, ...messages.rows].some((row) => row.id === id)) catchUp();
};

/** Starts everything that is not a screen. Returns a function that stops it. */
export const startApp = () => {
  // Throws for a build with no usable address, which would otherwise just look offline.
  serverUrl();
  store.set(inForegroundAtom, isInForeground());
  applyLanguage();
  wake();
  const stops = [
    store.sub(languageAtom, applyLanguage),
    onForegroundChange(followForeground),
    onNetworkChange(followNetwork),
    pushChannel.onReceive(followPush),
    pushChannel.onTap(receiveTap),
    restoration.stop,
    revocations.stop,
    () => store.set(accessAtom, 'starting'),
    closeSession,
  ];
  return () => stops.forEach((stop) => stop());
};

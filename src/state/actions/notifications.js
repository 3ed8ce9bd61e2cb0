import { markAlertRead } from './alerts.js';
import { pushChannel } from '../../platform/pushChannel';
import { navigationTargetAtom, notificationPermissionAtom, tappedAtom } from '../atoms/device.js';
import { permissionDueAtom } from '../atoms/session.js';
import { store } from '../store.js';
import { tolerate } from '../tasks.js';

const keepPermission = (permission) => store.set(notificationPermissionAtom, permission);

export const readNotificationPermission = () =>
  pushChannel.getPermission().then(keepPermission, tolerate);

export const skipNotificationPermission = () => store.set(permissionDueAtom, false);

export const requestNotificationPermission = async () => {
  await pushChannel.requestPermission().then(keepPermission, tolerate);
  skipNotificationPermission();
};

const tappedIds = new Set();

/** The system can report one tap twice: as what launched the app, and as an event. */
export const receiveTap = (data) => {
  if (tappedIds.has(data.id)) return;
  tappedIds.add(data.id);
  store.set(tappedAtom, data);
};

/** Where a tapped notification leads, given out once. */
export const takeNavigationTarget = () => {
  const target = store.get(navigationTargetAtom);
  if (!target) return null;
  if (target.kind !== 'dispatch') markAlertRead(store.get(tappedAtom).id);
  store.set(tappedAtom, null);
  return target;
};

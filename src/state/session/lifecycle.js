import { keepDeviceRegistered } from './deviceToken.js';
import { keepLanguageTold } from './language.js';
import { guardedSession, plainSession } from './secrets.js';
import { deleteSharedFile } from '../../platform/files';
import { EXPORT_FILE } from '../actions/settings.js';
import { accountAtom, changingSettingsAtom, loadsAtom } from '../atoms/account.js';
import { heardAtAtom, liveAtom, loadStatusAtom, offlineAtom } from '../atoms/connection.js';
import {
  accessAtom,
  newNoticeDueAtom,
  permissionDueAtom,
  signedOutReasonAtom,
} from '../atoms/session.js';
import { eraseCache, keepCacheSaved, readCache, restoreCache } from '../cache/cache.js';
import { savedSignIn } from '../cache/device.js';
import { keepUnsentSaved, readUnsent } from '../cache/unsent.js';
import { closeApi, openApi } from '../network/api.js';
import { startOutbox } from '../outbox/outbox.js';
import { patch, store } from '../store.js';
import { startAnnouncer, withdrawNotifications } from '../sync/announcer.js';
import { startConnection } from '../sync/connection.js';
import { tolerate } from '../tasks.js';

const SESSION_ATOMS = [
  accountAtom,
  changingSettingsAtom,
  loadsAtom,
  heardAtAtom,
  liveAtom,
  loadStatusAtom,
  offlineAtom,
  newNoticeDueAtom,
  permissionDueAtom,
];

let stops = [];

/** Stops all work and forgets what is in memory. The phone's storage is left as it is. */
export const closeSession = () => {
  closeApi();
  stops.splice(0).forEach((stop) => stop());
  SESSION_ATOMS.forEach((anAtom) => store.set(anAtom, anAtom.init));
};

/**
 * Returns to phone sign-in and erases the session and the cache. The outbox stays, and is sent if
 * the same parent signs in again.
 */
export const endSession = async (reason) => {
  store.set(signedOutReasonAtom, reason);
  store.set(accessAtom, 'signedOut');
  closeSession();
  await Promise.all([
    savedSignIn.save(null),
    eraseCache(),
    plainSession.erase(),
    guardedSession.erase(),
    withdrawNotifications(() => true),
    deleteSharedFile(EXPORT_FILE).catch(tolerate),
  ]);
};

/** Shows what the phone has stored, with no wait for the network, and then goes online. */
export const openSession = async (tokens, parent) => {
  const { parentId } = tokens;
  const [cache, unsent] = await Promise.all([readCache(parentId), readUnsent(parentId)]);
  closeSession();
  if (cache) restoreCache(cache);
  if (parent) patch(accountAtom, { parent });
  openApi(tokens, () => endSession('expired'));
  stops = [
    keepUnsentSaved(parentId, unsent),
    keepCacheSaved(),
    startAnnouncer(),
    startOutbox(),
    keepLanguageTold(),
    startConnection(),
    keepDeviceRegistered(),
  ].flat();
  store.set(signedOutReasonAtom, null);
  store.set(accessAtom, 'open');
};

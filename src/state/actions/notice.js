import { signOutBecause } from './signOut.js';
import { applyWrite } from '../applier/applier.js';
import { notificationPermissionAtom } from '../atoms/device.js';
import {
  languageAtom,
  neverAcceptedAtom,
  newNoticeDueAtom,
  permissionDueAtom,
} from '../atoms/session.js';
import { saveCache } from '../cache/cache.js';
import { request } from '../network/api.js';
import { store } from '../store.js';
import { loadProfile } from '../sync/reload.js';

/** Never queued: the record has to say when the parent really accepted. Rejects when offline. */
export const acceptNotice = async () => {
  const [, { noticeVersion }] = await loadProfile();
  const body = { version: noticeVersion, adult: true, language: store.get(languageAtom) };
  const unasked = store.get(notificationPermissionAtom) === 'undetermined';
  if (unasked && store.get(neverAcceptedAtom)) store.set(permissionDueAtom, true);
  await applyWrite(
    () => request('POST', '/me/notice', { body }),
    (account, parent) => ({ ...account, parent })
  );
  store.set(newNoticeDueAtom, false);
  await saveCache();
};

export const declineNotice = () => signOutBecause('declined');

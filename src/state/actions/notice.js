import { signOutBecause } from './signOut.js';
import { NOTICE_VERSION } from '../../../rules/notice.js';
import { applyWrite } from '../applier/applier.js';
import { withParentFields } from '../applier/changes.js';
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

/**
 * Never queued: the record has to say when the parent really accepted. Rejects with `network`, or
 * with `invalid` when the server's notice is not the one that this app shows.
 */
export const acceptNotice = async () => {
  const body = { version: NOTICE_VERSION, adult: true, language: store.get(languageAtom) };
  const unasked = store.get(notificationPermissionAtom) === 'undetermined';
  if (unasked && store.get(neverAcceptedAtom)) store.set(permissionDueAtom, true);
  await applyWrite(
    () => request('POST', '/me/notice', { body }),
    withParentFields('acceptedAt', 'noticeVersion')
  );
  store.set(newNoticeDueAtom, false);
  await saveCache();
};

export const declineNotice = () => signOutBecause('declined');

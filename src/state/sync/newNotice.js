import { atom } from 'jotai';

import { loadProfile } from './reload.js';
import { NOTICE_VERSION } from '../../../rules/notice.js';
import { pinnedRidesAtom } from '../atoms/alerts.js';
import { hasDataAtom } from '../atoms/connection.js';
import { activeRidesAtom } from '../atoms/rides.js';
import { newNoticeDueAtom, parentAtom, providerAtom } from '../atoms/session.js';
import { store } from '../store.js';
import { tolerate } from '../tasks.js';

const mayAskAtom = atom(
  (get) =>
    get(hasDataAtom) &&
    get(providerAtom).noticeVersion === NOTICE_VERSION &&
    get(parentAtom).noticeVersion < NOTICE_VERSION &&
    get(activeRidesAtom).length + get(pinnedRidesAtom).length === 0
);

/** For an opening of the app. Offline it asks nothing, since nothing could be accepted. */
export const askAboutNewNotice = () =>
  loadProfile().then(() => store.set(newNoticeDueAtom, store.get(mayAskAtom)), tolerate);

/** The question steps aside when a ride starts, and comes back at a later opening. */
export const keepNoticeOutOfTheWay = () =>
  store.sub(mayAskAtom, () => {
    if (!store.get(mayAskAtom)) store.set(newNoticeDueAtom, false);
  });

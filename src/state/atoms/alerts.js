import { atom } from 'jotai';

import { accountField, pagingAtom, settingsAtom } from './account.js';
import { outboxItemsAtom } from './queued.js';
import { isPinned, ridesWhere } from './rides.js';
import { countUnread, markRead } from '../applier/lists.js';

const storedAtom = accountField('alerts');
const readMarksAtom = outboxItemsAtom('alertRead', 'alertsRead');
const inboxAtom = atom((get) => get(readMarksAtom).reduce(markRead, get(storedAtom)));

export const alertsAtom = atom((get) => get(inboxAtom).rows);

export const unreadAlertCountAtom = atom((get) => countUnread(get(inboxAtom)));

export const olderAlertsAtom = pagingAtom('alerts');

export const pinnedRidesAtom = ridesWhere(isPinned);

export const preferencesAtom = settingsAtom('preferences');

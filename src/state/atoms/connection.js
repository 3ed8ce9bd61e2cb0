import { atom } from 'jotai';

import { accountAtom } from './account.js';

/** Set by what really happens to requests, since the phone's own opinion is often wrong. */
export const offlineAtom = atom(false);

/** Whether the socket is up, so that silence means that nothing has happened. */
export const liveAtom = atom(false);

export const heardAtAtom = atom(null);

export const lastHeardAtom = atom((get) => (get(liveAtom) ? null : get(heardAtAtom)));

export const clockOffsetAtom = atom(0);

export const loadStatusAtom = atom('loading');

export const hasDataAtom = atom((get) => get(accountAtom).children !== null);

import { atom } from 'jotai';

import { accountField, settingsAtom } from './account.js';
import { deviceLanguage, deviceTimezone } from '../../platform/locale';

/** `starting`, `signedOut`, `locked` or `open`. */
export const accessAtom = atom('starting');

export const signedOutReasonAtom = atom(null);

export const codeRequestAtom = atom(null);

export const parentAtom = settingsAtom('parent');

export const providerAtom = accountField('provider');

export const chosenLanguageAtom = atom(null);

export const languageAtom = atom((get) => get(chosenLanguageAtom) ?? deviceLanguage());

/** Read again on each return to the foreground: the phone may have travelled. */
export const deviceTimezoneAtom = atom(deviceTimezone());

export const timezoneAtom = atom((get) => get(providerAtom)?.timezone ?? get(deviceTimezoneAtom));

export const readerAtom = atom((get) => ({
  language: get(languageAtom),
  timezone: get(timezoneAtom),
}));

export const neverAcceptedAtom = atom((get) => get(parentAtom)?.noticeVersion === null);

export const newNoticeDueAtom = atom(false);

export const permissionDueAtom = atom(false);

export const phaseAtom = atom((get) => {
  const access = get(accessAtom);
  if (access !== 'open') return access;
  if (get(neverAcceptedAtom) || get(newNoticeDueAtom)) return 'needsNotice';
  return get(permissionDueAtom) ? 'needsPermission' : 'ready';
});

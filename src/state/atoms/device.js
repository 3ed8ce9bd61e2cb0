import { atom } from 'jotai';

import { parentAtom, phaseAtom } from './session.js';

const UNLOCK_PROMPTS = 3;

export const NEW_SIGN_IN = { biometrics: false, failedPrompts: 0, toldLanguage: '' };

/** What is known of the stored session without opening the keychain. Null when there is none. */
export const signInAtom = atom(null);

export const biometricsEnabledAtom = atom((get) => get(signInAtom)?.biometrics ?? false);

export const unlockTriesLeftAtom = atom(
  (get) => UNLOCK_PROMPTS - (get(signInAtom)?.failedPrompts ?? 0)
);

export const inForegroundAtom = atom(true);

export const notificationPermissionAtom = atom('undetermined');

/** A tapped notification's data, waiting until its parent is past the lock and the notice. */
export const tappedAtom = atom(null);

export const navigationTargetAtom = atom((get) => {
  const tapped = get(tappedAtom);
  if (!tapped || get(phaseAtom) !== 'ready') return null;
  return tapped.parentId === get(parentAtom)?.id ? tapped.target : null;
});

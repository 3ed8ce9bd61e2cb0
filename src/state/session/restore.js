import { endSession, openSession } from './lifecycle.js';
import { plainSession } from './secrets.js';
import { isInForeground } from '../../platform/appState';
import { signInAtom } from '../atoms/device.js';
import { accessAtom } from '../atoms/session.js';
import { restoreDevice } from '../cache/device.js';
import { store } from '../store.js';
import { createTask } from '../tasks.js';

/** A keychain that keeps failing with the app on screen is broken, not locked. */
const MAX_FAILURES_ON_SCREEN = 5;

let failuresOnScreen = 0;

const readSession = () =>
  plainSession.read().catch((error) => {
    if (isInForeground() && ++failuresOnScreen >= MAX_FAILURES_ON_SCREEN) return null;
    throw error;
  });

/** Finds out who is signed in. While the phone is locked the keychain throws, and this waits. */
export const restoration = createTask(async () => {
  if (store.get(accessAtom) !== 'starting') return;
  await restoreDevice();
  const signIn = store.get(signInAtom);
  // The iOS keychain outlives an uninstall, so a token with no record of a sign-in is wiped.
  if (!signIn) return endSession(null);
  if (signIn.biometrics) {
    await plainSession.erase();
    return store.set(accessAtom, 'locked');
  }
  const session = await readSession();
  return session ? openSession(session) : endSession('expired');
});

import {
  checkBiometrics,
  confirmBeforeGuarding,
  explainPromptError,
} from '../../platform/biometrics';
import { signInAtom, unlockTriesLeftAtom } from '../atoms/device.js';
import { accessAtom } from '../atoms/session.js';
import { updateSignIn } from '../cache/device.js';
import { currentSession } from '../network/api.js';
import { endSession, openSession } from '../session/lifecycle.js';
import { revoke } from '../session/revocations.js';
import { guardedSession, plainSession, unlockPrompt } from '../session/secrets.js';
import { store } from '../store.js';

export const biometricSupport = checkBiometrics;

/** Moves the session between its plain and its guarded place; the old copy goes last. */
export const setBiometricsEnabled = async (biometrics) => {
  const support = biometrics ? await checkBiometrics() : 'available';
  if (support !== 'available') return support;
  const [from, to] = biometrics ? [plainSession, guardedSession] : [guardedSession, plainSession];
  try {
    if (biometrics && !(await confirmBeforeGuarding(unlockPrompt()))) return 'failed';
    await to.write(currentSession());
  } catch {
    return 'failed';
  }
  if (!currentSession() || !(await updateSignIn({ biometrics, failedPrompts: 0 }))) return 'failed';
  await from.erase();
  return 'done';
};

/** The refresh token is out of reach, so the server is told with one that can only sign out. */
const abandonSession = async (reason) => {
  const token = store.get(signInAtom)?.signOutToken;
  await Promise.all([endSession(reason), token && revoke(token)]);
};

const fallBackToSms = async () => {
  await abandonSession('biometrics');
  return 'signedOut';
};

const countFailure = async (cause) => {
  if (cause === 'interrupted') return cause;
  if (cause === 'unusable' || store.get(unlockTriesLeftAtom) <= 1) return fallBackToSms();
  await updateSignIn({ failedPrompts: store.get(signInAtom).failedPrompts + 1 });
  return 'failed';
};

const prompt = async () => {
  const { session, error } = await guardedSession.read().then(
    (found) => ({ session: found }),
    (thrown) => ({ error: thrown })
  );
  if (store.get(accessAtom) !== 'locked') return 'interrupted';
  if (error) return countFailure(explainPromptError(error));
  // The system drops a guarded value when a face or finger is added or removed.
  if (!session) return fallBackToSms();
  await updateSignIn({ failedPrompts: 0 });
  await openSession(session);
  return 'unlocked';
};

let prompting = null;

/** @returns {Promise<'unlocked' | 'failed' | 'interrupted' | 'signedOut'>} */
export const unlock = () => (prompting ??= prompt().finally(() => (prompting = null)));

export const signInBySms = () => abandonSession(null);

import { eraseUnsent } from '../cache/unsent.js';
import { currentSession } from '../network/api.js';
import { endSession } from '../session/lifecycle.js';
import { revoke } from '../session/revocations.js';

/** Clears the phone at once, unsent writes included. The server is told when it can be. */
export const signOutBecause = async (reason) => {
  const session = currentSession();
  await Promise.all([endSession(reason), eraseUnsent(), session && revoke(session.refreshToken)]);
};

export const signOut = () => signOutBecause(null);

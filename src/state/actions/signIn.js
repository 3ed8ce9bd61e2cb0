import { SECOND } from '../../../rules/durations.js';
import { CODE_RESEND_SECONDS } from '../../../rules/limits.js';
import { NEW_SIGN_IN } from '../atoms/device.js';
import { codeRequestAtom } from '../atoms/session.js';
import { saveCache } from '../cache/cache.js';
import { savedCodeRequest, savedSignIn } from '../cache/device.js';
import { serverNow } from '../clock.js';
import { send } from '../network/http.js';
import { openSession } from '../session/lifecycle.js';
import { plainSession } from '../session/secrets.js';
import { store } from '../store.js';
import { tolerate } from '../tasks.js';

const inSeconds = (seconds) => serverNow() + seconds * SECOND;

/** Rejects with `not_registered`, `rate_limited`, `sms_unavailable`, `invalid` or `network`. */
export const requestCode = async (phone) => {
  try {
    await send('POST', '/auth/code', { body: { phone } });
  } catch (error) {
    const earlier = store.get(codeRequestAtom);
    const justSent = earlier?.phone === phone && serverNow() < earlier.resendAt;
    // The code that was just sent is still good, so the parent goes on to enter it.
    if (error.code === 'rate_limited' && justSent) return;
    throw error;
  }
  savedCodeRequest.save({ phone, resendAt: inSeconds(CODE_RESEND_SECONDS), lockedUntil: null });
};

/** Rejects with `wrong_code`, `locked`, `rate_limited` or `network`. */
export const verifyCode = async (code) => {
  const codeRequest = store.get(codeRequestAtom);
  const body = { phone: codeRequest.phone, code };
  const { parent, signOutToken, ...tokens } = await send('POST', '/auth/verify', { body }).catch(
    (error) => {
      if (error.code === 'locked') {
        const lockedUntil = inSeconds(error.retryAfter);
        savedCodeRequest.save({ ...codeRequest, resendAt: lockedUntil, lockedUntil });
      }
      throw error;
    }
  );
  const session = { ...tokens, parentId: parent.id };
  // The code is spent, so a keychain that fails costs the next launch and not this one.
  await plainSession.write(session).catch(tolerate);
  await savedSignIn.save({ ...NEW_SIGN_IN, signOutToken });
  await openSession(session, parent);
  await Promise.all([saveCache(), savedCodeRequest.save(null)]);
};

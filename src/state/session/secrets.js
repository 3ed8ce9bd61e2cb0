// The session in the keychain, `{parentId, refreshToken}`: plain, or guarded by biometrics.
import { i18n } from '../../../rules/i18n.js';
import { deleteSecret, readSecret, writeSecret } from '../../platform/keychain';
import { tolerate } from '../tasks.js';

export const unlockPrompt = () => i18n.t('notifications.unlockPrompt');

const secret = (key, prompt) => ({
  read: () => readSecret(key, prompt?.()),
  write: ({ parentId, refreshToken }) => writeSecret(key, { parentId, refreshToken }, prompt?.()),
  erase: () => deleteSecret(key).catch(tolerate),
});

export const plainSession = secret('session');

export const guardedSession = secret('guardedSession', unlockPrompt);

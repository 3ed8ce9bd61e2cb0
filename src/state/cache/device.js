import { nullable, storedValue } from './storage.js';
import { LANGUAGES } from '../../../rules/i18n.js';
import { NEW_SIGN_IN, signInAtom } from '../atoms/device.js';
import { chosenLanguageAtom, codeRequestAtom } from '../atoms/session.js';
import { store } from '../store.js';

const deviceValue = (anAtom, key, shape, ifDamaged) => {
  const stored = storedValue(key, shape);
  return {
    restore: async () => store.set(anAtom, await stored.read(ifDamaged)),
    save: (value) => {
      store.set(anAtom, value);
      return stored.write(value);
    },
  };
};

export const savedLanguage = deviceValue(chosenLanguageAtom, 'language', (code) =>
  LANGUAGES.includes(code)
);

/** Saved, since the system may close the app while the parent is reading the text message. */
export const savedCodeRequest = deviceValue(codeRequestAtom, 'codeRequest', {
  phone: 'string',
  resendAt: 'number',
  lockedUntil: nullable('number'),
});

export const savedSignIn = deviceValue(
  signInAtom,
  'signIn',
  { biometrics: 'boolean', failedPrompts: 'number', toldLanguage: 'string' },
  NEW_SIGN_IN
);

export const updateSignIn = (fields) => savedSignIn.save({ ...store.get(signInAtom), ...fields });

export const restoreDevice = () =>
  Promise.all([savedLanguage, savedCodeRequest, savedSignIn].map(({ restore }) => restore()));

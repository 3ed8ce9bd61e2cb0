import { signInAtom } from '../atoms/device.js';
import { languageAtom } from '../atoms/session.js';
import { updateSignIn } from '../cache/device.js';
import { enqueue } from '../outbox/outbox.js';
import { store } from '../store.js';

const tellLanguage = () => {
  const language = store.get(languageAtom);
  if (store.get(signInAtom).toldLanguage === language) return;
  enqueue({ type: 'language', language }, ({ type }) => type === 'language');
  updateSignIn({ toldLanguage: language });
};

/** Each phone keeps its own language. The server writes texts in the one it was told last. */
export const keepLanguageTold = () => {
  tellLanguage();
  return store.sub(languageAtom, tellLanguage);
};

import { createInstance } from 'i18next';

import en from './locales/en/index.js';
import es from './locales/es/index.js';
import { memoize } from './memoize.js';

export const LANGUAGES = ['en', 'es'];

export const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: LANGUAGES,
  initAsync: false,
  // Output is plain text everywhere; nothing renders it as HTML.
  interpolation: { escapeValue: false },
});

const translators = Object.fromEntries(LANGUAGES.map((code) => [code, i18n.getFixedT(code)]));

/** The `t` function of one language, whatever language the app is showing. */
export const translator = (language) => translators[language];

/**
 * As `translator`, for keys that have no plural, context or format. It takes a fraction of the time,
 * which counts where thousands of alerts are worded at once.
 */
export const plainTranslator = memoize((language) => {
  const templateOf = memoize((key) => i18n.getResource(language, 'translation', key) ?? key);
  return (key, values) => templateOf(key).replace(/{{(\w+)}}/g, (_, name) => values[name] ?? '');
});

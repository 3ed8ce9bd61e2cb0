import { getCalendars, getLocales } from 'expo-localization';

import { LANGUAGES } from '../../rules/i18n.js';

export const deviceRegion = () => getLocales()[0].regionCode;

export const deviceTimezone = () => getCalendars()[0].timeZone ?? 'UTC';

/** The first of the phone's languages that the app speaks. */
export const deviceLanguage = () =>
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => LANGUAGES.includes(code)) ?? 'en';

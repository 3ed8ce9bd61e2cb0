import polyline from '@mapbox/polyline';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { textLength } from '../../../rules/limits.js';
import { isOnEarth } from '../../../rules/places.js';
import { FORMATS } from '../../http/schemas.js';

// Some countries' numbering plans allow lengths that the server does not.
const [E164] = FORMATS.phone;
const SHOWN_MAX_LENGTH = 60;
const SCIENTIFIC = /^[+-]?\d[.,]?\d*e\+\d+$|^[+-]?\d[.,]\d+e\d+$/i;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
// What another encoding leaves of accents: "JosÃ©", "Jos?".
const GARBLED = /[ÂÃÄÅÐÑ][\u00a0-\u00bf‘‰“š]|â€|[\p{L}?]\?|\?\p{L}/u;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?]|#+)$/;
const RETYPE = 'Format the column as Text, type it again and save.';

export class CellError extends Error {}

/** Refuses a cell: the message is the cell's text, then `cause`. */
export const refuse = (text, cause) => {
  const shown = text.length > SHOWN_MAX_LENGTH ? `${text.slice(0, SHOWN_MAX_LENGTH)}…` : text;
  throw new CellError(`"${shown}" ${cause}`);
};

/** A cell's text without what a spreadsheet hides: stray spaces and quotes, `="00417"` and `'00417`. */
export const tidy = (raw) =>
  raw
    .normalize('NFC')
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(/[\p{Bidi_Control}\u200b\ufeff]/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$|^'(?=[\d+-])/, '$1')
    .trim();

export const readText = (maxLength) => (text) => {
  if (textLength(text) > maxLength) refuse(text, `is longer than ${maxLength} characters.`);
  if (/\p{Cc}/u.test(text)) refuse(text, 'holds a control character. Type it again.');
  if (FORMULA_ERROR.test(text)) refuse(text, "is a spreadsheet formula's error.");
  if (GARBLED.test(text)) {
    refuse(text, 'has garbled letters. Type it again, and save the file as "CSV UTF-8".');
  }
  return text;
};

const withoutZeroDecimals = (text) => text.replace(/^(\d+)[.,]00?$/, '$1');

const refuseScientific = (text) => {
  if (SCIENTIFIC.test(text)) {
    refuse(
      text,
      `is in scientific notation: Excel took it for a number and lost digits. ${RETYPE}`
    );
  }
};

export const readId = (maxLength) => (text) => {
  refuseScientific(text);
  return readText(maxLength)(withoutZeroDecimals(text));
};

export const readPhone = (country) => (text) => {
  refuseScientific(text);
  const phone = parsePhoneNumberFromString(withoutZeroDecimals(text), {
    defaultCountry: country,
    extract: false,
  });
  if (!phone?.isPossible() || !E164.test(phone.number)) {
    refuse(
      text,
      `is not one whole phone number of ${country}. For another country, start it with + or use --country.`
    );
  }
  if (phone.ext) refuse(text, 'has an extension, which no text message can reach.');
  if (/0{5}$/.test(phone.number) && !phone.isValid()) {
    refuse(text, `looks like a phone number that Excel rounded. ${RETYPE}`);
  }
  return phone.number;
};

/** For a person who may be absent: "N/A" is nobody's name. */
export const orNobody = (read) => (text) => (/^(-+|n\/a|none)$/i.test(text) ? null : read(text));

export const readChoice = (choices) => (text) =>
  choices.find((choice) => choice === text.toLowerCase().replace(/[ _-]/g, '')) ??
  refuse(text, `is not one of: ${choices.join(', ')}.`);

export const readSequence = (text) => {
  const digits = withoutZeroDecimals(text);
  return /^\d{1,6}$/.test(digits) ? Number(digits) : refuse(text, 'is not a whole number.');
};

/** Decimal degrees, with a point or a comma. */
export const readDegrees = (text) => {
  const number = text.replace('−', '-').replace(',', '.').replace(/ ?°$/, '');
  const degrees = /^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i.test(number) ? Number(number) : NaN;
  return Math.abs(degrees) <= 180
    ? degrees
    : refuse(text, 'is not decimal degrees between -180 and 180, such as -122.4306.');
};

export const readPolyline = (maxLength) => (text) => {
  if (text.length > maxLength) refuse(text, `is longer than ${maxLength} characters.`);
  const points = /^[?-~]+$/.test(text) ? polyline.decode(text) : [];
  return points.length >= 2 && points.every(isOnEarth) && polyline.encode(points) === text
    ? text
    : refuse(text, 'is not a whole encoded polyline of precision 5. Correct it or leave it empty.');
};

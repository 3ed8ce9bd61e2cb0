import { LANGUAGES } from '../../rules/i18n.js';
import { BATCH_MAX_ITEMS, NAME_MAX_LENGTH, PROVIDER_ID_MAX_LENGTH } from '../../rules/limits.js';

export const isTimezone = (name) => {
  try {
    return /^[a-z]/i.test(name) && Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
};

const isStorable = (value) => value.isWellFormed() && !value.includes('\0');
const INSTANT = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/;
const isDay = (value) =>
  /^(19|20|21)\d\d-\d\d-\d\d$/.test(value) && new Date(value).toJSON()?.startsWith(value) === true;

/** Each string format's test, and what to tell a caller who fails it. */
export const FORMATS = {
  text: [isStorable, 'must be well-formed Unicode without NUL'],
  words: [(value) => isStorable(value) && value.trim() !== '', 'must be text, and not blank'],
  phone: [/^\+[1-9]\d{6,14}$/, 'must be in E.164 form, such as +12025550143'],
  digits: [/^\d+$/, 'must hold only digits'],
  day: [isDay, 'must be a real date as YYYY-MM-DD'],
  'time-of-day': [/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time as HH:MM'],
  instant: [
    (value) => isDay(INSTANT.exec(value)?.[1] ?? '') && !Number.isNaN(Date.parse(value)),
    'must be an ISO 8601 instant with an offset, such as 2027-03-12T07:42:00-08:00',
  ],
  timezone: [isTimezone, 'must be an IANA time zone, such as America/Chicago'],
  'web-address': [
    (value) => isStorable(value) && /^https?:\/\//i.test(value) && URL.canParse(value),
    'must be an http or https URL',
  ],
};

export const string = { type: 'string' };
export const boolean = { type: 'boolean' };
export const anyObject = { type: 'object', additionalProperties: true };

export const formatted = (format, maxLength = 64) => ({ type: 'string', format, maxLength });
export const text = (maxLength) => formatted('text', maxLength);
export const words = (maxLength) => formatted('words', maxLength);
export const oneOf = (values) => ({ type: 'string', enum: values });
export const integer = (minimum, maximum) => ({ type: 'integer', minimum, maximum });
export const number = (minimum, maximum) => ({ type: 'number', minimum, maximum });
export const list = (items, maxItems) => ({ type: 'array', items, maxItems });
export const batch = (items) => list(items, BATCH_MAX_ITEMS);
/** Documents its items without refusing the batch for one of them: see `itemChecker`. */
export const batchOfEach = (item) => batch({ anyOf: [item, { description: 'Rejected alone.' }] });
export const orNull = (schema) => ({ ...schema, nullable: true });

/** An object with these required fields and these optional ones. */
export const object = (required, optional = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
});

/** Where a misspelt field would otherwise be dropped without a word. */
export const onlyThese = (optional) => ({ ...object({}, optional), additionalProperties: false });

export const id = words(PROVIDER_ID_MAX_LENGTH);
export const name = words(NAME_MAX_LENGTH);
export const phone = formatted('phone');
export const date = formatted('day');
export const time = formatted('time-of-day');
export const instant = formatted('instant');
export const language = oneOf(LANGUAGES);
export const count = integer(0, Number.MAX_SAFE_INTEGER);
export const latitude = number(-90, 90);
export const longitude = number(-180, 180);
export const direction = oneOf(['pickup', 'dropoff']);
export const pageQuery = object({}, { before: id, limit: { ...integer(1, 200), default: 50 } });

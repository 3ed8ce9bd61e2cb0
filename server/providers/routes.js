import { replaceKey } from './keys.js';
import { changeSettings, settingsForParent, settingsOf } from './settings.js';
import {
  boolean,
  count,
  formatted,
  integer,
  list,
  name,
  object,
  oneOf,
  onlyThese,
  orNull,
  phone,
  string,
  time,
} from '../http/schemas.js';

const days = { ...list(oneOf(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']), 7), minItems: 1 };

const shownToParents = {
  name,
  timezone: formatted('timezone'),
  messagingEnabled: boolean,
  callingEnabled: boolean,
  dispatchPhone: orNull(phone),
  cutoffMinutes: integer(0, 7 * 24 * 60),
  emergencyNumber: orNull(formatted('digits', 15)),
  officeHours: orNull(list(object({ days, from: time, to: time }), 28)),
  textAlertsEnabled: boolean,
};
const settings = { ...shownToParents, tripsFromTracker: boolean };

const keyRoute = (url, field, summary) => ({
  route: `POST ${url}`,
  access: 'provider',
  summary,
  reply: object({ [field]: string }),
  handle: async ({ db }, { caller }) => ({
    [field]: await replaceKey(db, caller.id, `${field}Hash`),
  }),
});

export const providerRoutes = [
  {
    route: 'GET /me/provider',
    access: 'parentBeforeNotice',
    summary: "The settings of the parent's provider",
    reply: object({ ...shownToParents, noticeVersion: count }),
    handle: (context, { caller }) => settingsForParent(context, caller),
  },
  {
    route: 'GET /provider/settings',
    access: 'provider',
    summary: "The provider's settings",
    reply: object(settings),
    handle: (context, { caller }) => settingsOf(caller),
  },
  {
    route: 'PATCH /provider/settings',
    access: 'provider',
    summary: 'Change some settings',
    body: onlyThese(settings),
    reply: object(settings),
    handle: (context, { caller, body }) => changeSettings(context, caller, body),
  },
  keyRoute('/provider/key', 'apiKey', 'Replace the API key'),
  keyRoute(
    '/provider/tracker-key',
    'trackerKey',
    'Make or replace the key that only posts positions'
  ),
];

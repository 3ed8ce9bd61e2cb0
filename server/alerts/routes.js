import { alertSchema } from './alertView.js';
import { countUnread, listAlerts, sendTestAlert } from './inbox.js';
import { changePreferences, listPreferences } from './preferences.js';
import { markAlertsRead } from './readMarks.js';
import { PREFERENCE_TYPES } from '../../rules/eventTypes.js';
import { boolean, count, id, list, object, oneOf, orNull, pageQuery } from '../http/schemas.js';

const preferences = list(object({ type: oneOf(PREFERENCE_TYPES), enabled: boolean }), 100);

export const alertRoutes = [
  {
    route: 'GET /me/alerts',
    access: 'parent',
    summary: 'The inbox, newest first',
    query: pageQuery,
    reply: list(alertSchema),
    handle: (context, { caller, query }) => listAlerts(context, caller, query),
  },
  {
    route: 'POST /alerts/:id/read',
    access: 'parent',
    summary: 'Mark one alert read',
    handle: (context, { caller, params }) => markAlertsRead(context, caller, { id: params.id }),
  },
  {
    route: 'POST /me/alerts/read',
    access: 'parent',
    summary: "Mark an alert and all older ones read; only one child's, where childId is given",
    body: object({ through: id }, { childId: orNull(id) }),
    handle: (context, { caller, body }) =>
      markAlertsRead(context, caller, { id: body.through, andOlder: true, childId: body.childId }),
  },
  {
    route: 'POST /me/alerts/test',
    access: 'parent',
    summary: 'Send the parent a test alert, the way that real ones go',
    replies: { 201: alertSchema },
    handle: (context, { caller }) => sendTestAlert(context, caller),
  },
  {
    route: 'GET /me/unread',
    access: 'parent',
    summary: 'How many alerts and replies are unread',
    reply: object({ alerts: count, messages: count }),
    handle: (context, { caller }) => countUnread(context, caller),
  },
  {
    route: 'GET /me/alert-preferences',
    access: 'parent',
    summary: 'Which alert types are on',
    reply: preferences,
    handle: (context, { caller }) => listPreferences(context, caller),
  },
  {
    route: 'PUT /me/alert-preferences',
    access: 'parent',
    summary: 'Switch some alert types on or off',
    body: preferences,
    reply: preferences,
    handle: (context, { caller, body }) => changePreferences(context, caller, body),
  },
];

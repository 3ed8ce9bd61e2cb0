import { removePerson, removeTrip, saveRoster } from './changeRoster.js';
import { checkRoster } from './checkRoster.js';
import { clearCodeLock, endParentSessions } from './parentSignIn.js';
import { readRoster } from './readRoster.js';
import {
  rosterChangeSchema,
  rosterCheckReplySchema,
  rosterCheckSchema,
  rosterCountsSchema,
  rosterSchema,
} from './schemas.js';
import { date, object, oneOf } from '../http/schemas.js';

const removal = (path, summary, remove) => ({
  route: `DELETE /provider/${path}`,
  access: 'provider',
  summary,
  handle: (context, { caller, params }) => remove(context, caller, params.id),
});

const person = (table) => (context, provider, id) => removePerson(context, provider, table, id);

export const rosterRoutes = [
  {
    route: 'POST /provider/roster',
    access: 'provider',
    summary: 'Add or change people, routes and trips, all or nothing',
    bodyLimit: 10 * 2 ** 20,
    body: rosterChangeSchema,
    reply: rosterCountsSchema,
    handle: (context, { caller, body }) => saveRoster(context, caller, body),
  },
  {
    route: 'POST /provider/roster/check',
    access: 'provider',
    summary: 'Ask what stands in the way of a roster change, without making it',
    body: rosterCheckSchema,
    reply: rosterCheckReplySchema,
    handle: (context, { caller, body }) => checkRoster(context, caller, body),
  },
  {
    route: 'GET /provider/roster',
    access: 'provider',
    summary: 'People and routes, with the trips of some dates',
    query: object({}, { from: date, to: date, only: oneOf(['trips', 'running']) }),
    reply: rosterSchema,
    handle: (context, { caller, query }) => readRoster(context, caller, query),
  },
  removal('trips/:id', 'Remove a trip that has not started, and tell its parents', removeTrip),
  removal('parents/:id', 'Remove a parent and what was stored about them', person('parents')),
  removal('children/:id', 'Remove a child and what was stored about them', person('children')),
  removal('parents/:id/sessions', 'Sign a parent out everywhere', endParentSessions),
  removal('parents/:id/lock', "Clear a parent's code lock and daily count", clearCodeLock),
];

import { acceptEvents } from './acceptEvents.js';
import { PROVIDER_EVENT_TYPES } from '../../rules/eventTypes.js';
import {
  batchOfEach,
  date,
  id,
  instant,
  integer,
  list,
  object,
  oneOf,
  orNull,
  string,
  text,
} from '../http/schemas.js';
import { itemChecker } from '../http/validation.js';

const event = object(
  { id, type: oneOf(PROVIDER_EVENT_TYPES), at: instant },
  {
    tripId: orNull(id),
    routeId: orNull(id),
    date: orNull(date),
    childId: orNull(id),
    stopId: orNull(id),
    delayMinutes: orNull(integer(-24 * 60, 24 * 60)),
    message: orNull(text(1000)),
    voids: orNull(id),
  }
);

const result = object(
  { id: orNull(string), status: oneOf(['accepted', 'duplicate', 'rejected']) },
  { reason: oneOf(['invalid', 'unknown_trip', 'unknown_child', 'not_on_trip']), message: string }
);

export const eventRoutes = [
  {
    route: 'POST /provider/events',
    access: 'provider',
    summary: 'Report scans, route starts and ends, delays, changes and corrections',
    body: object({ events: batchOfEach(event) }),
    reply: object({ results: list(result) }),
    handle: async (context, request) => ({
      results: await acceptEvents(
        context,
        request.caller,
        request.body.events,
        itemChecker(request, event, 'event')
      ),
    }),
  },
];

import { decide, listDecisions, undoDecision } from './decisions.js';
import { listRideEvents, listRides, readRide } from './readRides.js';
import { choice, decisionSchema, eventSchema, rideSchema } from './schemas.js';
import { REASON_MAX_LENGTH } from '../../rules/limits.js';
import {
  date,
  direction,
  id,
  instant,
  list,
  object,
  orNull,
  phone,
  string,
  text,
  time,
} from '../http/schemas.js';

const decisionForProvider = object({
  tripId: id,
  childId: id,
  parentId: id,
  decision: choice,
  reason: orNull(string),
  updatedAt: instant,
  syncState: string,
  childName: string,
  parentName: string,
  phone,
  routeName: string,
  vehicleNumber: string,
  date,
  direction,
  stopName: string,
  scheduledTime: time,
});

export const rideRoutes = [
  {
    route: 'GET /me/rides',
    access: 'parent',
    summary: "The children's rides in time order, both dates included",
    query: object({ from: date, to: date }),
    reply: list(rideSchema),
    handle: (context, { caller, query }) => listRides(context, caller, query),
  },
  {
    route: 'GET /rides/:id',
    access: 'parent',
    summary: 'One ride',
    reply: rideSchema,
    handle: (context, { caller, params }) => readRide(context, caller, params.id),
  },
  {
    route: 'GET /rides/:id/events',
    access: 'parent',
    summary: "A ride's timeline, oldest first",
    reply: list(eventSchema),
    handle: (context, { caller, params }) => listRideEvents(context, caller, params.id),
  },
  {
    route: 'PUT /rides/:id/decision',
    access: 'parent',
    summary: 'Confirm or skip a ride, until its cutoff',
    body: object({ decision: choice }, { reason: orNull(text(REASON_MAX_LENGTH)), id }),
    reply: decisionSchema,
    handle: (context, { caller, params, body }) => decide(context, caller, params.id, body),
  },
  {
    route: 'DELETE /rides/:id/decision',
    access: 'parent',
    summary: "Undo a ride's decision, until its cutoff",
    handle: (context, { caller, params }) => undoDecision(context, caller, params.id),
  },
  {
    route: 'GET /provider/decisions',
    access: 'provider',
    summary: "A day's confirmed and skipped rides",
    query: object({ date }),
    reply: list(decisionForProvider),
    handle: (context, { caller, query }) => listDecisions(context, caller, query.date),
  },
];

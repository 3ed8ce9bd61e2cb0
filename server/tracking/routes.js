import { acceptPositions } from './acceptPositions.js';
import { acceptTrackerReport } from './osmand.js';
import { readEta } from './readEta.js';
import {
  batchOfEach,
  count,
  id,
  instant,
  latitude,
  list,
  longitude,
  number,
  object,
  orNull,
  string,
} from '../http/schemas.js';
import { itemChecker } from '../http/validation.js';

const position = object(
  { lat: latitude, lng: longitude, recordedAt: instant },
  {
    tripId: orNull(id),
    vehicleNumber: orNull(id),
    heading: orNull(number(0, 360)),
    speedKph: orNull(number(0, 2000)),
  }
);

const outcome = object({
  accepted: count,
  rejected: list(object({ index: count, reason: string }, { message: string })),
});

const checkerOf = (request) => itemChecker(request, position, 'position');

const trackerParameters = [
  'id',
  'deviceid',
  'lat',
  'lon',
  'location',
  'timestamp',
  'speed',
  'bearing',
  'heading',
  'valid',
];

const trackerRoute = (method) => ({
  route: `${method} /tracker/:key`,
  access: 'tracker',
  summary: 'One position in the OsmAnd form: id is the vehicle number, and speed is in knots',
  query: object({}, Object.fromEntries(trackerParameters.map((name) => [name, string]))),
  reply: outcome,
  handle: (context, request) =>
    acceptTrackerReport(context, request.caller, request, checkerOf(request)),
});

export const trackingRoutes = [
  {
    route: 'POST /provider/positions',
    access: 'provider',
    summary: 'Report where buses are',
    body: object({ positions: batchOfEach(position) }),
    reply: outcome,
    handle: (context, request) =>
      acceptPositions(context, request.caller, request.body.positions, checkerOf(request)),
  },
  trackerRoute('GET'),
  trackerRoute('POST'),
  {
    route: 'GET /rides/:id/eta',
    access: 'parent',
    summary: "When the bus should reach the child's stop; seconds count from recordedAt",
    reply: object({ seconds: count, arrivesAt: instant, recordedAt: instant }),
    handle: (context, { caller, params }) => readEta(context, caller, params.id),
  },
];

import { OWN_ID, providersOwn } from './001-people.js';
import {
  belongsTo,
  createTable,
  flag,
  float,
  id,
  integer,
  mayBelongTo,
  mayMention,
  optionalInteger,
  optionalText,
  text,
} from './tables.js';

export const createRides = async (db) => {
  await createTable(
    db,
    'routes',
    {
      ...providersOwn,
      name: text,
      scans: text,
      revision: integer,
      lastBoardedAt: optionalInteger,
      lastDroppedOffAt: optionalInteger,
      polyline: text,
    },
    { unique: [OWN_ID] }
  );
  await createTable(
    db,
    'stops',
    {
      id,
      routeId: belongsTo('routes'),
      externalId: text,
      name: text,
      lat: float,
      lng: float,
      sequence: integer,
      retired: flag,
    },
    { unique: [['routeId', 'externalId']] }
  );
  await createTable(
    db,
    'trips',
    {
      ...providersOwn,
      routeId: belongsTo('routes'),
      date: text,
      direction: text,
      vehicleNumber: text,
      driverId: belongsTo('staff'),
      aideId: mayMention('staff'),
      firstTime: optionalText,
      lastTime: optionalText,
      state: text,
      activeSince: optionalInteger,
      heardAt: optionalInteger,
      endedAt: optionalInteger,
      missedStopIds: optionalText,
      hasStopTimes: flag,
      timetable: text,
    },
    {
      unique: [OWN_ID],
      indexes: [
        ['providerId', 'date', 'vehicleNumber'],
        ['routeId', 'date'],
      ],
      sparse: [['providerId', 'activeSince']],
    }
  );
  await createTable(
    db,
    'rides',
    {
      id,
      tripId: belongsTo('trips'),
      childId: belongsTo('children'),
      stopId: text,
      date: text,
      scheduledTime: text,
      state: text,
      delayMinutes: optionalInteger,
      wrongTripId: optionalText,
      checkAt: optionalInteger,
      statusEvent: optionalText,
      lastEvent: optionalText,
    },
    { indexes: [['tripId'], ['childId', 'date']], sparse: [['checkAt'], ['wrongTripId']] }
  );
  await createTable(
    db,
    'rideDecisions',
    {
      rideId: belongsTo('rides'),
      id: text,
      parentId: belongsTo('parents'),
      decision: text,
      reason: optionalText,
      updatedAt: integer,
    },
    { primary: ['rideId'], indexes: [['parentId']] }
  );
  await createTable(
    db,
    'providerEvents',
    {
      providerId: belongsTo('providers'),
      externalId: text,
      type: text,
      at: integer,
      receivedAt: integer,
      scannedRideId: mayBelongTo('rides'),
      voids: optionalText,
    },
    { primary: OWN_ID, sparse: [['scannedRideId'], ['providerId', 'voids']] }
  );
  await createTable(
    db,
    'rideEvents',
    {
      id,
      rideId: belongsTo('rides'),
      sourceId: optionalText,
      type: text,
      at: integer,
      receivedAt: integer,
      delayMinutes: optionalInteger,
      message: optionalText,
      scannedTripId: optionalText,
      voided: flag,
      facts: text,
    },
    { indexes: [['rideId']], sparse: [['scannedTripId']] }
  );
  await createTable(
    db,
    'vehiclePositions',
    { tripId: belongsTo('trips'), recordedAt: integer, track: text },
    { primary: ['tripId'] }
  );
};

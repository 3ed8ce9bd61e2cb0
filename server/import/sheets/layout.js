import {
  orNobody,
  readChoice,
  readDegrees,
  readId,
  readPhone,
  readPolyline,
  readSequence,
  readText,
} from './cells.js';
import { readDays, readTime } from './timeCells.js';
import {
  NAME_MAX_LENGTH,
  POLYLINE_MAX_LENGTH,
  PROVIDER_ID_MAX_LENGTH,
} from '../../../rules/limits.js';

const GUARDIAN_SUFFIXES = ['', ' 2', ' 3', ' 4'];

const required = (title, read, ...aliases) => ({ title, read, aliases });
const optional = (...column) => ({ ...required(...column), optional: true });

const readName = readText(NAME_MAX_LENGTH);
const route = required('route', readText(PROVIDER_ID_MAX_LENGTH), 'route name');
const stop = required('stop', readName, 'stop name');

export const ROUTES_SHEET = {
  file: 'routes.csv',
  columns: {
    route,
    direction: required('direction', readChoice(['pickup', 'dropoff'])),
    bus: required('bus', readId(PROVIDER_ID_MAX_LENGTH), 'bus number'),
    driver: required('driver', readName),
    aide: optional('aide', orNobody(readName)),
    scans: optional('scans', readChoice(['both', 'board', 'none', 'auto'])),
    polyline: optional('polyline', readPolyline(POLYLINE_MAX_LENGTH)),
  },
};

export const STOPS_SHEET = {
  file: 'stops.csv',
  columns: {
    route,
    sequence: required('sequence', readSequence),
    stop,
    lat: required('lat', readDegrees, 'latitude'),
    lng: required('lng', readDegrees, 'lon', 'long', 'longitude'),
    time: required('time', readTime),
  },
};

/** The name and phone fields of each guardian that a row may have. */
export const GUARDIAN_FIELDS = GUARDIAN_SUFFIXES.map((suffix) => ({
  name: `guardian${suffix}`,
  phone: `phone${suffix}`,
}));

const guardianColumns = (country) =>
  GUARDIAN_FIELDS.flatMap(({ name, phone }, index) => {
    const column = (title, read, noun) =>
      index === 0
        ? required(title, read, `${title} 1`, `${title} ${noun}`)
        : optional(title, orNobody(read), `${title} ${noun}`);
    return [
      [name, column(name, readName, 'name')],
      [phone, column(phone, readPhone(country), 'number')],
    ];
  });

export const ridersSheet = (country) => ({
  file: 'riders.csv',
  columns: {
    childId: required('child id', readId(PROVIDER_ID_MAX_LENGTH)),
    firstName: required('first name', readName),
    school: required('school', readName, 'school name'),
    route,
    stop,
    days: optional('days', readDays, 'day'),
    ...Object.fromEntries(guardianColumns(country)),
  },
});

import { acceptPositions } from './acceptPositions.js';
import { SECOND } from '../../rules/durations.js';
import { invalid } from '../refusals.js';

const KPH_PER = { knot: 1.852, metreASecond: 3.6 };
const FIRST_MILLISECOND_TIMESTAMP = 2 ** 31;

const toNumber = (text) => (text === undefined || text === '' ? undefined : Number(text));

// Trackers send -1 for a speed or heading that they do not know.
const ifKnown = (value) => (value >= 0 ? value : undefined);

/** Seconds or milliseconds since 1970, ISO 8601, or `2027-03-12 15:42:00`; UTC unless it says. */
const toInstant = (timestamp) => {
  if (/^\d+(\.\d+)?$/.test(timestamp)) {
    const count = Number(timestamp);
    return new Date(count < FIRST_MILLISECOND_TIMESTAMP ? count * SECOND : count).toJSON();
  }
  // An offset's plus sign arrives as a space when a tracker does not escape it.
  const iso = String(timestamp)
    .replace(/^(\S{10}) /, '$1T')
    .replace(' ', '+');
  return /T[\d:.]+$/.test(iso) ? `${iso}Z` : iso;
};

// An object where a number belongs would throw when it is converted.
const plainValues = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => typeof value !== 'object'));

const fromParameters = (parameters, now) => {
  const { id, deviceid, location, timestamp = now, speed, bearing, heading, valid } = parameters;
  const [lat = parameters.lat, lon = parameters.lon] = location ? String(location).split(',') : [];
  const hasFix = !/^(false|0)$/i.test(valid);
  return {
    vehicleNumber: id ?? deviceid,
    lat: hasFix ? toNumber(lat) : 0,
    lng: hasFix ? toNumber(lon) : 0,
    recordedAt: toInstant(timestamp),
    speedKph: ifKnown(toNumber(speed) * KPH_PER.knot),
    heading: ifKnown(toNumber(bearing ?? heading)),
  };
};

/** The form that Traccar Client sends from its version 9. */
const fromJson = ({ device_id: vehicleNumber, location: { timestamp, coords } }) => ({
  vehicleNumber,
  lat: coords.latitude,
  lng: coords.longitude,
  recordedAt: timestamp,
  speedKph: ifKnown(plainValues(coords).speed * KPH_PER.metreASecond),
  heading: ifKnown(plainValues(coords).heading),
});

/**
 * Takes one position in the OsmAnd form. A well-formed one that cannot be used still gets 200:
 * trackers send anything else again for ever, and hold back the fixes behind it.
 */
export const acceptTrackerReport = async (context, provider, { query, body }, findFault) => {
  const position = body?.location?.coords
    ? fromJson(body)
    : fromParameters(plainValues({ ...body, ...query }), context.now());
  const outcome = await acceptPositions(context, provider, [position], findFault);
  const fault = outcome.rejected[0]?.message;
  if (fault) throw invalid(`${fault} A tracker sends id, lat, lon and timestamp.`);
  return outcome;
};

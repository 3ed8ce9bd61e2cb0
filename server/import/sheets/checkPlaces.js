import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';
import { getTimezoneOffset } from 'date-fns-tz';

import { HOUR } from '../../../rules/durations.js';
import { metresBetween } from '../../../rules/places.js';

const SOUTHERNMOST_TOWN = -56;
const ROUTE_REACH_METRES = 200_000;
const LINE_REACH_METRES = 1000;
const DEGREES_AN_HOUR = 15;
const NEAR_ZONE_DEGREES = 30;
const FAR_FROM_ZONE_DEGREES = 45;

const swapped = ({ lat, lng }) => ({ lat: lng, lng: lat });

const isInhabited = ({ lat }) => SOUTHERNMOST_TOWN <= lat && lat <= 90;

/** How far east or west of its time zone's sun a place lies. UTC says nothing about place. */
const degreesFromZone = ({ lng }, timezone) => {
  if (!timezone.includes('/') || timezone.startsWith('Etc/')) return 0;
  const apart = Math.abs(lng - (getTimezoneOffset(timezone) / HOUR) * DEGREES_AN_HOUR) % 360;
  return Math.min(apart, 360 - apart);
};

const looksSwapped = (stop, timezone) =>
  isInhabited(swapped(stop)) &&
  (!isInhabited(stop) ||
    (degreesFromZone(stop, timezone) > FAR_FROM_ZONE_DEGREES &&
      degreesFromZone(swapped(stop), timezone) < NEAR_ZONE_DEGREES));

const reportSwapped = (stop) =>
  stop.error(
    'lat',
    `latitude and longitude look swapped: lat should be ${stop.lng} and lng ${stop.lat}.`
  );

const middleOf = (stops) => {
  const median = (field) =>
    stops.map((stop) => stop[field]).sort((one, other) => one - other)[
      Math.floor(stops.length / 2)
    ];
  return { lat: median('lat'), lng: median('lng') };
};

const checkDistance = (stop, metresFrom, reach, what) => {
  if (metresFrom(stop) <= reach) return true;
  if (metresFrom(swapped(stop)) <= reach) reportSwapped(stop);
  else {
    const place = `${stop.lat}, ${stop.lng}`;
    stop.error('lat', `${place} is far from ${what}. Check lat and lng, and their signs.`);
  }
  return false;
};

const distanceFromLine = (encoded) => {
  const line = polyline.toGeoJSON(encoded).coordinates;
  const ruler = new CheapRuler(line[0][1], 'meters');
  return ({ lat, lng }) => ruler.distance([lng, lat], ruler.pointOnLine(line, [lng, lat]).point);
};

/**
 * Reports a route's stops that cannot be where the sheet puts them. Where both numbers are in
 * range, a swap shows against the time zone, the route's line or its other stops.
 * Gives the stops that passed.
 */
export const checkPlaces = (route, timezone) => {
  const plausible = [];
  for (const stop of route.stops) {
    if (stop.lat === undefined || stop.lng === undefined) continue;
    if (stop.lat === 0 && stop.lng === 0) stop.error('lat', '0, 0 is no place for a stop.');
    else if (looksSwapped(stop, timezone)) reportSwapped(stop);
    else if (!isInhabited(stop)) stop.error('lat', `${stop.lat} is not the latitude of a town.`);
    else plausible.push(stop);
  }

  const middle = middleOf(plausible);
  const measure = route.polyline
    ? [distanceFromLine(route.polyline), LINE_REACH_METRES, "the route's polyline"]
    : [(stop) => metresBetween(middle, stop), ROUTE_REACH_METRES, "the route's other stops"];
  return plausible.filter((stop) => checkDistance(stop, ...measure));
};

/** A whole sheet without its minus signs agrees with itself, but not with the time zone. */
export const noteDistantZone = (stops, timezone, findings) => {
  const middle = middleOf(stops.filter(({ lng }) => lng !== undefined));
  if (degreesFromZone(middle, timezone) > FAR_FROM_ZONE_DEGREES) {
    findings.note(
      `The stops, around longitude ${middle.lng}, lie far from the provider's time zone (${timezone}). Check the zone, and the signs in stops.csv.`
    );
  }
};

/** Where both readings fit the time zone, a swap of the whole file shows against earlier stops. */
export const checkAgainstStored = (routes, storedRoutes) => {
  const known = storedRoutes.flatMap(({ stops }) => stops);
  if (known.length === 0) return;
  const middle = middleOf(known);
  const isNear = (place) => metresBetween(middle, place) <= ROUTE_REACH_METRES;
  // A polyline has already told which way round its stops are.
  const stops = routes
    .filter((route) => !route.polyline)
    .flatMap((route) => route.plausibleStops ?? []);
  for (const stop of stops.filter((one) => !isNear(one) && isNear(swapped(one)))) {
    stop.error(
      'lat',
      `latitude and longitude look swapped: the stops imported before lie around ${middle.lat}, ${middle.lng}. If those were the swapped ones, add --allow-swap.`
    );
  }
};

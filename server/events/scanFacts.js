import { isSamePlace } from '../../rules/places.js';

// "Lincoln Elementary" is the stop for "Lincoln Elementary School"; "Lincoln Ave" is not.
const simplify = (name) =>
  name.toLowerCase().replace(/\b(the|school|escuela|colegio)\b|[^\p{L}\p{N}]/gu, '');

const isNamedAfter = (stop, schoolName) =>
  simplify(schoolName) !== '' && simplify(stop.name).includes(simplify(schoolName));

// Another route has its own stop for the same corner.
const isOwnStop = (ride, stop) =>
  stop.id === ride.stopId ||
  (stop.routeId !== ride.routeId && isSamePlace(stop, { lat: ride.stopLat, lng: ride.stopLng }));

/** A stop named after the child's school or, unless another plainly is it, the route's school end. */
const isSchool = (ride, stop, routeStops) => {
  if (isOwnStop(ride, stop)) return false;
  const inUse = routeStops.filter(({ retired }) => !retired);
  const schoolEnd = inUse.at(ride.direction === 'pickup' ? -1 : 0);
  const isElsewhere = inUse.some(({ name }) => simplify(name) === simplify(ride.schoolName));
  return isNamedAfter(stop, ride.schoolName) || (stop === schoolEnd && !isElsewhere);
};

const placeFacts = (ride, { type, posted, stop, routeStops }) => {
  const shouldBeAtSchool = (ride.direction === 'pickup') === (type === 'dropped_off');
  const wrongStop = type === 'dropped_off' || undefined;
  if (!posted.stopId) {
    return {
      place: shouldBeAtSchool ? ride.schoolName : ride.stopName,
      atSchool: shouldBeAtSchool,
    };
  }
  // A stop that the roster does not know may be a school, but is not the child's own.
  if (!stop) return shouldBeAtSchool ? {} : { wrongStop };
  const atSchool = isSchool(ride, stop, routeStops);
  const isExpected = shouldBeAtSchool ? atSchool : isOwnStop(ride, stop);
  return { place: stop.name, atSchool, ...(!isExpected && { wrongStop }) };
};

/** Where and on which bus a scan happened, and what about it was not as planned. */
export const scanFacts = (ride, entry) => ({
  ...placeFacts(ride, entry),
  ...(entry.trip.id !== ride.tripId && {
    bus: entry.trip.vehicleNumber,
    scheduledBus: ride.vehicleNumber,
  }),
  ...(entry.type === 'boarded' && ride.decision === 'skipped' && { despiteSkip: true }),
});

import CheapRuler from 'cheap-ruler';

const SAME_PLACE_METRES = 50;

const simplify = (name) => name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

const isNamedAs = (stop, schoolName) => {
  const [stopName, school] = [simplify(stop.name), simplify(schoolName)];
  return Boolean(stopName && school) && (stopName.includes(school) || school.startsWith(stopName));
};

// Another route has its own stop for the same corner.
const isOwnStop = (ride, stop) =>
  stop.id === ride.stopId ||
  (stop.routeId !== ride.routeId &&
    new CheapRuler(stop.lat, 'meters').distance(
      [stop.lng, stop.lat],
      [ride.stopLng, ride.stopLat]
    ) <= SAME_PLACE_METRES);

/** The stop named after the child's school or, where none is, the route's school end. */
const isSchool = (ride, stop, routeStops) => {
  const inUse = routeStops.filter(({ retired }) => !retired);
  const named = inUse.filter((candidate) => isNamedAs(candidate, ride.schoolName));
  const schoolEnd = inUse.at(ride.direction === 'pickup' ? -1 : 0);
  return !isOwnStop(ride, stop) && (named.length > 0 ? named.includes(stop) : stop === schoolEnd);
};

const placeFacts = (ride, { type, stop, routeStops }) => {
  const shouldBeAtSchool = (ride.direction === 'pickup') === (type === 'dropped_off');
  if (!stop)
    return {
      place: shouldBeAtSchool ? ride.schoolName : ride.stopName,
      atSchool: shouldBeAtSchool,
    };
  const atSchool = isSchool(ride, stop, routeStops);
  const isExpected = shouldBeAtSchool ? atSchool : isOwnStop(ride, stop);
  return {
    place: stop.name,
    atSchool,
    ...(type === 'dropped_off' && !isExpected && { wrongStop: true }),
  };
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

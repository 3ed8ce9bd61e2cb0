import { indexBy } from '../../collections.js';

const asSet = (items, describe = String) => items.map(describe).sort().join('\n');

const field = (name) => (item) => item[name];

/** For each list of the roster: what can differ, under the name that the report gives it. */
const ASPECTS = {
  parents: { name: field('displayName'), phone: field('phone') },
  children: {
    name: field('firstName'),
    school: field('schoolName'),
    guardians: ({ parentIds }) => asSet(parentIds),
  },
  staff: { name: field('firstName') },
  routes: {
    name: field('name'),
    line: field('polyline'),
    scans: field('scans'),
    stops: ({ stops }) =>
      asSet(stops, ({ id, name, lat, lng, sequence }) => [id, name, lat, lng, sequence].join('\t')),
  },
  trips: {
    route: field('routeId'),
    direction: field('direction'),
    bus: field('vehicleNumber'),
    driver: field('driverId'),
    aide: field('aideId'),
    timetable: ({ stopTimes = [] }) => asSet(stopTimes, ({ stopId, time }) => `${stopId} ${time}`),
    riders: ({ rides }) =>
      asSet(
        rides,
        ({ childId, stopId, scheduledTime }) => `${childId}\t${stopId} ${scheduledTime}`
      ),
  },
  rides: {
    stop: ({ ride }) => ride.stopId,
    time: ({ ride }) => ride.scheduledTime,
    bus: ({ trip }) => trip.vehicleNumber,
    driver: ({ trip }) => trip.driverId,
  },
};

/** The names of the aspects in which two items of a list differ. */
export const differences = (list, before, after) =>
  Object.entries(ASPECTS[list])
    .filter(([, read]) => read(before) !== read(after))
    .map(([name]) => name);

/** The wanted items that are new or differ, as `{item, before, aspects}`. */
export const changesIn = (list, storedItems, wantedItems) => {
  const stored = indexBy(storedItems, 'id');
  return wantedItems.flatMap((item) => {
    const before = stored.get(item.id);
    const aspects = before ? differences(list, before, item) : [];
    return before && aspects.length === 0 ? [] : [{ item, before, aspects }];
  });
};

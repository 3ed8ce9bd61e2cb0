import { distinct, groupsOf, indexBy, pack } from '../collections.js';

// Each call is one transaction, and alerts wait while it runs.
const ROWS_A_CALL = 2000;
const ROWS_AN_ITEM = 4;
const ROWS_AN_ALERT = 10;
const POLYLINE_A_ROW = 100;
// Well within the size of a request, however long the stops' names.
const ROUTE_ROWS_A_STEP = 5000;

const weighItem = ({ stops = [], polyline = '' }) =>
  ROWS_AN_ITEM + stops.length + polyline.length / POLYLINE_A_ROW;

const itemsOf = (changes) => changes.map(({ item }) => item);

const listCalls = (list, items) =>
  pack(items, ROWS_A_CALL, weighItem).map((batch) => () => ({ [list]: batch }));

/**
 * Each child's earliest change goes first, because their one alert is about it. The rest goes a
 * route at a time: every call makes the phones of its riders' parents reload.
 */
const inSendingOrder = (steps) => {
  const isNews = (step) => step.some(({ announces }) => announces);
  const rest = steps.filter((step) => !isNews(step));
  const byRoute = groupsOf(rest, ([{ routeId }]) => routeId);
  return [...steps.filter(isNews), ...byRoute.flat()];
};

/** A route goes with its first trip, so that one alert has both a moved stop and its new time. */
const takeRoutes = (changes, unsent) =>
  distinct(changes, 'routeId').flatMap((id) => {
    const route = unsent.get(id);
    return unsent.delete(id) ? route : [];
  });

const weighChange = ({ trip, riderIds, announces }) =>
  ROWS_AN_ITEM +
  Math.max(trip?.rides.length ?? 0, riderIds.length) +
  (announces ? riderIds.length * ROWS_AN_ALERT : 0);

const weighStep = ({ changes, routes }) =>
  [...routes.map(weighItem), ...changes.map(weighChange)].reduce((total, rows) => total + rows, 0);

/** Where children move among very many routes, these do not fit in one call with their trips. */
const hasTooManyRoutes = ({ routes }) => weighStep({ changes: [], routes }) > ROUTE_ROWS_A_STEP;

// Under a change of their own, so that a moved stop's alert does not silence that of the trips.
const routeCallsAhead = (steps, changeId) =>
  listCalls(
    'routes',
    steps.flatMap(({ routes }) => routes)
  ).map((call) => () => ({ ...call(), changeId: `${changeId} routes` }));

const countRideChanges = (changes, { ridesOfChild }) =>
  Object.fromEntries(
    changes
      .flatMap(({ riderIds }) => riderIds)
      .map((childId) => {
        const { changed = 0, removed = 0 } = ridesOfChild.get(childId) ?? {};
        return [childId, changed + removed];
      })
      .filter(([, total]) => total > 0)
  );

const tripCall = (steps, tally, leavingChildren) => () => {
  const changes = steps.flatMap((step) => step.changes);
  const riderIds = new Set(changes.flatMap((change) => change.riderIds));
  return {
    leavingChildren: leavingChildren.filter((id) => riderIds.has(id)),
    routes: steps.flatMap(({ routes }) => routes),
    trips: changes.flatMap(({ trip }) => trip ?? []),
    removeTrips: changes.filter(({ trip }) => !trip).map(({ id }) => id),
    rideChanges: countRideChanges(changes, tally),
    skipStarted: true,
  };
};

/** A plan as small roster calls, each a function that makes its body. */
export const callsFor = ({ lists, steps, tally, leaving, staying, changeId }) => {
  const unsentRoutes = indexBy(itemsOf(lists.routes), 'id');
  const whole = inSendingOrder(steps).map((changes) => ({
    changes,
    routes: takeRoutes(changes, unsentRoutes),
  }));
  const ordered = whole.map((step) => (hasTooManyRoutes(step) ? { ...step, routes: [] } : step));
  // Those who stay for now go with a later import, which has no rides left to tell of.
  const dropped = distinct([...leaving, ...staying], 'id');
  return [
    ...['parents', 'children', 'staff'].flatMap((list) => listCalls(list, itemsOf(lists[list]))),
    ...routeCallsAhead(whole.filter(hasTooManyRoutes), changeId),
    ...pack(ordered, ROWS_A_CALL, weighStep).map((batch) => tripCall(batch, tally, dropped)),
    ...listCalls('routes', [...unsentRoutes.values()]),
    // Last, so that their guardians have been told.
    ...listCalls(
      'children',
      leaving.map((child) => ({ ...child, parentIds: [] }))
    ),
  ];
};

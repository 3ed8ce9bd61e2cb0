import { groupBy, pack } from './collections.js';
import { CommandError } from '../cli/CommandError.js';

// Each call is one transaction, and alerts wait while it runs.
const ROWS_A_CALL = 2000;
const ROWS_A_PERSON = 4;

// In this order, because each list refers to those before it.
const LIST_WEIGHTS = {
  staff: () => ROWS_A_PERSON,
  routes: ({ stops, polyline }) => stops.length + polyline.length / 100,
  parents: () => ROWS_A_PERSON,
  children: () => ROWS_A_PERSON,
};

const weighStep = (step) =>
  step.reduce(
    (rows, { trip, riderIds }) =>
      rows + ROWS_A_PERSON + Math.max(trip?.rides.length ?? 0, riderIds.length),
    0
  );

const listCalls = (lists) =>
  Object.entries(LIST_WEIGHTS).flatMap(([list, weigh]) => {
    const items = lists[list].map(({ item }) => item);
    return pack(items, ROWS_A_CALL, weigh).map((batch) => () => ({ [list]: batch }));
  });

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

/**
 * Each child's earliest change goes first, because their one alert is about it. The rest goes a
 * route at a time: every call makes the phones of its riders' parents reload.
 */
const inSendingOrder = (steps) => {
  const isNews = (step) => step.some(({ announces }) => announces);
  const rest = steps.filter((step) => !isNews(step));
  const ofRoute = groupBy(rest, ([{ routeId }]) => routeId);
  return [...steps.filter(isNews), ...[...ofRoute.values()].flat()];
};

const tripCalls = ({ steps, tally, changeId }) =>
  pack(inSendingOrder(steps), ROWS_A_CALL, weighStep).map((batch, index, batches) => () => {
    const changes = batch.flat();
    return {
      trips: changes.flatMap(({ trip }) => trip ?? []),
      removeTrips: changes.filter(({ trip }) => !trip).map(({ id }) => id),
      rideChanges: countRideChanges(changes, tally),
      skipStarted: true,
      changeId,
      changeDone: index === batches.length - 1,
    };
  });

/** Saves a plan in small calls. Whatever part of it is saved, the next run plans the rest. */
export const sendPlan = async (plan, { api, progress }) => {
  const bodies = [...listCalls(plan.lists), ...tripCalls(plan)];
  const advance = progress('Saving', bodies.length);
  try {
    for (const parentId of plan.handedOver) await api.endSessions(parentId);
    for (const body of bodies) {
      await api.save(body());
      advance();
    }
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    throw new CommandError(
      `${error.message}\nThe import stopped partway. Run the same command again to finish it.`
    );
  }
};

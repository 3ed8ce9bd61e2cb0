import { Tally } from './Tally.js';
import { checkPhones } from './checkPhones.js';
import { changesIn } from './differences.js';
import { holdBack } from './holdBack.js';
import { digest, wasImported } from './ids.js';
import { planDay } from './planDay.js';
import { planFamilies } from './planFamilies.js';
import { planLeavers } from './planLeavers.js';
import { planRoutes } from './planRoutes.js';
import { RIDE_RANGE_MAX_DAYS } from '../../../rules/limits.js';
import { groupBy, pack } from '../../collections.js';
import { checkAgainstStored } from '../sheets/checkPlaces.js';

const RIDES_A_READ = 10_000;

// The same for a second run of an interrupted import, so that nobody is told twice.
const nameChange = (term, ...contents) =>
  digest(
    JSON.stringify([[...term.schoolDays], contents], (_, value) =>
      value instanceof Map ? [...value] : value
    )
  );

// An imported trip that the API moved to another date goes back to its own, and is not removed.
const withoutRemovalsOfSaved = (steps) => {
  const saved = new Set(steps.flat().flatMap(({ trip }) => trip?.id ?? []));
  return steps
    .map((step) => step.filter(({ id, trip }) => trip || !saved.has(id)))
    .filter((step) => step.length > 0);
};

const planTerm = async (
  { sheet, term, today, stored, patterns },
  { api, progress },
  heldRouteIds
) => {
  const tally = new Tally();
  const steps = [];
  const ridesADay = Math.max(
    sheet.seats.length,
    stored.children.length * 2,
    RIDES_A_READ / RIDE_RANGE_MAX_DAYS + 1
  );
  const spans = pack(term.dates, RIDES_A_READ, () => ridesADay);
  const advance = progress('Comparing', spans.length);
  for (const dates of spans) {
    const trips = await api.readTrips(dates[0], dates.at(-1));
    for (const { rides } of trips.filter(wasImported)) {
      for (const { childId } of rides) tally.importedRiders.add(childId);
    }
    const tripsOn = groupBy(trips, ({ date }) => date);
    for (const date of dates) {
      const due = term.schoolDays.has(date) ? patterns : [];
      if (date < today && tripsOn.has(date)) tally.leftAlone.pastDays += 1;
      else steps.push(...planDay(date, due, tripsOn.get(date) ?? [], { tally, heldRouteIds }));
    }
    advance();
  }
  return { tally, steps: withoutRemovalsOfSaved(steps) };
};

/** Compares the sheets with what the server holds. Changes nothing. */
export const planImport = async ({ sheet, term, today, allowSwap }, tools) => {
  const { api, findings } = tools;
  const stored = await api.readRoster();
  const { parents, children, handedOver } = planFamilies(sheet, stored);
  if (!allowSwap) checkAgainstStored(sheet.routes, stored.routes);
  await checkPhones(sheet, stored, api);
  findings.throwErrors();
  const { routes, staff, patterns } = planRoutes(sheet, stored);
  const changes = Object.fromEntries(
    Object.entries({ parents, children, staff, routes }).map(([list, wanted]) => [
      list,
      changesIn(list, stored[list], wanted),
    ])
  );

  const subject = { sheet, term, today, stored, patterns };
  const whole = await planTerm(subject, tools, new Set());
  const running = await api.readRunningTrips();
  const { lists, waiting } = holdBack(changes, whole.steps, running);
  // Only the whole term shows which routes must wait together.
  const { tally, steps } =
    waiting.routeIds.size > 0 ? await planTerm(subject, tools, waiting.routeIds) : whole;
  return {
    sheet,
    routes,
    stored,
    lists,
    waiting,
    ...(await planLeavers({ sheet, stored, tally, running }, api)),
    handedOver,
    steps,
    tally,
    changeId: nameChange(term, routes, patterns),
  };
};

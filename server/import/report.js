import { indexBy } from '../collections.js';
import { count } from './count.js';
import { endedGuardianships, endedRoutes, removedChildren } from './plan/losses.js';

const NAMED_IN_A_NOTE = 10;
const OUTCOMES = ['added', 'changed', 'removed'];

const childLabel = ({ id, firstName }) => `${firstName} (${id})`;
const parentLabel = ({ displayName, phone }) => `${displayName} (${phone})`;
const staffLabel = ({ firstName, role }) => `${firstName} (${role})`;
const inBrackets = (aspects) => (aspects.length > 0 ? ` (${aspects.join(', ')})` : '');

const nameSome = (children) => {
  const names = children.slice(0, NAMED_IN_A_NOTE).map(childLabel).join(', ');
  const others = children.length - NAMED_IN_A_NOTE;
  return others > 0 ? `${names} and ${count(others, 'more', 'more')}` : names;
};

const listSection = (title, changes, label, removals = []) => {
  const added = changes.filter(({ before }) => !before);
  const changed = changes.filter(({ before }) => before);
  return {
    title,
    totals: [added.length, changed.length, removals.length],
    lines: [
      ...removals.map((text) => `- ${text}`),
      ...changed.map(({ item, aspects }) => `~ ${label(item)}: ${aspects.join(', ')} changed`),
      ...added.map(({ item }) => `+ ${label(item)}`),
    ],
  };
};

const tallySection = (title, counts, label) => ({
  title,
  totals: OUTCOMES.map((outcome) =>
    [...counts.values()].reduce((total, entry) => total + entry[outcome], 0)
  ),
  lines: [...counts].map(([id, entry]) => {
    const parts = OUTCOMES.filter((outcome) => entry[outcome] > 0).map(
      (outcome) =>
        `${entry[outcome]} ${outcome}${outcome === 'changed' ? inBrackets([...entry.aspects]) : ''}`
    );
    return `  ${label(id)}: ${parts.join(', ')}`;
  }),
});

const sectionsOf = (plan) => {
  const { lists, stored, tally } = plan;
  const parents = indexBy(stored.parents, 'id');
  const children = indexBy([...stored.children, ...lists.children.map(({ item }) => item)], 'id');
  const labelChild = (id) => childLabel(children.get(id) ?? { id, firstName: 'Child' });
  const parted = plan.leaving.flatMap((child) =>
    child.parentIds.map((parentId) => ({ child, parentId }))
  );
  const unlinked = [...endedGuardianships(plan), ...parted].map(
    ({ child, parentId }) =>
      `${parentLabel(parents.get(parentId))} no longer sees ${childLabel(child)}`
  );
  return [
    listSection('Routes', lists.routes, ({ name }) => name, endedRoutes(plan)),
    listSection('Staff', lists.staff, staffLabel),
    listSection('Guardians', lists.parents, parentLabel, unlinked),
    listSection('Children', lists.children, childLabel, removedChildren(plan).map(labelChild)),
    tallySection('Trips', tally.tripsOfRoute, String),
    tallySection('Rides', tally.ridesOfChild, labelChild),
  ];
};

/** What a plan adds, changes and removes, with at most `limit` lines of detail a section. */
export const describePlan = (plan, limit) =>
  sectionsOf(plan)
    .filter(({ lines }) => lines.length > 0)
    .flatMap(({ title, totals, lines }) => [
      `${title}: ${OUTCOMES.map((outcome, at) => count(totals[at], outcome, outcome)).join(', ')}`,
      ...lines.slice(0, limit).map((line) => `  ${line}`),
      ...(lines.length > limit ? [`    and ${count(lines.length - limit, 'more', 'more')}`] : []),
    ]);

/** What is held back for a bus that is out, and what to do about it. */
export const describeWaiting = ({ waiting }) => {
  const changedIds = new Set(waiting.routes.map(({ item }) => item.id));
  const lines = [
    ...waiting.routes.map(
      ({ item, aspects }) => `${item.name}${inBrackets(aspects)}, with every change to its trips`
    ),
    ...[...waiting.routeIds]
      .filter((id) => !changedIds.has(id))
      .map((id) => `${id}, with every change to its trips, as children move between these routes`),
    ...waiting.staff.map(({ item, aspects }) => `${staffLabel(item)}: ${aspects.join(', ')}`),
    ...waiting.children.map(
      ({ item, aspects }) =>
        `${childLabel(item)}: ${aspects.filter((name) => name !== 'guardians').join(', ')}`
    ),
  ];
  if (lines.length === 0) return [];
  return [
    'Held back while the bus is out:',
    ...lines.map((line) => `  ${line}`),
    'Run the same command again once the bus is in. If it already is, end its trip with `schoolbus trip complete ROUTE`.',
  ];
};

/** What the import passes over, so that nobody takes it for done. */
export const describeOmissions = (plan, term, today) => {
  const { leftAlone } = plan.tally;
  return [
    plan.staying.length > 0 &&
      `Not in the sheet, but still seen by their guardians: ${nameSome(plan.staying)}. They have rides that this import leaves alone; import again once those are over.`,
    leftAlone.started > 0 &&
      `Left as they are: ${count(leftAlone.started, 'trip')} already started or cancelled.`,
    leftAlone.foreign > 0 &&
      `Left as they are: ${count(leftAlone.foreign, 'trip')} of these routes made through the API.`,
    leftAlone.pastDays > 0 && `Left as they are: ${count(leftAlone.pastDays, 'day')} in the past.`,
    term.to < today && `The whole term is in the past. Today is ${today}.`,
    ...term.strayBreaks.map(({ first }) => `--except ${first} is outside the term.`),
  ].filter(Boolean);
};

import { differences } from './differences.js';
import { distinct } from '../../collections.js';

/** A child's ride moves between two trips in one step, so neither route can go ahead alone. */
const withLinkedRoutes = (routeIds, steps) => {
  const linked = new Set(routeIds);
  const links = steps.filter((step) => step.length > 1).map((step) => distinct(step, 'routeId'));
  // A set's loop also visits what is added to it meanwhile.
  for (const routeId of linked) {
    for (const id of links.filter((ids) => ids.includes(routeId)).flat()) linked.add(id);
  }
  return linked;
};

const withGuardiansOnly = ({ item, before }) => {
  const partial = { ...before, parentIds: item.parentIds };
  const aspects = differences('children', before, partial);
  return aspects.length > 0 ? [{ item: partial, before, aspects }] : [];
};

/**
 * Parts the changes that would show on a running trip from the rest. A route's line and stops are
 * shared by all its trips, so these wait with it. Who may see a child never waits.
 *
 * @returns {{lists, waiting: {routes, staff, children, routeIds: Set<string>}}}
 */
export const holdBack = (lists, steps, running) => {
  const among = (changes, ids) => {
    const wanted = new Set(ids);
    return changes.filter(({ item }) => wanted.has(item.id));
  };
  const idsOf = (changes) => changes.map(({ item }) => item.id);
  const routes = among(lists.routes, distinct(running, 'routeId'));
  const staff = among(lists.staff, [
    ...distinct(running, 'driverId'),
    ...distinct(running, 'aideId'),
  ]);
  const riderIds = running.flatMap(({ rides }) => distinct(rides, 'childId'));
  const children = new Set(
    among(lists.children, riderIds).filter(({ aspects }) =>
      aspects.some((name) => name !== 'guardians')
    )
  );
  const routeIds = withLinkedRoutes(idsOf(routes), steps);
  return {
    lists: {
      parents: lists.parents,
      children: lists.children.flatMap((change) =>
        children.has(change) ? withGuardiansOnly(change) : change
      ),
      staff: lists.staff.filter((change) => !staff.includes(change)),
      routes: lists.routes.filter(({ item }) => !routeIds.has(item.id)),
    },
    waiting: { routes, staff, children: [...children], routeIds },
  };
};

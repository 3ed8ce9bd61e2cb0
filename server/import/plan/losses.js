import { count } from '../count.js';

const SHARE_WITHOUT_ASKING = 0.1;
// On a small roster one family's everyday change is already over a tenth.
const FEW_FAMILIES = 5;

/** The ids of children who had rides to come and are not in the sheet. */
const droppedRiders = ({ sheet, tally }) =>
  [...tally.directionsOfRider.keys()].filter((id) => !sheet.children.has(id));

/** The ids of children who are not in the sheet, and now lose rides or their guardians. */
export const removedChildren = (plan) => [
  ...new Set([
    ...droppedRiders(plan).filter((id) => plan.tally.ridesOfChild.has(id)),
    ...plan.leaving.map(({ id }) => id),
  ]),
];

/** The ids of routes that had trips to come and are not in the sheet. */
export const endedRoutes = ({ routes, tally }) => {
  const kept = new Set(routes.map(({ id }) => id));
  return [...tally.tripsOfRoute.keys()].filter((id) => !kept.has(id));
};

/** `{child, parentId}` for each guardian that a child of the sheet no longer has. */
export const endedGuardianships = ({ lists }) =>
  lists.children.flatMap(({ item, before }) =>
    (before?.parentIds ?? [])
      .filter((parentId) => !item.parentIds.includes(parentId))
      .map((parentId) => ({ child: item, parentId }))
  );

/** Says why the sheets look cut short or filtered, or gives null. */
export const describeHeavyLoss = (plan) => {
  const { sheet, stored, tally, leaving } = plan;
  const riders = tally.directionsOfRider.size;
  const dropped = droppedRiders(plan).length;
  if (dropped > riders * SHARE_WITHOUT_ASKING) {
    return `This removes ${dropped} of ${count(riders, 'rider')}, which is over a tenth.`;
  }

  const isMany = (some, all) => some > Math.max(all * SHARE_WITHOUT_ASKING, FEW_FAMILIES);
  const followed = stored.children.filter(({ parentIds }) => parentIds.length > 0).length;
  if (isMany(leaving.length, followed)) {
    return `This takes ${leaving.length} of ${followed} children from their guardians, which is over a tenth.`;
  }

  const seated = new Set(sheet.seats.map(({ route, childId }) => `${route.direction} ${childId}`));
  const stranded = [...tally.directionsOfRider].filter(([id, directions]) =>
    [...directions].some((direction) => !seated.has(`${direction} ${id}`))
  ).length;
  if (isMany(stranded, riders)) {
    return `This takes every morning or every afternoon ride from ${stranded} of ${riders} riders, which is over a tenth.`;
  }

  const bereft = new Set(endedGuardianships(plan).map(({ child }) => child)).size;
  const known = stored.children.filter(({ id }) => sheet.children.has(id)).length;
  return isMany(bereft, known)
    ? `This takes a guardian from ${bereft} of ${known} children, which is over a tenth.`
    : null;
};

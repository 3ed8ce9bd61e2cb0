import { wasImported } from './ids.js';
import { distinct, indexBy } from '../../collections.js';

/**
 * The children of earlier imports who are not in the sheet and still have guardians. `leaving` lose
 * them. `staying` keep them, since a child on a bus with nobody to alert is the greater harm.
 */
export const planLeavers = async ({ sheet, stored, tally, running }, api) => {
  const absent = stored.children.filter(
    ({ id, parentIds }) => !sheet.children.has(id) && parentIds.length > 0
  );
  const described = indexBy(await api.describeChildren(distinct(absent, 'id')), 'id');
  // Guardians do not tell: a sibling who is added through the API shares the imported ones.
  const cameByImport = ({ id }) => {
    const { lastTripId, inUnfinishedChange } = described.get(id) ?? {};
    // An import that was cut off may have removed every ride.
    return (
      tally.importedRiders.has(id) ||
      (lastTripId ? wasImported({ id: lastTripId }) : inUnfinishedChange)
    );
  };
  const onBus = new Set(running.flatMap(({ rides }) => distinct(rides, 'childId')));
  const stillRides = ({ id }) =>
    onBus.has(id) || described.get(id)?.openRides > (tally.ridesOfChild.get(id)?.removed ?? 0);
  const dropped = absent.filter(cameByImport);
  return {
    leaving: dropped.filter((child) => !stillRides(child)),
    staying: dropped.filter(stillRides),
  };
};

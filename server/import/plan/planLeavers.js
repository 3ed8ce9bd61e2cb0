import { wasImported } from './ids.js';
import { distinct, indexBy } from '../../collections.js';

/**
 * The children of earlier imports who are not in the sheet and still have guardians. `leaving` lose
 * them. `staying` keep them, since a child on a bus with nobody to alert is the greater harm.
 */
export const planLeavers = async ({ sheet, stored, tally, running }, api) => {
  const absent = stored.children.filter(
    ({ id, parentIds }) =>
      !sheet.children.has(id) &&
      parentIds.length > 0 &&
      (tally.importedRiders.has(id) || parentIds.some((parentId) => wasImported({ id: parentId })))
  );
  const toCome = indexBy(await api.countRidesToCome(distinct(absent, 'id')), 'childId');
  const onBus = new Set(running.flatMap(({ rides }) => distinct(rides, 'childId')));
  const stillRides = ({ id }) =>
    onBus.has(id) || (toCome.get(id)?.rides ?? 0) > (tally.ridesOfChild.get(id)?.removed ?? 0);
  return {
    leaving: absent.filter((child) => !stillRides(child)),
    staying: absent.filter(stillRides),
  };
};

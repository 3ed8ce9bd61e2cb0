import { endGuardianships } from './endGuardianships.js';
import { compareWithStored, editedIds, idsOf, loadFinder, saveChanged } from './ownRows.js';
import { distinct } from '../collections.js';
import { insertRows } from '../db/rows.js';

const byPair = (links) => new Map(links.map((link) => [link.parentId + link.childId, link]));

const without = (links, others) =>
  [...links].filter(([pair]) => !others.has(pair)).map(([, link]) => link);

/** Gives the ids of the children whose name or school changed. */
export const saveChildren = async (tx, provider, { children }, news) => {
  const { db } = tx;
  const compared = await compareWithStored(
    db,
    provider,
    'children',
    children,
    ({ firstName, schoolName }) => ({ firstName, schoolName })
  );
  const findParent = await loadFinder(
    db,
    provider,
    'parents',
    children.flatMap(({ parentIds }) => parentIds),
    'parent'
  );
  const wanted = byPair(
    compared.flatMap(({ item, row }, index) =>
      item.parentIds.map((id) => ({
        parentId: findParent(id, `children.${index}.parentIds`).id,
        childId: row.id,
      }))
    )
  );
  await saveChanged(db, 'children', compared);

  const stored = byPair(
    await db
      .selectFrom('guardianships')
      .selectAll()
      .where('childId', 'in', idsOf(compared))
      .execute()
  );
  const added = without(wanted, stored);
  await insertRows(db, 'guardianships', added);
  await endGuardianships(tx, provider, without(stored, wanted), news);
  news.refreshParents(distinct(added, 'parentId'));
  const edited = editedIds(compared);
  news.refreshGuardiansOf(edited);
  return edited;
};

import { compareWithStored, editedIds, saveChanged } from './ownRows.js';
import { APPROACH_MINUTES } from '../../rules/limits.js';
import { resetSignIn } from '../auth/codes.js';
import { endSessions } from '../auth/sessions.js';
import { distinct } from '../collections.js';
import { Refusal } from '../refusals.js';

const requireFreePhones = async (db, compared) => {
  const rows = compared.map(({ row }) => row);
  const ownIds = new Set(distinct(rows, 'id'));
  const holders = await db
    .selectFrom('parents')
    .select(['id', 'phone'])
    .where('phone', 'in', distinct(rows, 'phone'))
    .execute();
  const others = holders.filter(({ id }) => !ownIds.has(id));
  const taken = new Set(distinct(others, 'phone'));
  for (const { externalId, phone } of rows) {
    if (taken.has(phone)) {
      const message = `The phone of parent "${externalId}" belongs to another parent, of this provider or another. A number can serve only one.`;
      throw new Refusal(409, 'phone_in_use', message);
    }
    taken.add(phone);
  }
};

export const saveParents = async (tx, provider, { parents }, news) => {
  const { db } = tx;
  const compared = await compareWithStored(
    db,
    provider,
    'parents',
    parents,
    ({ phone, displayName }) => ({ phone, displayName })
  );
  await requireFreePhones(db, compared);

  const renumbered = compared
    .filter(({ stored, row }) => stored && stored.phone !== row.phone)
    .map(({ row }) => row.id);
  if (renumbered.length > 0) {
    await endSessions(tx, renumbered);
    await resetSignIn(db, renumbered);
    // Frees the old numbers first, so that two parents can swap.
    await db
      .updateTable('parents')
      .set((eb) => ({ phone: eb.ref('id') }))
      .where('id', 'in', renumbered)
      .execute();
  }
  await saveChanged(db, 'parents', compared, {
    createdAt: tx.now(),
    language: 'en',
    approachMinutes: APPROACH_MINUTES.default,
  });
  news.refreshParents(editedIds(compared));
};

import { PREFERENCE_TYPES } from '../../rules/eventTypes.js';
import { indexBy } from '../collections.js';
import { upsertRows } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { askToRefresh } from '../feed/append.js';

export const listPreferences = async ({ db }, parent) => {
  const rows = await db
    .selectFrom('alertPreferences')
    .selectAll()
    .where('parentId', '=', parent.id)
    .execute();
  const stored = indexBy(rows, 'type');
  return PREFERENCE_TYPES.map((type) => ({ type, enabled: stored.get(type)?.enabled !== 0 }));
};

export const changePreferences = (context, parent, preferences) =>
  transact(context, async (tx) => {
    const wanted = indexBy(preferences, 'type');
    const changed = (await listPreferences(tx, parent))
      .filter(({ type, enabled }) => wanted.get(type)?.enabled === !enabled)
      .map(({ type, enabled }) => ({ parentId: parent.id, type, enabled: Number(!enabled) }));
    await upsertRows(tx.db, 'alertPreferences', changed, {
      key: ['parentId', 'type'],
      update: ['enabled'],
    });
    if (changed.length > 0) await askToRefresh(tx, [parent.id]);
    return listPreferences(tx, parent);
  });

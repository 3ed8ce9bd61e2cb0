import { RosterNews } from './RosterNews.js';
import { endGuardianships } from './endGuardianships.js';
import { lockOwn } from './lockOwn.js';
import { erasePartingAlerts } from './partingAlerts.js';
import { refuseEditsUnderWay } from './runningTrips.js';
import { saveChildren } from './saveChildren.js';
import { saveParents } from './saveParents.js';
import { saveRoutes } from './saveRoutes.js';
import { saveStaff } from './saveStaff.js';
import { lockNamedTrips, refuseStartedTrips, saveTrips } from './saveTrips.js';
import { ROSTER_LISTS } from './schemas.js';
import { lockRows } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { keepInboxItems } from '../dispatch/keepInboxItems.js';
import { required } from '../refusals.js';

/** All or nothing, and one at a time for a provider. Parents are told at the end. */
const changeRoster = (context, provider, change, telling) =>
  transact(context, async (tx) => {
    await lockRows(tx.db, 'providers', [provider.id]).select('id').execute();
    const news = new RosterNews(tx, provider);
    await change(tx, news);
    await news.tell(telling);
  });

export const saveRoster = async (context, provider, roster) => {
  const saveAll = async (tx, news) => {
    // Before any parent is locked, as a scan takes them in that order.
    const locked = await lockNamedTrips(tx.db, provider, roster);
    if (roster.refuseStarted) refuseStartedTrips(locked, roster);
    const edited = {};
    if (roster.parents) await saveParents(tx, provider, roster, news);
    if (roster.children) edited.children = await saveChildren(tx, provider, roster, news);
    if (roster.staff) edited.staff = await saveStaff(tx, provider, roster, news);
    if (roster.routes) edited.routes = await saveRoutes(tx, provider, roster, news);
    if (roster.trips || roster.removeTrips) {
      await saveTrips(tx, provider, { ...roster, locked }, news);
    }
    // Last, to leave a trip the least time in which to start unseen.
    if (roster.refuseStarted) await refuseEditsUnderWay(tx, provider, edited);
  };
  await changeRoster(context, provider, saveAll, roster);
  return Object.fromEntries(ROSTER_LISTS.map((list) => [list, roster[list]?.length ?? 0]));
};

export const removeTrip = (context, provider, id) =>
  changeRoster(context, provider, async (tx, news) => {
    const removeTrips = [id];
    const locked = await lockNamedTrips(tx.db, provider, { removeTrips });
    required(locked[0], 'trip');
    await saveTrips(tx, provider, { removeTrips, locked }, news);
  });

/** Removes a parent or a child; the tables' foreign keys take all that was stored about them. */
export const removePerson = (context, provider, table, externalId) =>
  changeRoster(context, provider, async (tx, news) => {
    const { id } = await lockOwn(tx, table, provider, externalId);
    const column = table === 'parents' ? 'parentId' : 'childId';
    const links = await tx.db
      .selectFrom('guardianships')
      .selectAll()
      .where(column, '=', id)
      .execute();
    await endGuardianships(tx, provider, links, news);
    await keepInboxItems(tx.db, column, id);
    if (table === 'children') await erasePartingAlerts(tx, id);
    await tx.db.deleteFrom(table).where('id', '=', id).execute();
    if (table === 'parents') tx.signal('sessionsEnded', [id]);
  });

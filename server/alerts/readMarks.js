/**
 * An alert is read if it has its own `readAt`, or if a mark for its parent and child goes through
 * its number. One mark spares writing to the hundreds of pages that a term's alerts lie on.
 */
import { alertFrame } from './alertView.js';
import { childlessAlerts, ownGuardianships, visibleAlerts } from '../access/guardianship.js';
import { distinct, groupsOf } from '../collections.js';
import { prepared } from '../db/prepared.js';
import { insertRows, lockParents, parseFacts } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { MAX_RESENT_ROWS, appendFrames, refreshFrame } from '../feed/append.js';
import { numberOf } from '../feed/numberedRows.js';

const marksFor = (eb, table) =>
  eb
    .selectFrom('alertReadMarks as marks')
    .whereRef('marks.childId', '=', `${table}.childId`)
    .whereRef('marks.parentId', '=', `${table}.parentId`);

/** Selects whole alerts, each with the time of the first mark through it as `markedAt`. */
export const withMarks = (alerts) =>
  alerts
    .selectAll('alerts')
    .select((eb) =>
      marksFor(eb, 'alerts')
        .select('marks.readAt')
        .whereRef('marks.through', '>=', 'alerts.number')
        .orderBy('marks.through')
        .limit(1)
        .as('markedAt')
    );

/** Makes alerts of the rows that `withMarks` selects. */
export const toAlerts = (rows) => {
  for (const row of rows) row.readAt ??= row.markedAt;
  return parseFacts(rows);
};

const lastMarked = (eb) =>
  marksFor(eb, 'guardianships').select((marks) =>
    marks.fn.coalesce(marks.fn.max('through'), marks.lit(0)).as('through')
  );

/** The `childId` and `number` of each alert that the parent may see and has not read. */
export const listUnread = prepared((db, parentId) =>
  ownGuardianships(db, parentId)
    // SQLite keeps the order of a cross join. Left to choose, it reads every alert's row.
    .crossJoin('alerts')
    .whereRef('alerts.childId', '=', 'guardianships.childId')
    .whereRef('alerts.parentId', '=', 'guardianships.parentId')
    .where('alerts.readAt', 'is', null)
    .where('alerts.number', '>', lastMarked)
    .select(['alerts.childId', 'number'])
    .unionAll(
      childlessAlerts(db, parentId).select(['childId', 'number']).where('readAt', 'is', null)
    )
);

const stampEach = async ({ db, now }, parent, alerts) =>
  parseFacts(
    await db
      .updateTable('alerts')
      .set({ readAt: now() })
      .where('parentId', '=', parent.id)
      .where('number', 'in', distinct(alerts, 'number'))
      .returningAll()
      .execute()
  );

const markAllAtOnce = async (tx, parent, unread) => {
  for (const same of groupsOf(unread, ({ childId }) => childId)) {
    const [{ childId }] = same;
    const through = same.reduce((highest, { number }) => Math.max(highest, number), 0);
    const mark = { childId, parentId: parent.id, through, readAt: tx.now() };
    await (childId ? insertRows(tx.db, 'alertReadMarks', [mark]) : stampEach(tx, parent, same));
  }
  await appendFrames(tx, [refreshFrame(parent.id)]);
};

/** Marks one alert read or, with `andOlder`, all up to it: of one child, where `childId` is given. */
export const markAlertsRead = (context, parent, { id, andOlder, childId }) =>
  transact(context, async (tx) => {
    await lockParents(tx.db, [parent.id]);
    const last = await numberOf(visibleAlerts(tx.db, parent.id), id, 'alert');
    const unread = (await listUnread(tx.db, parent.id))
      .filter(({ number }) => (andOlder ? number <= last : number === last))
      .filter((alert) => !childId || alert.childId === childId);
    if (unread.length > MAX_RESENT_ROWS) return markAllAtOnce(tx, parent, unread);
    const stamped = await stampEach(tx, parent, unread);
    await appendFrames(
      tx,
      stamped.map((alert) => alertFrame(alert, parent))
    );
  });

import { alertFrame, alertView } from './alertView.js';
import { newAlert, saveAlerts } from './saveAlerts.js';
import { SECOND } from '../../rules/durations.js';
import { concernsOwnChild, visibleAlerts } from '../access/guardianship.js';
import { countRows, lockParents, parseFacts } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { unreadFrom } from '../dispatch/thread.js';
import { resendRows } from '../feed/append.js';
import { numberOf, pageOf } from '../feed/numberedRows.js';
import { Refusal } from '../refusals.js';

export const listAlerts = async ({ db }, parent, query) => {
  const { page } = await pageOf(visibleAlerts(db, parent.id), query, 'alert');
  return parseFacts(await page.selectAll().execute()).map((alert) => alertView(alert, parent));
};

/** Marks one alert read or, with `andOlder`, all up to it: of one child, where `childId` is given. */
export const markAlertsRead = (context, parent, { id, andOlder, childId }) =>
  transact(context, async (tx) => {
    await lockParents(tx.db, [parent.id]);
    const number = await numberOf(visibleAlerts(tx.db, parent.id), id, 'alert');
    const marked = await tx.db
      .updateTable('alerts')
      .set({ readAt: tx.now() })
      .where('parentId', '=', parent.id)
      .where('number', andOlder ? '<=' : '=', number)
      .where('readAt', 'is', null)
      .where(concernsOwnChild('alerts'))
      .$if(Boolean(childId), (query) => query.where('childId', '=', childId))
      .returningAll()
      .execute();
    await resendRows(
      tx,
      parent.id,
      parseFacts(marked).map((alert) => alertFrame(alert, parent))
    );
  });

export const countUnread = async ({ db }, parent) => ({
  alerts: await countRows(visibleAlerts(db, parent.id).where('readAt', 'is', null)),
  messages: parent.messagingEnabled ? await countRows(unreadFrom(db, parent.id, 'dispatch')) : 0,
});

// Each test may cost the provider a text.
const TESTS_ALLOWED = { count: 5, withinMs: 600 * SECOND };

export const sendTestAlert = (context, parent) =>
  transact(context, async (tx) => {
    const at = tx.now();
    const recent = visibleAlerts(tx.db, parent.id)
      .where('type', '=', 'test')
      .where('at', '>', at - TESTS_ALLOWED.withinMs);
    if ((await countRows(recent)) >= TESTS_ALLOWED.count) {
      throw new Refusal(
        503,
        'busy',
        'Too many test alerts. Try again later.',
        TESTS_ALLOWED.withinMs
      );
    }
    const alert = newAlert(tx, parent, { type: 'test', at, facts: {} });
    await saveAlerts(tx, [alert]);
    return alertView(alert, parent);
  });

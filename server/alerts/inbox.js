import { alertView } from './alertView.js';
import { listUnread, toAlerts, withMarks } from './readMarks.js';
import { newAlert, saveAlerts } from './saveAlerts.js';
import { SECOND } from '../../rules/durations.js';
import { childlessAlerts, visibleAlerts } from '../access/guardianship.js';
import { countRows } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { unreadFrom } from '../dispatch/thread.js';
import { pageOf } from '../feed/numberedRows.js';
import { Refusal } from '../refusals.js';

export const listAlerts = async ({ db }, parent, query) => {
  const { page } = await pageOf(visibleAlerts(db, parent.id), query, 'alert');
  return toAlerts(await withMarks(page).execute()).map((alert) => alertView(alert, parent));
};

export const countUnread = async ({ db }, parent) => ({
  alerts: (await listUnread(db, parent.id)).length,
  messages: parent.messagingEnabled ? await countRows(unreadFrom(db, parent.id, 'dispatch')) : 0,
});

// Each test may cost the provider a text.
const TESTS_ALLOWED = { count: 5, withinMs: 600 * SECOND };

export const sendTestAlert = (context, parent) =>
  transact(context, async (tx) => {
    const at = tx.now();
    const recent = childlessAlerts(tx.db, parent.id)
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

import { apply } from '../applier/applier.js';
import { alertsAtom } from '../atoms/alerts.js';
import { request } from '../network/api.js';
import { enqueue } from '../outbox/outbox.js';
import { store } from '../store.js';
import { catchUp } from '../sync/feed.js';
import { loadOlder } from '../sync/views.js';

export const loadOlderAlerts = () => loadOlder('alerts');

export const markAlertRead = (id) => {
  const alert = store.get(alertsAtom).find((row) => row.id === id);
  if (!alert?.readAt) enqueue({ type: 'alertRead', rowId: id });
};

/** Covers what the parent can see now, and no alert that comes while the mark is on its way. */
export const markAllAlertsRead = (childId) => {
  const newest = store.get(alertsAtom).find((alert) => !childId || alert.childId === childId);
  if (newest) enqueue({ type: 'alertsRead', rowId: newest.id, number: newest.number, childId });
};

export const dismissPinned = (rideId) =>
  apply((account) => ({ ...account, dismissed: { ...account.dismissed, [rideId]: true } }));

/** The alert comes back through the feed, as a real one does. Rejects when offline. */
export const sendTestAlert = async () => {
  await request('POST', '/me/alerts/test');
  await catchUp();
};

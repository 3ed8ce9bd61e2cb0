import { v7 as newId } from 'uuid';

import { alertFrame } from './alertView.js';
import { wordAlert } from '../../rules/alertWording.js';
import { HOUR, MINUTE } from '../../rules/durations.js';
import { QUIET_TYPES } from '../../rules/eventTypes.js';
import { distinct } from '../collections.js';
import { upsertRows } from '../db/rows.js';
import { appendFrames } from '../feed/append.js';
import { wantsTexts } from '../parents/parentRows.js';
import { dropTexts, queueTexts } from '../sms/outbox.js';

/** How long each kind of news is worth a text; the outbox has a default for the rest. */
const TEXT_LIFE_MS = {
  approaching: 2 * MINUTE,
  delayed: 30 * MINUTE,
  schedule_changed: 12 * HOUR,
  cancelled: 12 * HOUR,
};

/** A guardian with the provider's settings that decide how they read an alert. */
export const asReader = (guardian, { timezone, textAlertsEnabled }) => ({
  ...guardian,
  timezone,
  textAlertsEnabled,
});

export const newAlert = (
  { now },
  reader,
  { id = null, rideId = null, childId = null, type, at, facts }
) => ({
  id: newId(),
  parentId: reader.id,
  number: null,
  childId,
  rideId,
  rideEventId: id,
  type,
  at,
  createdAt: now(),
  readAt: null,
  voided: 0,
  facts,
  reader,
});

const isTexted = ({ voided, type, reader }) =>
  !voided && !QUIET_TYPES.includes(type) && wantsTexts(reader);

const toText = (alert) => ({
  parentId: alert.parentId,
  childId: alert.childId,
  alertId: alert.id,
  lifeMs: TEXT_LIFE_MS[alert.type],
  body: wordAlert(alert, { ...alert.reader, forText: true }).body,
});

/** Stores new and withdrawn alerts with their frames and texts, after any `earlierFrames`. */
export const saveAlerts = async (tx, alerts, earlierFrames = []) => {
  const inOrder = alerts.toSorted((a, b) => a.at - b.at);
  await appendFrames(tx, [
    ...earlierFrames,
    ...inOrder.map((alert) => alertFrame(alert, alert.reader)),
  ]);
  const rows = inOrder
    // No number: the parent was deleted meanwhile.
    .filter(({ number }) => number !== null)
    .map(({ reader, markedAt, facts, ...alert }) => ({ ...alert, facts: JSON.stringify(facts) }));
  await upsertRows(tx.db, 'alerts', rows, { update: ['voided'] });
  const withdrawn = inOrder.filter(({ voided }) => voided);
  await dropTexts(tx, 'alertId', distinct(withdrawn, 'id'));
  await queueTexts(tx, inOrder.filter(isTexted).map(toText));
};

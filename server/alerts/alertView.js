import { wordAlert } from '../../rules/alertWording.js';
import { anyObject, boolean, count, instant, object, orNull, string } from '../http/schemas.js';
import { toIso } from '../instants.js';

export const alertSchema = object({
  id: string,
  number: count,
  rideId: orNull(string),
  childId: orNull(string),
  rideEventId: orNull(string),
  type: string,
  title: string,
  body: string,
  at: instant,
  createdAt: instant,
  readAt: orNull(instant),
  voided: boolean,
  facts: anyObject,
});

/** Alerts are stored as facts and worded when read, so the inbox follows a change of language. */
export const alertView = (alert, reader) => ({
  id: alert.id,
  number: alert.number,
  rideId: alert.rideId,
  childId: alert.childId,
  rideEventId: alert.rideEventId,
  type: alert.type,
  ...wordAlert(alert, reader),
  at: toIso(alert.at),
  createdAt: toIso(alert.createdAt),
  readAt: toIso(alert.readAt),
  voided: Boolean(alert.voided),
  facts: alert.facts,
});

/** A new alert takes its first frame's number as its place in the inbox. */
export const alertFrame = (alert, reader) => ({
  parentId: alert.parentId,
  kind: 'alert',
  childId: alert.childId,
  data: (seq) => {
    alert.number ??= seq;
    return alertView(alert, reader);
  },
});

import { isAlarm, isScan } from '../../../rules/eventTypes.js';

const TONES = {
  route_started: 'neutral',
  route_completed: 'neutral',
  test: 'neutral',
  approaching: 'info',
  boarded: 'info',
  dropped_off: 'success',
  delayed: 'warning',
  schedule_changed: 'warning',
  cancelled: 'warning',
  corrected: 'warning',
  boarding_missing: 'danger',
  drop_off_missing: 'danger',
};

/** The theme's tone for an event or an alert. A scan in the wrong place is never shown as routine. */
export const toneOfEvent = ({ type, facts }) =>
  TONES[type] !== 'danger' && (facts.scheduledBus || facts.wrongStop) ? 'warning' : TONES[type];

/** Why an event is struck through, as a locale key. Only a move to another bus voids a bus's own news. */
export const withdrawalKey = (event) =>
  isScan(event) || isAlarm(event) ? 'common.withdrawn' : 'common.aboutEarlierBus';

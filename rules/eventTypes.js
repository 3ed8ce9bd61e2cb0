const SCAN_TYPES = ['boarded', 'dropped_off'];

/** Raised by the server when a scan that should have come did not. */
export const ALARM_TYPES = ['boarding_missing', 'drop_off_missing'];

export const PROVIDER_EVENT_TYPES = [
  'route_started',
  ...SCAN_TYPES,
  'delayed',
  'schedule_changed',
  'cancelled',
  'route_completed',
  'corrected',
];

/** The alert types that have a toggle, in the order that Settings lists them. */
export const PREFERENCE_TYPES = [
  'approaching',
  ...SCAN_TYPES,
  ...ALARM_TYPES,
  'delayed',
  'schedule_changed',
  'cancelled',
  'route_started',
  'route_completed',
];

/** Routine news: it makes no sound and is never texted. */
export const QUIET_TYPES = ['route_started', 'route_completed'];

export const isScan = ({ type }) => SCAN_TYPES.includes(type);
export const isAlarm = ({ type }) => ALARM_TYPES.includes(type);

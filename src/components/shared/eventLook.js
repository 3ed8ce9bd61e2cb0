const LOOKS = {
  route_started: ['neutral', 'bus'],
  route_completed: ['neutral', 'flag-checkered'],
  approaching: ['info', 'map-marker-radius'],
  boarded: ['info', 'seat-passenger'],
  dropped_off: ['success', 'check-bold'],
  delayed: ['warning', 'clock-alert-outline'],
  schedule_changed: ['warning', 'calendar-edit'],
  cancelled: ['warning', 'cancel'],
  corrected: ['warning', 'pencil'],
  boarding_missing: ['danger', 'alert'],
  drop_off_missing: ['danger', 'alert'],
  test: ['neutral', 'bell-ring'],
};

/** The theme's tone for an event or an alert. A scan in the wrong place is never shown as routine. */
export const toneOfEvent = ({ type, facts }) =>
  LOOKS[type][0] !== 'danger' && (facts.scheduledBus || facts.wrongStop)
    ? 'warning'
    : LOOKS[type][0];

export const iconOfEvent = ({ type }) => LOOKS[type][1];

const stage = (headline, detail) => ({ headline, detail });

export default {
  settings: 'Settings',
  calendar: 'Calendar',
  alerts: 'Alerts',
  dispatch: 'Dispatch',
  chipUnread: '{{name}}, {{total}} unread',
  noChildren: 'No children linked yet. Your provider adds them to your account.',
  noRides: 'No rides today',
  nextRide: 'Next ride: {{when}}',
  noNextRide: 'No upcoming rides are scheduled.',
  updating: 'Updating. Last updated {{time}}',
  notUpdated: "Rides couldn't be updated, so this may be out of date.",
  openMap: 'Live map',
  openTrip: 'Trip details',
  confirmed: 'Confirmed.',
  confirmPending: 'Confirmation pending.',
  latest: 'Latest: {{event}}, {{time}}.',
  steps: { onTheWay: 'On the way', onBoard: 'On board', droppedOff: 'Dropped off' },

  theTime_one: '{{time}}',
  theTime_other: '{{time}}',
  stage: {
    scheduled: {
      headline_pickup: 'Pickup at {{time}}',
      headline_dropoff: 'Drop-off at {{time}}',
      detail: 'Scheduled at {{stop}}, bus {{bus}}.',
    },
    overdue: stage('Not started yet', 'Bus {{bus}} was due to start its route at {{start}}.'),
    onTheWay: {
      headline_pickup: 'Bus on the way',
      headline_dropoff: 'Route started',
      detail_pickup: 'Bus {{bus}}, scheduled for {{time}}.',
      detail_dropoff: 'Bus {{bus}}, scheduled for {{time}} at {{stop}}.',
    },
    pastStop: stage('Bus has passed the stop', 'Bus {{bus}}.'),
    onBoard: stage('On the bus since {{time}}', 'Boarded bus {{bus}}{{atPlace}}.'),
    onWrongBus: stage('On another bus since {{time}}', 'Boarded bus {{bus}}{{atPlace}}.'),
    droppedOff: stage('Dropped off at {{time}}', 'Got off bus {{bus}}{{atPlace}}.'),
    atWrongStop: stage('Off at another stop at {{time}}', 'Got off bus {{bus}}{{atPlace}}.'),
    boardingMissing: stage(
      'No boarding recorded',
      'Bus {{bus}}, as of {{time}}. The scan may have been missed.'
    ),
    stopMissed: stage(
      'The bus missed the stop',
      'Bus {{bus}} had not come near {{stop}} as of {{time}}. No boarding was recorded.'
    ),
    dropOffMissing: stage('No drop-off recorded', 'May still be on bus {{bus}}, as of {{time}}.'),
    endedOnBoard: stage(
      'Boarded at {{time}}',
      'Bus {{bus}} has finished its route. No drop-off scan is recorded.'
    ),
    endedUnscanned: stage('Route finished', 'Bus {{bus}}.'),
    skipped: stage('Skipped', 'Not expected on bus {{bus}} at {{time}}.'),
    cancelled: stage('Ride cancelled', 'Bus {{bus}} will not come to {{stop}} at {{time}}.'),
  },
  noScan: 'No scan is recorded.',
  routeHasNoScans: 'This route has not been reporting scans.',
  warning: {
    late: 'Running {{duration}} late.',
    cancelled: 'This ride was cancelled.',
    pendingSkip: 'Skip pending: not sent yet, so the bus still expects your child.',
    pendingUnskip: 'Change pending: not sent yet, so this ride still counts as skipped.',
  },

  noDispatch: 'If you are unsure where your child is, call the school or bus company.',
  dismissTitle: 'Dismiss this alert?',
  dismissMessage: 'Dismiss it only if you know where {{child}} is.',

  failed: {
    skipped: 'Your skip did not go through',
    confirmed: 'Your confirmation did not go through',
    undo: 'Your undo did not go through',
    ride: '{{child}} · {{ride}} · {{when}}.',
    cutoff: 'It reached your provider after the cutoff.',
    refused: 'Your provider could not accept it.',
    stillExpected: 'The bus still expects {{child}}.',
    stillSkipped: 'The bus does not expect {{child}}.',
    contact: 'Contact dispatch',
    acknowledge: 'Got it',
  },
  permission: {
    title: 'Notifications are off',
    message: 'Alerts still appear under Alerts while the app is open.',
    inBrowser: "To turn them on, allow notifications in your browser's site settings.",
    openSettings: 'Open settings',
    allow: 'Turn on',
  },
};

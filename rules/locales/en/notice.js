// A change to what the notice says needs a new NOTICE_VERSION in rules/notice.js.
export default {
  points: {
    information: {
      title: 'For information only',
      body: 'This app is not an emergency service. It cannot send help.',
    },
    estimates: {
      title: 'Arrival times are estimates',
      body: 'The bus may come earlier or later than the app says.',
    },
    alerts: {
      title: 'Alerts can be late or missing',
      body: 'While the app is closed, only text alerts arrive, and only if your provider offers them and you turn them on.',
    },
    dispatch: {
      title: 'Messages may wait',
      body: 'Dispatch may not see a message right away.',
    },
  },
  emergencyTitle: 'In an emergency',
  callNumber: 'If a child is in danger or missing, call {{number}}.',
  callLocalNumber: 'If a child is in danger or missing, call your local emergency number.',
  reachesPhonesPlace: 'That number reaches services where your phone is.',
  short: 'Not an emergency service.',
  cannotSendHelp: 'This app cannot send help.',
  adult: 'I am a parent or guardian aged 18 or over',

  screen: {
    title: 'Safety notice',
    firstTitle: 'Before you start',
    changed: 'This notice has changed. Please read it again.',
    continue: 'Continue',
    tickFirst: 'Tick the box to continue.',
    failed: "Your answer couldn't be saved. Check your connection, then tap Continue again.",
    outdated: 'Your provider uses a different version of this notice. Update the app to continue.',
    decline: 'Decline',
    declineTitle: 'Decline and sign out?',
    declineMessage:
      'The app shows rides only to a parent or guardian aged 18 or over who accepts this notice. Your child still rides as usual, and you can sign in again at any time.',
    declineConfirm: 'Sign out',
  },
  permission: {
    title: 'Notifications',
    heading: 'Know when your child gets on and off',
    why: 'Allow notifications so that the app can tell you about pickups, drop-offs and delays. You choose which ones in Settings.',
    allow: 'Allow notifications',
    later: 'Not now',
  },
};

const row = (title, description) => ({ title, description });

export default {
  title: 'Settings',
  notSaved: "This wasn't saved. Check your connection and try again.",

  delivery: {
    title: 'When the app is closed',
    textsOn: 'Alerts arrive by text message, except route start and end.',
    textsOff: 'No alerts arrive unless you turn on text alerts.',
    textsNotOffered: "No alerts arrive, because your provider doesn't offer text alerts.",
  },
  texts: row('Text alerts', 'Sent to {{phone}}. Message rates may apply. Reply STOP to end them.'),
  test: {
    ...row('Send a test alert', 'See how an alert reaches this phone.'),
    sent: 'Sent. You will find it in Alerts.',
    sentWithText: 'Sent, by text message too. You will find it in Alerts.',
    failed: "The test alert wasn't sent. Check your connection and try again.",
  },

  alerts: {
    title: 'Alerts',
    approaching: row('Bus approaching', "The bus is a few minutes from your child's stop."),
    boarded: row('Pickup and boarding', 'Your child is scanned onto the bus.'),
    dropped_off: row('Drop-off', 'Your child is scanned off the bus.'),
    boarding_missing: row('No boarding recorded', 'The bus moved on with no scan for your child.'),
    drop_off_missing: row(
      'No drop-off recorded',
      'Your child may still be on the bus. Home shows this even with the alert off.'
    ),
    delayed: row('Delays', 'The bus is 5 minutes late or more.'),
    schedule_changed: row('Schedule changes', 'A time, stop, bus or driver changes.'),
    cancelled: row('Cancellations', 'A ride is cancelled.'),
    route_started: row('Route started', 'The bus sets off. Makes no sound.'),
    route_completed: row('Route finished', 'The bus ends its route. Makes no sound.'),
  },
  approach: {
    value: 'About {{minutes}} min before',
    fewer: 'One minute less',
    more: 'One minute more',
  },

  phone: 'This phone',
  language: 'Language',
  biometrics: {
    title: 'Face or fingerprint unlock',
    available: 'Ask for it each time the app starts.',
    noHardware: 'This phone has no face or fingerprint unlock that apps can use.',
    notEnrolled: "First set up a face or fingerprint in your phone's settings.",
    expoGo: 'Works in the installed app, but not in Expo Go.',
    web: 'Works in the phone app, but not in a browser.',
    failed: "Your face or fingerprint wasn't confirmed, so nothing changed.",
  },

  help: 'Help',
  dispatch: 'Dispatch',
  notice: row('Safety notice', 'This app is not an emergency service.'),

  account: 'Account',
  export: {
    ...row('Export my data', 'Your ride decisions, messages and alerts, as a JSON file.'),
    failed: "Your data couldn't be exported. Check your connection and try again.",
  },
  signOut: {
    ...row('Sign out', 'Signed in as {{name}}, {{phone}}.'),
    question: 'Sign out?',
    effect: "Alerts stop on this phone, and your children's details are removed from it.",
    texts: 'Text alerts end too, unless you are signed in on another phone.',
    unsent_one: "1 message or ride change hasn't been sent. If you sign out now, it never will be.",
    unsent_other:
      "{{count}} messages or ride changes haven't been sent. If you sign out now, they never will be.",
    anyway: 'Sign out anyway',
  },
};

const scan = (title, body) => ({ title, body });

export default {
  ride: { pickup: 'morning ride', dropoff: 'afternoon ride' },
  atPlace: ' at {{place}}',
  route_started: {
    title: "{{child}}'s bus has started its route",
    body: "Bus {{bus}} started {{child}}'s route at {{time}}.",
  },
  route_completed: {
    title: "{{child}}'s bus has finished its route",
    body: "Bus {{bus}} finished {{child}}'s route at {{time}}.",
  },
  boarded: {
    pickup: scan(
      '{{child}} was picked up',
      '{{child}} was picked up. Boarded bus {{bus}}{{atPlace}}, {{time}}.'
    ),
    dropoff: scan('{{child}} is on the bus', '{{child}} boarded bus {{bus}}{{atPlace}}, {{time}}.'),
    wrongBusTitle: '{{child}} boarded a different bus',
  },
  dropped_off: {
    title: '{{child}} was dropped off',
    wrongStopTitle: '{{child}} got off at a different stop',
    body: '{{child}} was dropped off{{atPlace}}, {{time}}.',
  },
  wrongBus: 'Bus {{bus}} is not the scheduled bus ({{scheduledBus}}).',
  wrongStop: 'This is not the scheduled stop.',
  despiteSkip: 'This ride was marked as skipped.',
  late: 'Reported {{duration}} late.',
  approaching: {
    title: "The bus is nearing {{child}}'s stop",
    body: "Bus {{bus}} is about {{duration}} from {{child}}'s stop, around {{arrival}}. This is an estimate.",
  },
  delayed: {
    title: "{{child}}'s bus is {{duration}} late",
    body: "Bus {{bus}} is running {{duration}} late for {{child}}'s {{ride}} on {{day}}, as of {{time}}.",
  },
  cancelled: {
    title: "{{child}}'s {{ride}} is cancelled",
    body: "{{child}}'s {{ride}} on {{day}} (bus {{bus}}) is cancelled.",
  },
  schedule_changed: {
    title: "{{child}}'s schedule changed",
    body: "{{child}}'s {{ride}} on {{day}} changed.",
    removed: "{{child}}'s {{ride}} on {{day}} was removed from the schedule.",
    reinstated: 'It is no longer cancelled.',
    time: 'New time: {{to}} (was {{from}}).',
    date: 'New day: {{to}} (was {{from}}).',
    stop: 'New stop: {{to}}.',
    stopUnnamed: 'The stop changed.',
    bus: 'New bus: {{to}} (was {{from}}).',
    driver: 'New driver: {{to}}.',
    count: '{{total}} rides changed in all.',
  },
  boarding_missing: {
    title: 'No boarding recorded for {{child}}',
    body: 'No boarding was recorded for {{child}}. The scan may have been missed.',
    asOf: 'Bus {{bus}}, as of {{time}}.',
    stopMissedTitle: "The bus did not come to {{child}}'s stop",
    stopMissedBody:
      "Bus {{bus}} did not come near {{child}}'s stop, as of {{time}}. No boarding was recorded for {{child}}.",
  },
  drop_off_missing: {
    title: 'No drop-off recorded for {{child}}',
    body: 'No drop-off was recorded for {{child}}, who may still be on bus {{bus}}.',
    passed: 'The bus had passed the stop by {{time}}.',
    completed: 'The route had ended by {{time}}.',
    cancelled: 'The route had been cancelled by {{time}}.',
    silent: 'The bus is overdue and was not reporting at {{time}}.',
    advice: 'The scan may have been missed. Contact dispatch.',
  },
  corrected: {
    title: 'Correction about {{child}}',
    boarded: 'The boarding reported for {{child}} at {{scanTime}} was a mistake and is withdrawn.',
    dropped_off:
      'The drop-off reported for {{child}} at {{scanTime}} was a mistake and is withdrawn.',
    now: {
      none: 'No scan is recorded for this ride.',
      boarded: 'The last scan shows {{child}} on the bus.',
      dropped_off: 'The last scan shows {{child}} off the bus.',
    },
  },
  resolved: {
    title: 'Update about {{child}}',
    boarded: 'A scan came in: {{child}} boarded bus {{bus}} at {{scanTime}}.',
    dropped_off: 'A scan came in: {{child}} was dropped off at {{scanTime}}.',
  },
  underTitle: {
    route_started: { body: 'Bus {{bus}}, {{time}}.' },
    route_completed: { body: 'Bus {{bus}}, {{time}}.' },
    boarded: {
      pickup: { body: 'Boarded bus {{bus}}{{atPlace}}, {{time}}.' },
      dropoff: { body: 'Boarded bus {{bus}}{{atPlace}}, {{time}}.' },
    },
    dropped_off: { body: 'Got off bus {{bus}}{{atPlace}}, {{time}}.' },
    delayed: { body: 'Bus {{bus}}, {{ride}} on {{day}}, as of {{time}}.' },
    cancelled: { body: 'Bus {{bus}} on {{day}}.' },
    boarding_missing: { body: 'The scan may have been missed.' },
    drop_off_missing: { body: '{{child}} may still be on bus {{bus}}.' },
  },
  test: {
    title: 'Test alert',
    body: 'This is a test. Alerts about your children arrive like this.',
  },
};

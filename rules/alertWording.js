import { i18n, plainTranslator } from './i18n.js';
import { formatClock, formatDay, formatMinutes, formatTimeOfDay } from './time.js';

const CHANGE_FORMATS = { time: formatTimeOfDay, date: formatDay };

const describeChanges = (say, { changes = {} }, { language, forText }) =>
  Object.entries(changes).map(([field, values]) => {
    if (field === 'stop' && forText) return say('schedule_changed.stopUnnamed');
    const [from, to] = values.map((value) => CHANGE_FORMATS[field]?.(value, language) ?? value);
    return say(`schedule_changed.${field}`, { from, to });
  });

const scanRemarks = (say, facts) => [
  facts.scheduledBus && say('wrongBus'),
  facts.wrongStop && say('wrongStop'),
  facts.despiteSkip && say('despiteSkip'),
];

const plain = (type) => (say) => [say(`${type}.title`), say(`${type}.body`)];

const aboutRide = (say, facts, { language }) => {
  const ride = { ride: say(`ride.${facts.direction}`), day: formatDay(facts.date, language) };
  return (key, values) => say(key, { ...ride, ...values });
};

/** Each gives `[title, ...sentences]`; a sentence that does not apply is falsy. */
const WORDINGS = {
  route_started: plain('route_started'),
  route_completed: plain('route_completed'),
  test: plain('test'),
  boarded: (say, facts) => [
    say(facts.scheduledBus ? 'boarded.wrongBusTitle' : `boarded.${facts.direction}.title`),
    say(`boarded.${facts.direction}.body`),
    ...scanRemarks(say, facts),
  ],
  dropped_off: (say, facts) => [
    say(facts.wrongStop ? 'dropped_off.wrongStopTitle' : 'dropped_off.title'),
    say('dropped_off.body'),
    ...scanRemarks(say, facts),
  ],
  approaching: (say, facts, reader) => {
    const duration = formatMinutes(facts.minutes, reader.language);
    const arrival = formatClock(facts.arrivesAt, reader);
    return [say('approaching.title'), say('approaching.body', { duration, arrival })];
  },
  delayed: (say, facts, reader) => {
    const sayOfRide = aboutRide(say, facts, reader);
    const duration = formatMinutes(facts.minutes, reader.language);
    return [sayOfRide('delayed.title', { duration }), sayOfRide('delayed.body', { duration })];
  },
  cancelled: (say, facts, reader) => plain('cancelled')(aboutRide(say, facts, reader)),
  schedule_changed: (say, facts, reader) => [
    say('schedule_changed.title'),
    aboutRide(say, facts, reader)(`schedule_changed.${facts.removed ? 'removed' : 'body'}`),
    facts.reinstated && say('schedule_changed.reinstated'),
    ...describeChanges(say, facts, reader),
    facts.ridesChanged > 1 && say('schedule_changed.count', { total: facts.ridesChanged }),
  ],
  boarding_missing: (say, facts) =>
    facts.stopMissed
      ? [say('boarding_missing.stopMissedTitle'), say('boarding_missing.stopMissedBody')]
      : [...plain('boarding_missing')(say), say('boarding_missing.asOf')],
  drop_off_missing: (say, facts) => [
    ...plain('drop_off_missing')(say),
    say(`drop_off_missing.${facts.cause}`),
    say('drop_off_missing.advice'),
  ],
  corrected: (say, facts, reader) => {
    const scanTime = formatClock(facts.scanAt, reader);
    return facts.resolves
      ? [say('resolved.title'), say(`resolved.${facts.scanType}`, { scanTime })]
      : [
          say('corrected.title'),
          say(`corrected.${facts.scanType}`, { scanTime }),
          say(`corrected.now.${facts.lastScanType ?? 'none'}`),
        ];
  },
};

/**
 * The words of an alert or a timeline event, for the inbox, a notification or a text message.
 * With `forText` they name no stop and leave out the provider's note, which might.
 *
 * @param {{type: string, at: string | number, facts: object}} alert
 * @param {{language: string, timezone: string, forText?: boolean}} reader
 * @returns {{title: string, body: string}}
 */
export const wordAlert = ({ type, at, facts }, reader) => {
  const { language, forText } = reader;
  const t = plainTranslator(language);
  const place = forText && !facts.atSchool ? null : facts.place;
  const common = {
    child: facts.child,
    bus: facts.bus,
    scheduledBus: facts.scheduledBus,
    time: formatClock(at, reader),
    atPlace: place ? t('alerts.atPlace', { place }) : '',
  };
  const say = (key, values) => {
    const short = reader.underTitle && `alerts.underTitle.${key}`;
    return t(short && i18n.exists(short) ? short : `alerts.${key}`, { ...common, ...values });
  };
  const [title, ...sentences] = WORDINGS[type](say, facts, reader);
  const late =
    facts.lateMinutes && say('late', { duration: formatMinutes(facts.lateMinutes, language) });
  return { title, body: [...sentences, late, !forText && facts.note].filter(Boolean).join(' ') };
};

/** As `wordAlert`, for a place that shows the title too, so that the body need not repeat it. */
export const wordUnderTitle = (alert, reader) => wordAlert(alert, { ...reader, underTitle: true });

import { MINUTE } from './durations.js';
import { isAlarm } from './eventTypes.js';
import { translator } from './i18n.js';
import { isOver } from './rideStatus.js';
import { formatClock, formatMinutes } from './time.js';

const OVERDUE_AFTER_MS = 5 * MINUTE;

/** Each stage's tone, and how many of the three steps (on the way, on board, dropped off) it has reached. */
const STAGES = {
  scheduled: { tone: 'neutral', step: 0 },
  overdue: { tone: 'warning', step: 0 },
  onTheWay: { tone: 'info', step: 1 },
  pastStop: { tone: 'neutral', step: 1 },
  onBoard: { tone: 'info', step: 2 },
  onWrongBus: { tone: 'warning', step: 2 },
  droppedOff: { tone: 'success', step: 3 },
  atWrongStop: { tone: 'warning', step: 3 },
  boardingMissing: { tone: 'danger', step: 1 },
  stopMissed: { tone: 'danger', step: 1 },
  dropOffMissing: { tone: 'danger', step: 2 },
  endedOnBoard: { tone: 'neutral', step: 2 },
  endedUnscanned: { tone: 'neutral', step: null },
  skipped: { tone: 'neutral', step: null },
  cancelled: { tone: 'warning', step: null },
};

const AWAITING_SCAN = ['pastStop', 'endedUnscanned'];

const isOverdue = ({ startsAt, delayMinutes }, now) =>
  now > Date.parse(startsAt) + (delayMinutes ?? 0) * MINUTE + OVERDUE_AFTER_MS;

/** A scan outranks the ride's state: a child on a cancelled bus is still on that bus. */
const stageOf = (ride, { now, isPastStop }) => {
  const { childStatus, state, statusEvent } = ride;
  if (childStatus === 'drop_off_missing') return 'dropOffMissing';
  if (childStatus === 'dropped_off')
    return statusEvent.facts.wrongStop ? 'atWrongStop' : 'droppedOff';
  if (childStatus === 'on_board') {
    if (statusEvent.facts.scheduledBus) return 'onWrongBus';
    return state === 'completed' ? 'endedOnBoard' : 'onBoard';
  }
  if (childStatus === 'boarding_missing') {
    return statusEvent.facts.stopMissed ? 'stopMissed' : 'boardingMissing';
  }
  if (state === 'cancelled') return 'cancelled';
  if (childStatus === 'skipped') return 'skipped';
  if (state === 'completed') return 'endedUnscanned';
  if (state === 'active') return isPastStop ? 'pastStop' : 'onTheWay';
  return isOverdue(ride, now) ? 'overdue' : 'scheduled';
};

/** The provider's own reason, such as "Snow day.", while its event is the latest. */
const noteOn = (type, { lastEvent }) => lastEvent?.type === type && lastEvent.facts.note;

const joined = (...sentences) => sentences.filter(Boolean).join(' ');

const warningsOf = (ride, stage, say, language) => {
  const facts = ride.statusEvent?.facts ?? {};
  const isRiding = STAGES[stage].step !== null && ride.childStatus !== 'dropped_off';
  // The delay is the scheduled bus's.
  const isLate = ride.delayMinutes > 0 && !isOver(ride) && isRiding && !facts.scheduledBus;
  return [
    facts.scheduledBus && say('alerts.wrongBus'),
    facts.wrongStop && say('alerts.wrongStop'),
    facts.despiteSkip && say('alerts.despiteSkip'),
    ride.childStatus === 'on_board' && ride.state === 'cancelled' && say('home.warning.cancelled'),
    isLate &&
      joined(
        say('home.warning.late', { duration: formatMinutes(ride.delayMinutes, language) }),
        noteOn('delayed', ride)
      ),
    ride.pendingChange === 'skipped' && say('home.warning.pendingSkip'),
    ride.pendingChange &&
      ride.pendingChange !== 'skipped' &&
      ride.childStatus === 'skipped' &&
      say('home.warning.pendingUnskip'),
  ].filter(Boolean);
};

/**
 * Where the child is on one ride, as a card says it. It claims only what a scan or the provider
 * reported.
 *
 * @param {object} ride
 * @param {{language: string, timezone: string, now: number, isPastStop?: boolean}} reader
 * @returns {{headline: string, detail: string, warnings: string[], tone: string, step: ?number}}
 */
export const summarizeRide = (ride, reader) => {
  const t = translator(reader.language);
  const { statusEvent, direction } = ride;
  const facts = statusEvent?.facts ?? {};
  // Spanish says "la 1:05" but "las 2:05".
  const timeOf = (instant) => {
    const time = formatClock(instant, reader);
    return t('home.theTime', { time, count: parseInt(time, 10) });
  };
  const replace = {
    bus: facts.bus ?? ride.vehicleNumber,
    scheduledBus: facts.scheduledBus,
    stop: ride.stop.name,
    atPlace: facts.place ? t('alerts.atPlace', { place: facts.place }) : '',
    time: timeOf(statusEvent?.at ?? ride.scheduledAt),
    start: timeOf(ride.startsAt),
  };
  const say = (key, values) => t(key, { context: direction, replace: { ...replace, ...values } });
  const stage = stageOf(ride, reader);
  const isUnscanned = !statusEvent && ride.route?.expectsScan?.boarded === false;
  const isAwaitingScan =
    AWAITING_SCAN.includes(stage) || (stage === 'onTheWay' && direction === 'dropoff');
  return {
    ...STAGES[stage],
    // Steps that will never fill would say that the child did not board.
    ...(isUnscanned && { step: null }),
    headline: say(`home.stage.${stage}.headline`),
    detail: joined(
      say(`home.stage.${stage}.detail`),
      isAwaitingScan && say(isUnscanned ? 'home.routeHasNoScans' : 'home.noScan'),
      stage === 'cancelled' && noteOn('cancelled', ride)
    ),
    warnings: warningsOf(ride, stage, say, reader.language),
  };
};

/**
 * The ride's last event, for a line under its status; null where the status already says it or has
 * overtaken it. A scan that arrives late resolves an alarm whose own time is later.
 */
export const eventBesideStatus = (ride) => {
  const { lastEvent, statusEvent } = ride;
  if (!lastEvent || lastEvent.id === statusEvent?.id || isAlarm(lastEvent)) return null;
  const isNoLongerComing = isOver(ride) || ride.childStatus === 'dropped_off';
  return lastEvent.type === 'approaching' && isNoLongerComing ? null : lastEvent;
};

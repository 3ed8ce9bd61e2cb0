import { isCorrection } from './eventLog.js';
import { isScan } from '../../rules/eventTypes.js';
import { groupsOf } from '../collections.js';

// Short transactions keep one snow day from holding up everyone else's alerts.
const RIDES_PER_TRANSACTION = 80;
const USUAL_RIDERS = 40;

/**
 * A batch is judged whole although it is stored in parts: corrections go before the scans they
 * withdraw, wrong-bus scans before the end of any trip, and each trip's events in time order.
 */
const inStoringOrder = (entries) => {
  const isOnWrongBus = ({ ride, trip }) => Boolean(ride) && ride.tripId !== trip.id;
  const corrections = entries.filter(isCorrection);
  const others = entries.filter((entry) => !isCorrection(entry)).sort((a, b) => a.at - b.at);
  const trips = groupsOf(others, ({ ride, trip }) => ride?.tripId ?? trip.id);
  return [
    ...corrections,
    ...trips.sort((a, b) => b.some(isOnWrongBus) - a.some(isOnWrongBus)).flat(),
  ];
};

const intoParts = (entries) => {
  const parts = [];
  let room = 0;
  for (const entry of entries) {
    if (room <= 0) {
      parts.push([]);
      room = RIDES_PER_TRANSACTION;
    }
    const previous = parts.at(-1).at(-1);
    const isLoaded = previous?.trip === entry.trip && !previous.ride;
    parts.at(-1).push(entry);
    room -= entry.ride || isLoaded ? 1 : USUAL_RIDERS;
  }
  return parts;
};

const isAboutOwnTripOnly = (entry) => !isScan(entry) && !isCorrection(entry);

const areUnrelated = (some, others) =>
  [...some, ...others].every(isAboutOwnTripOnly) &&
  !some.some((entry) => others.some(({ trip }) => trip.id === entry.trip.id));

/**
 * A batch as rounds, to be stored one after another. A round has up to `width` parts whose order does
 * not matter, each for one transaction.
 */
export const intoRounds = (entries, width) => {
  const rounds = [];
  for (const part of intoParts(inStoringOrder(entries))) {
    const last = rounds.at(-1);
    if (last?.length < width && areUnrelated(last.flat(), part)) last.push(part);
    else rounds.push([part]);
  }
  return rounds;
};

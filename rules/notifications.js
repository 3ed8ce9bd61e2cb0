import { SECOND } from './durations.js';
import { isAlarm, isScan, QUIET_TYPES } from './eventTypes.js';

/** Alerts this close together are one upload. */
const BURST_MS = SECOND;
/** Alerts of one type this close together are one piece of news: siblings, or a snow day. */
const SAME_NEWS_MS = 30 * SECOND;

const NAMED_CHANNELS = { drop_off_missing: 'urgent', message: 'dispatch' };

const urgencyOf = ({ type, facts }) => {
  if (type === 'drop_off_missing') return 3;
  return type === 'boarding_missing' || facts?.scheduledBus || facts?.wrongStop ? 2 : 1;
};

const isAnswered = (alarm, news) =>
  news.some(
    (later) =>
      later.rideId === alarm.rideId &&
      later.number > alarm.number &&
      (later.type === 'dropped_off' ||
        later.facts?.resolves ||
        (isScan(later) && alarm.type === 'boarding_missing'))
  );

const byImportance = (a, b) =>
  urgencyOf(b) - urgencyOf(a) || new Date(b.at) - new Date(a.at) || b.number - a.number;

const drownsOut = (sound, item, now) => {
  if (urgencyOf(item) > sound.urgency) return false;
  const sameNews = sound.type === item.type && item.type !== 'test';
  return now - sound.at < (sameNews ? SAME_NEWS_MS : BURST_MS);
};

/** An alert reported late is seldom alone, so it is worth a moment's wait for the rest. */
export const comesInBursts = ({ facts }) => Boolean(facts?.lateMinutes);

/**
 * Gives each alert or reply (type `message`) its channel. All are shown, but only a ride's most
 * urgent or else newest one may sound, and not if it repeats a sound that was just made.
 *
 * @param {{id, type, at, number, rideId?, facts?}[]} news what arrived together
 * @param {object[]} earlierSounds `sounds` from the call before
 * @returns {{channels: Map<string, string>, sounds: object[]}} channels by id
 */
export const chooseChannels = (news, earlierSounds, now) => {
  const channels = new Map(news.map(({ id }) => [id, 'quiet']));
  const earlier = earlierSounds.filter(({ at }) => Math.abs(now - at) < SAME_NEWS_MS);
  const made = [];
  const rides = new Set();
  const audible = news.filter(
    (item) => !QUIET_TYPES.includes(item.type) && !(isAlarm(item) && isAnswered(item, news))
  );
  for (const item of audible.sort(byImportance)) {
    const ride = item.rideId ?? item.type;
    const repeats =
      rides.has(ride) ||
      made.some(({ type }) => type === item.type) ||
      earlier.some((sound) => drownsOut(sound, item, now));
    rides.add(ride);
    if (repeats) continue;
    channels.set(item.id, NAMED_CHANNELS[item.type] ?? 'rides');
    made.push({ type: item.type, urgency: urgencyOf(item), at: now });
  }
  return { channels, sounds: [...earlier, ...made] };
};

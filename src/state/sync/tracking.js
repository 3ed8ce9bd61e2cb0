// Follows the bus of each active ride: its positions, and an ETA for the newest.
import { HOUR } from '../../../rules/durations.js';
import { ETA_PAUSE_MS, isEtaOutdated } from '../../../rules/etaAge.js';
import { pickEntries } from '../applier/changes.js';
import { activeRidesAtom } from '../atoms/rides.js';
import { etasAtom, positionsAtom } from '../atoms/tracking.js';
import { serverNow } from '../clock.js';
import { get } from '../network/api.js';
import { patch, store } from '../store.js';

/** By ride: whether an ETA is being fetched or was just now, and whether a fix came since. */
const followed = new Map();

const fetchEta = async (rideId) => {
  try {
    const { arrivesAt, recordedAt } = await get(`/rides/${rideId}/eta`);
    return { arrivesAt: Date.parse(arrivesAt), recordedAt: Date.parse(recordedAt) };
  } catch (error) {
    // A bus that leaves the route after the stop is not coming back to it.
    const passed = Boolean(
      error.code === 'stop_passed' || error.reply?.passed || store.get(etasAtom)[rideId]?.passed
    );
    return error.status === 409 ? { refusal: error.code, passed } : { failed: true, passed };
  }
};

const updateEta = async (rideId) => {
  const ride = followed.get(rideId);
  ride.outdated = ride.busy;
  const askedFrom = store.get(positionsAtom)[rideId];
  if (ride.busy || !isEtaOutdated(store.get(etasAtom)[rideId], askedFrom)) return;
  ride.busy = true;
  const eta = await fetchEta(rideId);
  if (followed.get(rideId) !== ride) return;
  patch(etasAtom, { [rideId]: { ...eta, askedFrom } });
  const release = () => {
    ride.busy = false;
    if (ride.outdated) updateEta(rideId);
  };
  ride.timer = setTimeout(release, ETA_PAUSE_MS);
};

export const receivePosition = ({ rideId, lat, lng, heading, speedKph, ...fix }) => {
  const recordedAt = Date.parse(fix.recordedAt);
  // A fix from the future would outrank every true one after it.
  if (!followed.has(rideId) || recordedAt > serverNow() + HOUR) return;
  const last = store.get(positionsAtom)[rideId];
  if (!last || recordedAt > last.recordedAt) {
    const position = { lat, lng, heading: heading ?? last?.heading ?? null, speedKph, recordedAt };
    patch(positionsAtom, { [rideId]: position });
  }
  updateEta(rideId);
};

export const subscribeAgain = (socket) =>
  followed.forEach((_, rideId) => socket.send('subscribe', { rideId }));

const follow = (socket, rideIds) => {
  for (const [rideId, { timer }] of followed) {
    if (rideIds.includes(rideId)) continue;
    clearTimeout(timer);
    followed.delete(rideId);
    socket.send('unsubscribe', { rideId });
  }
  for (const rideId of rideIds.filter((id) => !followed.has(id))) {
    followed.set(rideId, { busy: false, outdated: false });
    socket.send('subscribe', { rideId });
  }
  for (const byRide of [positionsAtom, etasAtom]) {
    store.set(byRide, (values) => pickEntries(values, (_, rideId) => followed.has(rideId)));
  }
};

export const startTracking = (socket) => {
  const followActive = () =>
    follow(
      socket,
      store.get(activeRidesAtom).map(({ id }) => id)
    );
  followActive();
  return [store.sub(activeRidesAtom, followActive), () => follow(socket, [])];
};

import { selectTrips, withPlans } from './plans.js';
import { HOUR, SECOND } from '../../rules/durations.js';

// Changes are signalled; this bounds the harm of a signal that is lost.
const MAX_AGE_MS = 15 * SECOND;
// A trip that nobody completed must not show its parents where the bus goes for ever.
const LONGEST_TRIP_MS = 6 * HOUR;

const loadActiveTrips = async ({ db, now, tracks }, providerId) => {
  const rows = await selectTrips(db)
    .where('activeSince', 'is not', null)
    .where('trips.providerId', '=', providerId)
    .orderBy('activeSince')
    .execute();
  const trips = await withPlans(db, rows);
  const untracked = trips.map(({ id }) => id).filter((id) => !tracks.get(id));
  for (const track of (await tracks.latest(db, untracked)).values()) if (track) tracks.offer(track);
  const running = trips.filter(({ activeSince }) => now() - activeSince < LONGEST_TRIP_MS);
  return {
    byId: new Map(trips.map((trip) => [trip.externalId, trip])),
    // Where a bus has two, the one that started last.
    byVehicle: new Map(running.map((trip) => [trip.vehicleNumber, trip])),
  };
};

/** Each provider's active trips, kept in memory so that a fix needs no query. */
export class ActiveTrips {
  #byProvider = new Map();

  /** @returns {Promise<{byId: Map<string, object>, byVehicle: Map<string, object>}>} */
  of(context, providerId) {
    const held = this.#byProvider.get(providerId);
    if (held && context.now() - held.loadedAt < MAX_AGE_MS) return held.trips;
    const trips = loadActiveTrips(context, providerId);
    this.#byProvider.set(providerId, { trips, loadedAt: context.now() });
    trips.catch(() => this.forget([providerId]));
    return trips;
  }

  /** Forgets what it holds of a provider, if that lacks one of these active trips. */
  async expect(providerId, trips) {
    const held = await this.#byProvider.get(providerId)?.trips;
    if (trips.some(({ externalId }) => !held?.byId.has(externalId))) this.forget([providerId]);
  }

  forget(providerIds = [...this.#byProvider.keys()]) {
    for (const providerId of providerIds) this.#byProvider.delete(providerId);
  }
}

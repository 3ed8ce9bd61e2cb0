import { prepared } from '../db/prepared.js';

/**
 * @typedef {object} Track what is known of an active trip's bus
 * @property {string} tripId
 * @property {{lat: number, lng: number, heading: ?number, speedKph: ?number, recordedAt: number}} fix
 * @property {object} progress how far along its route it is
 * @property {number[]} passedAt see `recordVisits`
 * @property {string} visits see `recordVisits`
 * @property {object[]} doubted the latest fixes in a row that were too far from `fix` to believe
 */

const loadSaved = prepared((db, tripIds) =>
  db.selectFrom('vehiclePositions').selectAll().where('tripId', 'in', [tripIds])
);

/** Each active trip's track, in memory on every node. The database has a copy a moment older. */
export class Tracks {
  #byTrip = new Map();
  /** Trips whose fixes this node has taken since it last saved them, by id. */
  unsaved = new Map();

  get(tripId) {
    return this.#byTrip.get(tripId);
  }

  get tripIds() {
    return [...this.#byTrip.keys()];
  }

  /** Keeps a track unless it holds a newer one. Says whether the bus has moved on. */
  offer(track) {
    const heldAt = this.get(track.tripId)?.fix.recordedAt ?? -Infinity;
    if (track.fix.recordedAt >= heldAt) this.#byTrip.set(track.tripId, track);
    return track.fix.recordedAt > heldAt;
  }

  forget(tripIds) {
    for (const tripId of tripIds) {
      this.#byTrip.delete(tripId);
      this.unsaved.delete(tripId);
    }
  }

  /** The newer of memory and the database for each trip: a restart or another node may be ahead. */
  async latest(db, tripIds) {
    const saved = await loadSaved(db, tripIds);
    const tracks = new Map(tripIds.map((tripId) => [tripId, this.get(tripId)]));
    for (const { tripId, recordedAt, track } of saved) {
      if (recordedAt > (this.get(tripId)?.fix.recordedAt ?? 0))
        tracks.set(tripId, JSON.parse(track));
    }
    return tracks;
  }
}

import { LRUCache } from 'lru-cache';

import { instantOf } from '../rules/time.js';

// The frames of one batch repeat a few instants thousands of times.
const recent = new LRUCache({ max: 500, memoMethod: (ms) => new Date(ms).toISOString() });

/** Instants are stored as milliseconds and sent as ISO 8601 in UTC. */
export const toIso = (ms) => (ms == null ? null : recent.memo(ms));

const scheduled = new LRUCache({
  max: 100_000,
  memoMethod: (key) => instantOf(...key.split(' ')),
});

/** A timetable's date and time as an instant. Remembered: zone lookups are slow, and repeat. */
export const scheduledInstant = (date, time, timezone) =>
  scheduled.memo(`${date} ${time} ${timezone}`);

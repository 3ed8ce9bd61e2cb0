/** The log of what each provider has posted, under its own ids. */
import { isScan } from '../../rules/eventTypes.js';
import { distinct, indexBy } from '../collections.js';
import { prepared } from '../db/prepared.js';
import { insertNewRows, selectOwn } from '../db/rows.js';

export const isCorrection = ({ type }) => type === 'corrected';

const postedIds = (entries, field = 'id') => entries.map(({ posted }) => posted[field]);

/** Which of these entries' ids the log already holds. */
export const findLogged = async (db, provider, entries) => {
  if (entries.length === 0) return new Set();
  const rows = await selectOwn(db, 'providerEvents', provider.id, postedIds(entries))
    .select('externalId')
    .execute();
  return new Set(distinct(rows, 'externalId'));
};

/** Gives the entries that were new. The unique key decides, whatever other nodes are doing. */
export const logNew = async (db, provider, entries) => {
  const rows = entries.map((entry) => ({
    providerId: provider.id,
    externalId: entry.posted.id,
    type: entry.type,
    at: entry.at,
    receivedAt: entry.receivedAt,
    scannedRideId: isScan(entry) ? entry.ride.id : null,
    voids: isCorrection(entry) ? entry.posted.voids : null,
  }));
  const stored = await insertNewRows(db, 'providerEvents', rows, 'externalId');
  const ids = new Set(distinct(stored, 'externalId'));
  return entries.filter(({ posted }) => ids.has(posted.id));
};

/** The logged events that these entries withdraw, with their ride and its trip, by id. */
export const findWithdrawn = async (db, provider, entries) => {
  const ids = postedIds(entries.filter(isCorrection), 'voids');
  if (ids.length === 0) return new Map();
  const rows = await selectOwn(db, 'providerEvents', provider.id, ids)
    .leftJoin('rides', 'rides.id', 'scannedRideId')
    .select(['externalId', 'type', 'scannedRideId', 'tripId'])
    .execute();
  return indexBy(rows, 'externalId');
};

const loadCorrectionsOf = prepared((db, providerId, scanIds) =>
  db
    .selectFrom('providerEvents')
    .selectAll()
    .where('providerId', '=', providerId)
    .where('voids', 'in', [scanIds])
);

/** These entries' corrections, and those that came before their scans, by the scan's id. */
export const findCorrections = async (db, provider, entries) => {
  const corrections = new Map(
    entries.filter(isCorrection).map((entry) => [entry.posted.voids, entry])
  );
  const scanIds = postedIds(entries.filter(isScan));
  if (scanIds.length === 0) return corrections;
  const early = await loadCorrectionsOf(db, provider.id, scanIds);
  for (const { externalId: id, voids, ...logged } of early) {
    if (!corrections.has(voids)) corrections.set(voids, { ...logged, posted: { id } });
  }
  return corrections;
};

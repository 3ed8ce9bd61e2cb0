import { alertApproach } from './approaching.js';
import { loadBuses } from './loadBuses.js';
import { nextAlarm } from './missingScans.js';
import { SECOND } from '../../rules/durations.js';
import { distinct } from '../collections.js';
import { prepared } from '../db/prepared.js';
import { lockTrips } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { RideJournal } from '../events/RideJournal.js';
import { giveWay } from '../turns.js';

const RIDES_PER_TRANSACTION = 25;
const RETRY_MS = 3 * SECOND;

const judge = (journal, ride, bus, now) => {
  alertApproach(journal, ride, bus, now);
  const alarm = nextAlarm(ride, bus);
  ride.checkAt = alarm?.dueAt > now ? alarm.dueAt : null;
  if (!alarm || ride.checkAt) return;
  const event = journal.addEvent(ride, { type: alarm.type, facts: alarm.facts });
  journal.alert(ride, event);
  journal.reportToProvider(ride, alarm.type, event);
};

const dueRides = (db, now) =>
  db.selectFrom('rides').select(['id', 'tripId']).where('checkAt', '<=', now);

const loadLongestDue = prepared((db, now) =>
  dueRides(db, now).orderBy('checkAt').limit(RIDES_PER_TRANSACTION)
);
const loadStillDue = prepared((db, now, ids) => dueRides(db, now).where('id', 'in', [ids]));

// Whichever node locks the trip first does the work; the next finds nothing due.
const checkRides = async (tx, candidates) => {
  await lockTrips(tx.db, distinct(candidates, 'tripId'));
  const due = await loadStillDue(tx.db, tx.now(), distinct(candidates, 'id'));
  const journal = await RideJournal.open(tx, distinct(due, 'id'));
  const buses = await loadBuses(tx, journal.rides);
  for (const ride of journal.rides) {
    judge(journal, ride, buses.get(ride.wrongTripId) ?? buses.get(ride.tripId), tx.now());
  }
  await journal.save();
};

// One ride that cannot be judged must not hold up every other child's alarm.
const checkOrPutOff = async (context, candidates) => {
  try {
    await transact(context, (tx) => checkRides(tx, candidates));
  } catch (error) {
    if (candidates.length > 1) {
      for (const candidate of candidates) await checkOrPutOff(context, [candidate]);
      return;
    }
    const [{ id }] = candidates;
    context.log.error({ err: error, rideId: id }, 'a ride could not be judged');
    await context.db
      .updateTable('rides')
      .set({ checkAt: context.now() + RETRY_MS })
      .where('id', '=', id)
      .execute();
  }
};

/**
 * Raises the alerts that the server works out. A ride's `checkAt` says when to look at it next, and
 * is in the database, so nothing that falls due is lost with a process.
 */
export const watchRides = async (context) => {
  for (;;) {
    const candidates = await loadLongestDue(context.db, context.now());
    if (candidates.length > 0) await checkOrPutOff(context, candidates);
    if (candidates.length < RIDES_PER_TRANSACTION) return;
    await giveWay();
  }
};

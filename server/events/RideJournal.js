import { v7 as newId } from 'uuid';

import { foldRide } from '../../rules/rideStatus.js';
import { guardiansOfRiders } from '../access/guardianship.js';
import { toAlerts, withMarks } from '../alerts/readMarks.js';
import { asReader, newAlert, saveAlerts } from '../alerts/saveAlerts.js';
import { distinct, groupBy, pick } from '../collections.js';
import { prepared } from '../db/prepared.js';
import { upsertRows } from '../db/rows.js';
import { together } from '../db/together.js';
import { addInboxItems } from '../dispatch/addInboxItems.js';
import { toIso } from '../instants.js';
import { loadEvents } from '../rides/readRides.js';
import { loadRides, rideForProvider } from '../rides/rideRows.js';
import { eventView, rideFrame } from '../rides/rideView.js';

const FIXED_COLUMNS = ['id', 'tripId', 'childId', 'stopId', 'date', 'scheduledTime'];
const FOLDED_COLUMNS = [
  'state',
  'delayMinutes',
  'statusEvent',
  'lastEvent',
  'wrongTripId',
  'checkAt',
];

/** What every alert about a ride may need to say. */
export const rideFacts = ({ childName, vehicleNumber, direction, date }) => ({
  child: childName,
  bus: vehicleNumber,
  direction,
  date,
});

const loadAlerts = prepared((db, rideIds) =>
  withMarks(db.selectFrom('alerts').where('rideId', 'in', [rideIds]))
);

const refold = (ride) => {
  const { state, delayMinutes, statusEvent, lastEvent, lastScan } = foldRide(
    ride.state,
    ride.events
  );
  const toColumn = (event) => event && JSON.stringify(eventView(event));
  Object.assign(ride, {
    state,
    delayMinutes,
    statusEvent: toColumn(statusEvent),
    lastEvent: toColumn(lastEvent),
    wrongTripId: lastScan && lastScan.scannedTripId !== ride.tripId ? lastScan.scannedTripId : null,
  });
};

/**
 * The one way that rides change. It loads some rides with their `events`, `alerts` and `guardians`,
 * gathers what happens to them, and saves it all in the caller's transaction: events, the folded
 * status, alerts, frames, texts and the provider's exceptions. The caller holds the trips' locks.
 */
export class RideJournal {
  #tx;
  #changedEvents = new Set();
  #changedAlerts = new Set();
  #exceptions = [];

  constructor(tx, rides) {
    this.#tx = tx;
    this.rides = rides;
  }

  static async open(tx, rideIds) {
    const [rides, eventRows, alertRows, guardians] = await together(tx.db, (db) =>
      [loadRides, loadEvents, loadAlerts, guardiansOfRiders].map((load) => load(db, rideIds))
    );
    const byRide = (rows) => groupBy(rows, ({ rideId }) => rideId);
    const [events, alerts] = [byRide(eventRows), byRide(toAlerts(alertRows))];
    for (const ride of rides) {
      ride.events = events.get(ride.id) ?? [];
      ride.alerts = alerts.get(ride.id) ?? [];
      ride.guardians = guardians.get(ride.childId) ?? [];
    }
    return new RideJournal(tx, rides);
  }

  addEvent(ride, { facts, ...fields }) {
    const now = this.#tx.now();
    const event = {
      id: newId(),
      rideId: ride.id,
      sourceId: null,
      at: now,
      receivedAt: now,
      delayMinutes: null,
      message: null,
      scannedTripId: null,
      voided: 0,
      ...fields,
      facts: { ...rideFacts(ride), ...facts },
    };
    ride.events.push(event);
    this.#changedEvents.add(event);
    return event;
  }

  changeEvent(event, changes) {
    this.#changedEvents.add(Object.assign(event, changes));
  }

  /** Alerts those of `guardians` who have this type switched on. */
  alert(ride, event, { guardians = ride.guardians, facts = event.facts } = {}) {
    for (const guardian of guardians) {
      if (guardian.mutedTypes.includes(event.type)) continue;
      const alert = newAlert(this.#tx, asReader(guardian, ride), {
        ...event,
        facts,
        childId: ride.childId,
      });
      ride.alerts.push(alert);
      this.#changedAlerts.add(alert);
    }
  }

  /** The ride's present guardians who have an alert of this event. */
  alertedOf(ride, event) {
    const told = distinct(
      ride.alerts.filter(({ rideEventId }) => rideEventId === event.id),
      'parentId'
    );
    return ride.guardians.filter(({ id }) => told.includes(id));
  }

  withdraw(ride, event) {
    this.changeEvent(event, { voided: 1 });
    for (const alert of ride.alerts.filter(({ rideEventId }) => rideEventId === event.id)) {
      // A former guardian's frame is never shown, so any language will do for it.
      const guardian = ride.guardians.find(({ id }) => id === alert.parentId) ?? { language: 'en' };
      this.#changedAlerts.add(
        Object.assign(alert, { voided: 1, reader: asReader(guardian, ride) })
      );
    }
  }

  reportToProvider(ride, type, { at, facts }) {
    const data = {
      type,
      ...rideForProvider(ride),
      at: toIso(at),
      place: facts.place ?? (facts.wrongStop ? null : ride.stopName),
      scannedVehicleNumber: facts.bus,
    };
    this.#exceptions.push({
      providerId: ride.providerId,
      kind: 'exception',
      childId: ride.childId,
      data,
    });
  }

  async save() {
    const events = [...this.#changedEvents].sort((a, b) => a.at - b.at);
    const eventsOf = groupBy(events, ({ rideId }) => rideId);
    const changedRides = this.rides.filter(({ id }) => eventsOf.has(id));
    this.rides.forEach(refold);

    const eventRows = events.map((event) => ({ ...event, facts: JSON.stringify(event.facts) }));
    const rideRows = this.rides.map((ride) => pick(ride, [...FIXED_COLUMNS, ...FOLDED_COLUMNS]));
    await together(this.#tx.db, (db) => [
      upsertRows(db, 'rideEvents', eventRows, { update: ['voided', 'facts'] }),
      upsertRows(db, 'rides', rideRows, { update: FOLDED_COLUMNS }),
    ]);

    // Rides go before their alerts, so that the card is already right when the phone sounds.
    const frames = changedRides.flatMap((ride) =>
      ride.guardians.flatMap(({ id: parentId }) => [
        ...eventsOf.get(ride.id).map((event) => ({
          parentId,
          kind: 'event',
          childId: ride.childId,
          data: eventView(event),
        })),
        rideFrame(ride, parentId),
      ])
    );
    await saveAlerts(this.#tx, [...this.#changedAlerts], frames);
    await addInboxItems(this.#tx, this.#exceptions);
  }
}

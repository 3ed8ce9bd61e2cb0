import { v7 as newId } from 'uuid';

import { asParting } from './partingAlerts.js';
import { dateIn } from '../../rules/time.js';
import { guardiansByChild } from '../access/guardianship.js';
import { asReader, newAlert, saveAlerts } from '../alerts/saveAlerts.js';
import { distinct, groupBy, indexBy } from '../collections.js';
import { lockTrips } from '../db/rows.js';
import { RideJournal, rideFacts } from '../events/RideJournal.js';
import { askToRefresh } from '../feed/append.js';

const byTime = (a, b) =>
  `${a.date} ${a.scheduledTime}`.localeCompare(`${b.date} ${b.scheduledTime}`);

/** One call may change a ride twice: through its stop's place, and through its trip. */
const factsOfFirst = (rideChanges) => {
  const noted = rideChanges.filter(({ id }) => id === rideChanges[0].id).map(({ facts }) => facts);
  const changes = Object.assign({}, ...noted.map((facts) => facts.changes));
  return Object.assign({}, ...noted, { changes });
};

/** Gathers what one roster call changes, to tell each parent once at its end. */
export class RosterNews {
  #tx;
  #provider;
  #parentIds = new Set();
  #childIds = new Set();
  #rideChanges = [];

  constructor(tx, provider) {
    this.#tx = tx;
    this.#provider = provider;
    this.today = dateIn(tx.now(), provider.timezone);
  }

  refreshParents(parentIds) {
    for (const id of parentIds) this.#parentIds.add(id);
  }

  refreshGuardiansOf(childIds) {
    for (const id of childIds) this.#childIds.add(id);
  }

  /** The same for the riders of today's and later trips that `condition` picks. */
  async refreshRiders(condition) {
    const riders = await this.#tx.db
      .selectFrom('trips')
      .innerJoin('rides', 'rides.tripId', 'trips.id')
      .select('childId')
      .distinct()
      .where('providerId', '=', this.#provider.id)
      .where('trips.date', '>=', this.today)
      .where(condition)
      .execute();
    this.refreshGuardiansOf(distinct(riders, 'childId'));
  }

  /** Notes a ride whose guardians should hear of it, unless it is behind them. */
  rideChanged(ride, facts) {
    const isToFinish =
      ride.state === 'active' || (ride.state === 'scheduled' && ride.date >= this.today);
    if (isToFinish) this.#rideChanges.push({ ...ride, facts });
  }

  async tell({ changeId, changeDone, rideChanges = {}, leavingChildren } = {}) {
    const { db } = this.#tx;
    await lockTrips(db, distinct(this.#rideChanges, 'tripId'));
    const guardians = await guardiansByChild(db, [...this.#childIds]);
    this.refreshParents(distinct([...guardians.values()].flat(), 'id'));
    await askToRefresh(this.#tx, [...this.#parentIds]);

    const changes = await this.#earliestChanges(changeId, rideChanges);
    await this.#tellOfChanges(changes.filter(({ facts }) => !facts.removed));
    await this.#tellOfRemovals(
      changes.filter(({ facts }) => facts.removed),
      guardians,
      new Set(leavingChildren)
    );
    if (changeDone) {
      await db
        .updateTable('children')
        .set({ lastChangeId: null })
        .where('providerId', '=', this.#provider.id)
        .where('lastChangeId', 'is not', null)
        .execute();
    }
  }

  /** One change for each child who has not yet been told under this `changeId`. */
  async #earliestChanges(changeId, totals) {
    const byChild = groupBy(this.#rideChanges, ({ childId }) => childId);
    if (byChild.size === 0) return [];
    const children = await this.#tx.db
      .updateTable('children')
      .set({ lastChangeId: changeId ?? null })
      .where('id', 'in', [...byChild.keys()])
      .$if(Boolean(changeId), (query) =>
        query.where((eb) => eb('lastChangeId', 'is', null).or('lastChangeId', '!=', changeId))
      )
      .returning(['id', 'externalId', 'firstName'])
      .execute();
    return children.map(({ id, externalId, firstName }) => {
      const own = byChild.get(id).sort(byTime);
      const ridesChanged = Object.hasOwn(totals, externalId)
        ? totals[externalId]
        : distinct(own, 'id').length;
      return {
        ...own[0],
        childName: firstName,
        childExternalId: externalId,
        facts: { ...factsOfFirst(own), ridesChanged },
      };
    });
  }

  async #tellOfChanges(changes) {
    if (changes.length === 0) return;

    const journal = await RideJournal.open(this.#tx, distinct(changes, 'id'));
    const changeOf = indexBy(changes, 'id');
    for (const ride of journal.rides) {
      const { facts } = changeOf.get(ride.id);
      journal.alert(ride, journal.addEvent(ride, { type: 'schedule_changed', facts }));
    }
    await journal.save();
  }

  // The ride is gone, so its alert stands alone.
  #tellOfRemovals(removals, guardians, leaving) {
    const type = 'schedule_changed';
    const alerts = removals.flatMap((ride) => {
      const event = {
        id: newId(),
        type,
        at: this.#tx.now(),
        childId: ride.childId,
        facts: { ...rideFacts(ride), ...ride.facts },
      };
      const told = leaving.has(ride.childExternalId) ? asParting(event) : event;
      return (guardians.get(ride.childId) ?? [])
        .filter(({ mutedTypes }) => !mutedTypes.includes(type))
        .map((guardian) => newAlert(this.#tx, asReader(guardian, this.#provider), told));
    });
    return saveAlerts(this.#tx, alerts);
  }
}

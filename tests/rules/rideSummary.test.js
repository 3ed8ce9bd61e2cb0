import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { HOUR, MINUTE } from '../../rules/durations.js';
import { leadRide } from '../../rules/leadRide.js';
import { childStatusOf } from '../../rules/rideStatus.js';
import { eventBesideStatus, summarizeRide } from '../../rules/rideSummary.js';

const timezone = 'America/New_York';
const at = (time) => `2027-03-10T${time}:00-05:00`;

const scan = (type, time, facts) => ({
  type,
  at: at(time),
  facts: { bus: '12', place: 'Oak & 3rd', ...facts },
});

const rideOf = ({ statusEvent = null, decision, ...rest }) => ({
  direction: 'pickup',
  state: 'scheduled',
  startsAt: at('07:30'),
  scheduledAt: at('07:42'),
  vehicleNumber: '12',
  stop: { name: 'Oak & 3rd' },
  delayMinutes: null,
  statusEvent,
  childStatus: childStatusOf(statusEvent, decision),
  ...rest,
});

const summary = (ride, time = '07:00', language = 'en') =>
  summarizeRide(rideOf(ride), { language, timezone, now: Date.parse(at(time)) });

describe('summarizeRide', () => {
  test('a ride is overdue five minutes after its start, or later by the reported delay', () => {
    assert.equal(summary({}, '07:35').headline, 'Pickup at 7:42 AM');
    assert.equal(summary({}, '07:36').headline, 'Not started yet');
    assert.equal(summary({ delayMinutes: 10 }, '07:45').headline, 'Pickup at 7:42 AM');
    assert.equal(summary({ delayMinutes: 10 }, '07:46').headline, 'Not started yet');
    assert.equal(summary({ decision: 'skipped' }, '07:46').headline, 'Skipped');
  });

  test('a child on a cancelled bus is still on that bus', () => {
    const { headline, warnings } = summary({
      state: 'cancelled',
      statusEvent: scan('boarded', '07:43'),
    });
    assert.equal(headline, 'On the bus since 7:43 AM');
    assert.deepEqual(warnings, ['This ride was cancelled.']);
  });

  test('a finished route with no drop-off scan says neither on board nor dropped off', () => {
    const { headline, detail } = summary({
      state: 'completed',
      statusEvent: scan('boarded', '07:43'),
    });
    assert.equal(headline, 'Boarded at 7:43 AM');
    assert.match(detail, /No drop-off scan is recorded/);
  });

  test("a child on another bus is still on it when their own bus's route ends", () => {
    const statusEvent = scan('boarded', '07:43', { bus: '7', scheduledBus: '12' });
    const { headline, warnings } = summary({ state: 'completed', statusEvent });
    assert.equal(headline, 'On another bus since 7:43 AM');
    assert.deepEqual(warnings, ['Bus 7 is not the scheduled bus (12).']);
  });

  test("a child on another bus is not given their own bus's delay", () => {
    const statusEvent = scan('boarded', '07:43', { bus: '7', scheduledBus: '12' });
    assert.equal(summary({ state: 'active', statusEvent, delayMinutes: 9 }).warnings.length, 1);
  });

  test('on a route without scans, a missing one is explained and no steps are drawn', () => {
    const afternoon = (boarded) =>
      summary({ direction: 'dropoff', state: 'active', route: { expectsScan: { boarded } } });
    assert.match(afternoon(true).detail, /No scan is recorded\.$/);
    assert.match(afternoon(false).detail, /has not been reporting scans\.$/);
    assert.deepEqual([afternoon(true).step, afternoon(false).step], [1, null]);
  });

  test('a wrong stop is in the headline', () => {
    const statusEvent = scan('dropped_off', '15:41', { wrongStop: true });
    assert.equal(summary({ statusEvent }).headline, 'Off at another stop at 3:41 PM');
  });

  test("the provider's reason follows a cancellation or a delay", () => {
    const because = (type) => ({ type, facts: { note: 'Snow.' } });
    const cancelled = summary({ state: 'cancelled', lastEvent: because('cancelled') });
    assert.match(cancelled.detail, /will not come .* Snow\.$/);
    const delayed = summary({ delayMinutes: 9, lastEvent: because('delayed') });
    assert.deepEqual(delayed.warnings, ['Running 9 min late. Snow.']);
  });

  test('a change that has not been sent says what the bus still believes', () => {
    assert.match(summary({ pendingChange: 'skipped' }).warnings[0], /still expects your child/);
    const undoing = summary({ decision: 'skipped', pendingChange: 'undo' });
    assert.match(undoing.warnings[0], /still counts as skipped/);
  });

  test("Spanish agrees with one o'clock", () => {
    const headlineAt = (time) =>
      summary({ statusEvent: scan('dropped_off', time) }, time, 'es').headline;
    assert.equal(headlineAt('13:05'), 'Bajó a la 1:05 PM');
    assert.equal(headlineAt('11:05'), 'Bajó a las 11:05 AM');
  });

  test('every ride has whole sentences in both languages, and none claims safety', () => {
    const events = fc
      .tuple(
        fc.constantFrom('boarded', 'dropped_off', 'boarding_missing', 'drop_off_missing'),
        fc.constantFrom({}, { scheduledBus: '7' }, { wrongStop: true }, { stopMissed: true })
      )
      .map(([type, facts]) => scan(type, '07:43', facts));
    const rides = fc.record({
      direction: fc.constantFrom('pickup', 'dropoff'),
      state: fc.constantFrom('scheduled', 'active', 'completed', 'cancelled'),
      statusEvent: fc.option(events, { freq: 2 }),
      decision: fc.constantFrom(null, 'skipped'),
      pendingChange: fc.constantFrom(null, 'skipped', 'confirmed', 'undo'),
      delayMinutes: fc.option(fc.nat(90)),
    });
    const times = fc.constantFrom('07:00', '09:30');
    fc.assert(
      fc.property(rides, times, fc.constantFrom('en', 'es'), (ride, time, language) => {
        const { headline, detail, warnings } = summary(ride, time, language);
        const words = [headline, detail, ...warnings].join(' ');
        assert.doesNotMatch(words, /\{\{|undefined|null|alerts\.|safe|home|salvo|casa/i);
      }),
      { seed: 3, numRuns: 1000 }
    );
  });
});

describe('eventBesideStatus', () => {
  const beside = (type, ride) =>
    eventBesideStatus(rideOf({ lastEvent: { id: 'last', type }, state: 'active', ...ride }))?.type;
  const statusEvent = scan('dropped_off', '08:05');

  test('an alarm that a late scan resolved is not shown as the latest news', () => {
    assert.equal(beside('drop_off_missing', { statusEvent }), undefined);
    assert.equal(beside('route_completed', { statusEvent }), 'route_completed');
  });

  test('a bus is nearing the stop only while it is still to come', () => {
    assert.equal(beside('approaching'), 'approaching');
    assert.equal(beside('approaching', { state: 'cancelled' }), undefined);
    assert.equal(beside('approaching', { statusEvent }), undefined);
  });
});

describe('leadRide', () => {
  const leader = (morning, afternoon, time) => {
    const rides = [
      rideOf(morning),
      rideOf({ direction: 'dropoff', startsAt: at('15:10'), ...afternoon }),
    ];
    return leadRide(rides, typeof time === 'string' ? Date.parse(at(time)) : time).direction;
  };
  const arrived = { state: 'completed', statusEvent: scan('dropped_off', '08:05') };

  test("the morning's drop-off leads until an hour before the next ride", () => {
    const handover = Date.parse(at('15:10')) - HOUR;
    assert.equal(leader({}, {}, '05:00'), 'pickup');
    assert.equal(leader(arrived, {}, handover - MINUTE), 'pickup');
    assert.equal(leader(arrived, {}, handover), 'dropoff');
  });

  test('a skipped or cancelled afternoon takes the lead at its time, like any other', () => {
    assert.equal(leader(arrived, { decision: 'skipped' }, '12:00'), 'pickup');
    assert.equal(leader(arrived, { state: 'cancelled' }, '12:00'), 'pickup');
    assert.equal(leader(arrived, { state: 'cancelled' }, '15:00'), 'dropoff');
  });

  test('a missing drop-off leads until a later scan says where the child is', () => {
    const missing = { state: 'completed', statusEvent: scan('drop_off_missing', '08:10') };
    const boarded = { state: 'active', statusEvent: scan('boarded', '15:10') };
    assert.equal(leader(missing, { state: 'active' }, '15:09'), 'pickup');
    assert.equal(leader(missing, boarded, '15:11'), 'dropoff');
  });

  test('a morning route that nobody ended does not hide the afternoon', () => {
    const dropped = { state: 'completed', statusEvent: scan('dropped_off', '15:41') };
    assert.equal(leader({ state: 'active' }, { state: 'active' }, '15:20'), 'dropoff');
    assert.equal(leader({ state: 'active' }, dropped, '16:00'), 'dropoff');
  });
});

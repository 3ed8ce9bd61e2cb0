import assert from 'node:assert/strict';
import { test } from 'node:test';

import { arrivalOutlook } from '../../rules/arrivalOutlook.js';
import { MINUTE } from '../../rules/durations.js';
import { approximateMinutes } from '../../rules/etaFallback.js';

const NOW = Date.parse('2027-03-12T12:00:00Z');
const STOP = { lat: 45, lng: 7 };
// 3.1 km from the stop.
const POSITION = { lat: 45.028, lng: 7, speedKph: null, recordedAt: NOW };
const ESTIMATE = { arrivesAt: NOW + 6 * MINUTE };

const outlook = ({ position = POSITION, eta = ESTIMATE, now = NOW, ...changes }) => {
  const lastEvent = { at: new Date(NOW).toISOString() };
  const ride = { state: 'active', direction: 'pickup', childStatus: 'expected', lastEvent };
  return arrivalOutlook({ ride: { ...ride, stop: STOP, ...changes }, position, eta, now });
};

test('the fallback is the straight line at 20 km/h or more, rounded up', () => {
  const minutesAt = (speedKph) => approximateMinutes({ ...POSITION, speedKph }, STOP);
  assert.deepEqual([null, 0, 20, 60].map(minutesAt), [10, 10, 10, 4]);
});

test('the estimate counts down between fixes, and never below zero', () => {
  assert.deepEqual(outlook({}), { kind: 'estimate', minutes: 6 });
  assert.equal(outlook({ now: NOW + 2 * MINUTE }).minutes, 4);
  assert.equal(outlook({ eta: { arrivesAt: NOW - 2 * MINUTE } }).minutes, 0);
});

test('after 5 minutes without a position there is no time at all', () => {
  assert.equal(outlook({ now: NOW + 5 * MINUTE }).kind, 'estimate');
  for (const childStatus of ['expected', 'on_board']) {
    assert.deepEqual(outlook({ now: NOW + 5 * MINUTE + 1, childStatus }), { kind: 'unavailable' });
  }
});

test('a bus that has not reported yet is awaited for 5 minutes', () => {
  const silent = { position: null, eta: { refusal: 'no_position' } };
  assert.equal(outlook(silent).kind, 'waiting');
  assert.equal(outlook({ ...silent, now: NOW + 6 * MINUTE }).kind, 'unavailable');
  assert.equal(outlook({ position: null, eta: null, now: NOW + 6 * MINUTE }).kind, 'waiting');
});

test('the fallback shows only where an arrival is still to come', () => {
  for (const eta of [{ failed: true }, { refusal: 'off_route' }]) {
    const approximate = { kind: 'approximate', minutes: 10 };
    assert.deepEqual(outlook({ eta }), approximate);
    assert.deepEqual(outlook({ eta, direction: 'dropoff', childStatus: 'on_board' }), approximate);
    assert.deepEqual(outlook({ eta: { ...eta, passed: true } }), { kind: 'passed' });
    for (const childStatus of ['on_board', 'dropped_off', 'skipped', 'boarding_missing']) {
      assert.equal(outlook({ eta, childStatus }), null);
    }
  }
  assert.deepEqual(outlook({ eta: { refusal: 'stop_passed' } }), { kind: 'passed' });
});

test('there is no time for a ride that is not active, or for a child on another bus', () => {
  assert.equal(outlook({ state: 'completed' }), null);
  const statusEvent = { facts: { bus: '7', scheduledBus: '12' } };
  assert.equal(outlook({ direction: 'dropoff', childStatus: 'on_board', statusEvent }), null);
});

import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE, SECOND } from '../../rules/durations.js';
import { PREFERENCE_TYPES, QUIET_TYPES } from '../../rules/eventTypes.js';
import { chooseChannels } from '../../rules/notifications.js';

const NOW = Date.parse('2027-03-12T15:00:00Z');

/** Alerts from `[type, rideId, facts]`, a minute apart. */
const alerts = (...rows) =>
  rows.map(([type, rideId, facts = {}], number) => {
    return { id: `${type} ${rideId}`, type, rideId, facts, number, at: NOW + number * MINUTE };
  });

const sounding = ({ channels }) => [...channels].filter(([, channel]) => channel !== 'quiet');

const together = (...rows) => sounding(chooseChannels(alerts(...rows), [], NOW));

const after = (first, ms, second) => {
  const { sounds } = chooseChannels(alerts(first), [], NOW);
  return sounding(chooseChannels(alerts(second), sounds, NOW + ms)).length > 0;
};

test('a lone alert sounds on its channel, and route start and end never do', () => {
  assert.deepEqual(together(['boarded', 'a']), [['boarded a', 'rides']]);
  assert.deepEqual(together(['drop_off_missing', 'a']), [['drop_off_missing a', 'urgent']]);
  assert.deepEqual(together(['message', null]), [['message null', 'dispatch']]);
  assert.deepEqual(together(['route_started', 'a'], ['route_completed', 'b']), []);
});

test("after time away, each ride's newest alert sounds", () => {
  assert.deepEqual(
    together(['boarded', 'a'], ['dropped_off', 'a'], ['route_completed', 'a'], ['delayed', 'b']),
    [
      ['dropped_off a', 'rides'],
      ['delayed b', 'rides'],
    ]
  );
});

test('an urgent alert sounds in place of a newer one', () => {
  assert.deepEqual(together(['drop_off_missing', 'a'], ['delayed', 'a']), [
    ['drop_off_missing a', 'urgent'],
  ]);
  assert.deepEqual(together(['boarded', 'a', { scheduledBus: '12' }], ['delayed', 'a']), [
    ['boarded a', 'rides'],
  ]);
});

test('an alarm that a later scan has answered does not sound', () => {
  assert.deepEqual(together(['drop_off_missing', 'a'], ['dropped_off', 'a']), [
    ['dropped_off a', 'rides'],
  ]);
  assert.equal(together(['drop_off_missing', 'a'], ['dropped_off', 'b'])[0][1], 'urgent');
  assert.equal(together(['drop_off_missing', 'a'], ['boarded', 'a'])[0][1], 'urgent');
});

test('a snow day, or siblings boarding together, sounds once', () => {
  assert.equal(together(['cancelled', 'a'], ['cancelled', 'b'], ['cancelled', 'c']).length, 1);
  assert.equal(after(['boarded', 'a'], 8 * SECOND, ['boarded', 'b']), false);
  assert.equal(after(['boarded', 'a'], 2 * MINUTE, ['boarded', 'b']), true);
});

test('other news sounds again, and an alarm is never drowned out by routine news', () => {
  assert.equal(after(['approaching', 'a'], 5 * SECOND, ['boarded', 'a']), true);
  assert.equal(after(['dropped_off', 'b'], 1, ['drop_off_missing', 'a']), true);
  assert.equal(after(['test', null], 5 * SECOND, ['test', null]), true);
});

test('any batch sounds at most once a ride and a type, and at least once if it has news', () => {
  const row = fc.tuple(fc.constantFrom(...PREFERENCE_TYPES), fc.constantFrom('a', 'b', 'c'));
  const property = fc.property(fc.uniqueArray(row, { selector: String }), (rows) => {
    const heard = together(...rows).map(([id]) => id.split(' '));
    assert.equal(new Set(heard.map(([type]) => type)).size, heard.length);
    assert.equal(new Set(heard.map(([, ride]) => ride)).size, heard.length);
    assert.equal(
      heard.length > 0,
      rows.some(([type]) => !QUIET_TYPES.includes(type))
    );
  });
  fc.assert(property, { seed: 2027, numRuns: 500 });
});

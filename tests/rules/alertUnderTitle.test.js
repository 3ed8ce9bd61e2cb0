import assert from 'node:assert/strict';
import { test } from 'node:test';

import { wordUnderTitle } from '../../rules/alertUnderTitle.js';

const bodyOf = (type, facts, language = 'en') =>
  wordUnderTitle(
    {
      type,
      at: '2027-03-10T07:42:00Z',
      facts: { child: 'Maya', bus: '12', direction: 'pickup', place: 'Oak & 3rd', ...facts },
    },
    { language, timezone: 'UTC' }
  ).body;

test('a body does not repeat its title', () => {
  assert.equal(bodyOf('boarded'), 'Boarded bus 12 at Oak & 3rd, 7:42 AM.');
  assert.equal(bodyOf('dropped_off'), 'At Oak & 3rd, 7:42 AM.');
  assert.equal(bodyOf('dropped_off', {}, 'es'), 'En Oak & 3rd, 7:42 AM.');
});

test('a scan with no place keeps its time, and a note keeps its lines', () => {
  assert.equal(bodyOf('dropped_off', { place: null, note: 'One.\nTwo.' }), '7:42 AM. One.\nTwo.');
});

test('a body under another title stays whole', () => {
  assert.match(bodyOf('dropped_off', { wrongStop: true }), /^Maya was dropped off at Oak/);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { wordUnderTitle } from '../../rules/alertWording.js';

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
  assert.equal(bodyOf('dropped_off'), 'Got off bus 12 at Oak & 3rd, 7:42 AM.');
  assert.equal(bodyOf('dropped_off', {}, 'es'), 'Autobús 12 en Oak & 3rd, 7:42 AM.');
});

test('a scan with no place keeps its time and its note', () => {
  assert.equal(
    bodyOf('dropped_off', { place: null, note: 'Snow.' }),
    'Got off bus 12, 7:42 AM. Snow.'
  );
});

test('what is not as planned is still said', () => {
  assert.match(bodyOf('dropped_off', { wrongStop: true }), /This is not the scheduled stop\.$/);
});

import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { wordAlert } from '../../rules/alertWording.js';
import { PREFERENCE_TYPES } from '../../rules/eventTypes.js';
import { LANGUAGES } from '../../rules/i18n.js';

const SEEDED = { seed: 20270106, numRuns: 1000 };
const at = '2027-03-12T13:42:00Z';
const sometimes = (value) => fc.constantFrom(undefined, value);

const alertsAbout = (child) =>
  fc.record({
    type: fc.constantFrom(...PREFERENCE_TYPES, 'corrected'),
    at: fc.constant(at),
    facts: fc.record({
      child,
      bus: fc.constant('12'),
      direction: fc.constantFrom('pickup', 'dropoff'),
      date: fc.constant('2027-03-12'),
      place: fc.constant('Oak & 3rd'),
      note: sometimes('Meet at Oak & 3rd'),
      minutes: fc.integer({ min: 1, max: 200 }),
      arrivesAt: fc.constant(at),
      scanAt: fc.constant(at),
      scanType: fc.constantFrom('boarded', 'dropped_off'),
      lastScanType: fc.constantFrom(undefined, 'boarded', 'dropped_off'),
      cause: fc.constantFrom('passed', 'completed', 'cancelled', 'silent'),
      changes: sometimes({
        time: ['07:00', '07:10'],
        date: ['2027-03-11', '2027-03-12'],
        stop: ['Elm', 'Oak & 3rd'],
        bus: ['7', '12'],
        driver: ['Sam', 'Rosa'],
      }),
      ridesChanged: sometimes(3),
      lateMinutes: sometimes(40),
      scheduledBus: sometimes('7'),
      ...Object.fromEntries(
        ['wrongStop', 'despiteSkip', 'stopMissed', 'removed', 'resolves'].map((flag) => [
          flag,
          sometimes(true),
        ])
      ),
    }),
  });

const readers = fc.record({
  language: fc.constantFrom(...LANGUAGES),
  timezone: fc.constant('America/Chicago'),
  forText: fc.boolean(),
});

test('every alert names the child, is fully worded and claims neither "safe" nor "home"', () => {
  fc.assert(
    fc.property(alertsAbout(fc.constant('Maya')), readers, (alert, reader) => {
      const { title, body } = wordAlert(alert, reader);
      for (const words of [title, body]) {
        assert.match(words, /Maya/);
        assert.doesNotMatch(words, /\{\{|alerts\.|undefined|NaN|safe|home|salvo|segur|casa/i);
      }
      if (reader.forText) assert.doesNotMatch(body, /Oak/);
    }),
    SEEDED
  );
});

test('a name stays text, whatever template marks it holds', () => {
  const names = fc.constantFrom('{{bus}}', '{{time}}', '$t(time.morning)', "$& O'Neil <b>");
  fc.assert(
    fc.property(alertsAbout(names), readers, (alert, reader) => {
      const plain = wordAlert({ ...alert, facts: { ...alert.facts, child: 'Maya' } }, reader).body;
      assert.equal(
        wordAlert(alert, reader).body,
        plain.replaceAll('Maya', () => alert.facts.child)
      );
    }),
    SEEDED
  );
});

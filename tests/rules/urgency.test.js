import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';

import { soundsUrgent } from '../../rules/urgency.js';

/** The phrases of one file in urgencyPhrases/: one a line, under `#` headings. */
const readPhrases = (name) =>
  readFileSync(new URL(`urgencyPhrases/${name}.txt`, import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'));

const URGENT = [
  "she can't breathe",
  'my son never got off the bus',
  'the bus crashed',
  'a stranger took her',
  'no respira',
  'no encuentro a mi hija',
  'se desmayó en el autobús',
];

const EVERYDAY = [
  'update my emergency contact',
  'the app crashed',
  'fire drill today',
  'missing lunchbox',
  "We're running late to the stop",
  "The bus hasn't come",
  'Something was left on the bus',
];

const SPELLINGS = {
  'as written': (text) => text,
  'in capitals': (text) => text.toUpperCase(),
  'with a curly apostrophe': (text) => text.replaceAll("'", '’'),
  'with an accent for an apostrophe': (text) => text.replaceAll("'", '´'),
  'with no apostrophe': (text) => text.replaceAll("'", ''),
  'with accents as separate marks': (text) => text.normalize('NFD'),
  'with no accents': (text) => text.normalize('NFD').replace(/\p{Mark}/gu, ''),
  'among emoji and extra spaces': (text) => `😱 ${text.replaceAll(' ', '  ')}!!! 🙏`,
};

for (const [spelling, write] of Object.entries(SPELLINGS)) {
  test(`tells urgent from everyday ${spelling}`, () => {
    const flagged = [...URGENT, ...EVERYDAY].filter((phrase) => soundsUrgent(write(phrase)));
    assert.deepEqual(flagged, URGENT);
  });
}

test('reads through typos, but takes no real word for one', () => {
  const typos = ['he is bleding', 'ambulence', 'the bus carshed', 'heeelp', 'se esta aogando'];
  const realWords = ['I saved it', 'I tapped skip', 'she has cooking club', 'perdón la molestia'];
  assert.deepEqual([...typos, ...realWords].filter(soundsUrgent), typos);
});

test('an everyday phrase never hides an urgent one beside it', () => {
  for (const everyday of EVERYDAY) {
    for (const urgent of URGENT) {
      for (const message of [`${everyday} and ${urgent}`, `${urgent} ${everyday}`]) {
        assert.ok(soundsUrgent(message), message);
      }
    }
  }
});

test('an urgent sentence counts after any other text', () => {
  const anyText = fc.string({ unit: 'grapheme', maxLength: 1000, size: 'max' });
  fc.assert(
    fc.property(anyText, fc.constantFrom(...URGENT), (text, urgent) =>
      soundsUrgent(`${text}\n${urgent}`)
    ),
    { seed: 1, numRuns: 200 }
  );
});

test('nothing is urgent about an empty message', () => {
  assert.deepEqual(['', ' ', '...', '🚌'].filter(soundsUrgent), []);
});

describe('the labelled phrases', () => {
  for (const set of ['tuning', 'heldOut']) {
    test(`${set}: at least 90% caught, at most 5% false alarms`, (t) => {
      const [urgent, everyday] = [readPhrases(`${set}Urgent`), readPhrases(`${set}Everyday`)];
      const caught = urgent.filter(soundsUrgent).length;
      const falseAlarms = everyday.filter(soundsUrgent).length;
      t.diagnostic(`caught ${caught} of ${urgent.length}`);
      t.diagnostic(`false alarms ${falseAlarms} of ${everyday.length}`);
      assert.ok(caught >= 0.9 * urgent.length);
      assert.ok(falseAlarms <= 0.05 * everyday.length);
    });
  }

  test('no held-out phrase was tuned on', () => {
    const read = (set) => [...readPhrases(`${set}Urgent`), ...readPhrases(`${set}Everyday`)];
    const tuned = new Set(read('tuning').map((phrase) => phrase.toLowerCase()));
    const repeated = read('heldOut').filter((phrase) => tuned.has(phrase.toLowerCase()));
    assert.deepEqual(repeated, []);
  });
});

import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import en from '../../rules/locales/en/index.js';
import es from '../../rules/locales/es/index.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const flatten = (node, prefix = '') =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`)
  );

const [english, spanish] = [en, es].map((locale) => new Map(flatten(locale)));

const source = ['src', 'rules', 'server']
  .flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true }).map((file) => path.join(folder, file))
  )
  .filter((file) => file.endsWith('.js') && !/locales|urgency/.test(file))
  .map((file) => readFileSync(path.join(ROOT, file), 'utf8'))
  .join('\n');

/** Keys as the code writes them: 'trip.title', or `trip.atStop.${direction}`. */
const keyInCode = new RegExp(
  `['\`]((?:${Object.keys(en).join('|')})\\.(?:\\w|\\.|\\$\\{.*?\\})+)['\`]`,
  'g'
);
const written = [...source.matchAll(keyInCode)].map(([, key]) => key);

/** i18next adds these endings itself, for a plural or a ride's direction. */
const withoutEnding = (key) => key.replace(/_(one|other|pickup|dropoff)$/, '');

const asPattern = (key) =>
  new RegExp(
    `^${key
      .split(/\$\{.*?\}/)
      .map((part) => part.replaceAll('.', '\\.'))
      .join('(.+)')}$`
  );

test('English and Spanish have the same keys', () => {
  assert.deepEqual([...spanish.keys()].sort(), [...english.keys()].sort());
});

test('a translation has the placeholders of its English, and is not blank', () => {
  const placeholders = (text) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
  for (const [key, text] of spanish) {
    assert.deepEqual(placeholders(text), placeholders(english.get(key) ?? ''), key);
    assert.notEqual(text.trim(), '', key);
  }
});

test('every key is used', () => {
  const patterns = written.map(asPattern);
  const wordsInCode = new Set(source.match(/\w+/g));
  // A part that the code fills in must at least be a word that the code knows.
  const isUsed = (key) =>
    patterns.some((pattern) =>
      pattern
        .exec(key)
        ?.slice(1)
        .every((part) => part.split('.').every((word) => wordsInCode.has(word)))
    );
  assert.deepEqual(
    [...english.keys()].map(withoutEnding).filter((key) => !isUsed(key)),
    []
  );
});

test('every key that the code translates exists', () => {
  const keys = [...english.keys()].map(withoutEnding);
  const translated = [...source.matchAll(/\bt\(\s*['`]([\w.${}]+)['`]/g)].map(([, key]) => key);
  assert.ok(translated.length > 100);
  assert.deepEqual(
    translated.filter((key) => !keys.some((known) => asPattern(key).test(known))),
    []
  );
});

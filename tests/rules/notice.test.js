import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import en from '../../rules/locales/en/notice.js';
import es from '../../rules/locales/es/notice.js';
import { NOTICE_VERSION } from '../../rules/notice.js';

/** What each version said. Add a line for a new version; a released one never changes. */
const FINGERPRINTS = {
  1: '0e4d2bc95b385c73',
};

// `screen` and `permission` are the buttons and messages around the notice.
const wordsOf = ({ screen, permission, ...notice }) => notice;

test("the notice's text does not change without its version", () => {
  const words = JSON.stringify([en, es].map(wordsOf));
  assert.equal(
    createHash('sha256').update(words).digest('hex').slice(0, 16),
    FINGERPRINTS[NOTICE_VERSION],
    'The notice changed: raise NOTICE_VERSION in rules/notice.js and add its fingerprint here.'
  );
});

test('the privacy policy carries the notice word for word', () => {
  const policy = readFileSync(new URL('../../PRIVACY_POLICY.md', import.meta.url), 'utf8');
  const flowed = policy.replace(/\s+/g, ' ');
  const sentences = [...Object.values(en.points).flatMap(Object.values), en.callLocalNumber];
  assert.deepEqual(
    sentences.filter((sentence) => !flowed.includes(sentence)),
    []
  );
});

import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** The phrases of one file in urgencyPhrases/: one a line, under `#` headings. */
export const readPhrases = (name) =>
  readFileSync(new URL(`urgencyPhrases/${name}.txt`, import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'));

/** A phrase's hash picks its half, so that nobody chooses which ones the rule is scored on. */
export const isHeldOut = (phrase) => createHash('sha256').update(phrase).digest()[0] % 2 === 1;

/*
 * A pattern is a regular expression over the output of `toPlainWords`, and matches whole words.
 * ` ~ ` stands for up to three words of the same sentence. Nothing repeats across words without a
 * bound, which keeps the time linear.
 */

const WORDS_PER_GAP = 3;

/** The edge of a sentence or of a clause. */
export const BREAK = '[.,]';

/** A choice among words, written with spaces or line breaks between them; `_` joins a phrase. */
export const oneOf = (words) => `(${words.trim().split(/\s+/).join('|').replace(/_/g, ' ')})`;

export const compile = (patterns, flags) => {
  const source = patterns
    .join('|')
    .replace(/( ~)+/g, (gaps) => `( [^ .]+){0,${(gaps.length / 2) * WORDS_PER_GAP}}`)
    .replace(/\((?!\?)/g, '(?:');
  return new RegExp(` (?:${source})(?= )`, flags);
};

import { respell } from './spelling.js';

/** Each pair of words is also typed as one, so the patterns need know only one form. */
const JOINED = [
  [/ can (not|t)(?= )/g, ' cant'],
  [/n t(?= )/g, 'nt'],
  [/ will not(?= )/g, ' wont'],
  [/ (is|are|was|were|do|does|did|has|have|could|would) not(?= )/g, ' $1nt'],
  [/ (he|she|there|where|it|who)s(?= )/g, ' $1 is'],
  [/ (they)re(?= )/g, ' $1 are'],
  [/ some (one|body)(?= )/g, ' someone'],
  [/ no (one|body)(?= )/g, ' nobody'],
  [/ y o(?= )/g, ' yo'],
  [/ bus \d{1,3}(?= )/g, ' bus'],
  [/ epi pen/g, ' epipen'],
  [/ 9 1 1(?= )/g, ' 911'],
];

/**
 * "She CAN’T breeathe!!" as " . she cant breathe . . ": lower case, no accents or apostrophes,
 * typos mended, and "." or "," as a word of its own wherever a sentence or a clause ends.
 */
export const toPlainWords = (text) => {
  const tokens = text
    .replace(/['`´‘’ʼ′]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[!?;\n]/g, '.')
    .match(/[a-z0-9]+|[.,]/g);
  const words = ` . ${(tokens ?? []).map(respell).join(' ')} . `;
  return JOINED.reduce((joined, [pair, word]) => joined.replace(pair, word), words);
};

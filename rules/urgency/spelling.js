const words = (text) => text.trim().split(/\s+/);

/** Shorthand, and misspellings too far from their word for `slipsOf`. */
const WRITTEN_AS = {
  cant: 'cannot cnt kant',
  didnt: 'didint dint dnt',
  dont: 'dnot',
  please: 'pls plz plez plss pleez',
  help: 'halp hlp',
  someone: 'somebody sum1 some1 someones somebodys somone sumone',
  nobody: 'noone no1',
  daughter: 'dauter dotter daugter doughter',
  breathe: 'breth brethe breeth breethe',
  breathing: 'breething breathin',
  seizure: 'seizer seazure sezure siezer seisure ceasure seziure',
  choking: 'chocking chokeing chokin',
  unconscious: 'unconcious unconsious unconcous',
  ambulance: 'amberlance',
  missing: 'missin',
  bleeding: 'bleedin bleading',
  smoking: 'smokin',
  now: 'rn',
  you: 'u',
  are: 'r',
  where: 'wher whr',
  asfixiando: 'asficiando afixiando asfisiando',
  with: 'wit w',
  que: 'q k ke',
  esta: 'sta ta',
  donde: 'dnd onde',
  hijo: 'ijo mijo mijito hijito',
  hija: 'ija mija mijita hijita',
  favor: 'fabor',
  auxilio: 'aucilio ausilio',
};

/** Words that are still recognised with a slip of the thumb. None is a slip away from another. */
const KEY_WORDS = words(`
  help emergency ambulance police daughter child missing kidnapped abducted breathe breathing
  choking unconscious unresponsive fainted collapsed allergic anaphylaxis anaphylactic epipen
  swelling swollen seizure convulsing bleeding injured accident crash crashed overturned smoke knife
  weapon stabbed overdose overdosed swallowed poisoned trapped asthma attack never
  ayuda ayudenme auxilio socorro emergencia ambulancia policia encuentro desaparecio desaparecido
  desaparecida secuestraron secuestro desconocido respirar ahogando asfixiando desmayo inconsciente
  reaccion alergica alergico convulsion convulsiones convulsionando sangrando herido herida
  atropellaron accidente volco incendio quemando humo pistola cuchillo balazos sobredosis peligro
  llego llegado llevaron llevo autobus
`);

const LONG_WORD = 7;

/** Spellings that sound alike get one key: doubled letters, b and v, s, c and z, a silent h. */
const soundOf = (word) =>
  word
    .replace(/^ll|ll(?=[ou])|(?<=^a)ll/g, 'y')
    .replace(/(.)\1+/g, '$1')
    .replace(/^h|(?<=a)h/g, '')
    .replace(/v/g, 'b')
    .replace(/z|s?c(?=[ei])/g, 's');

/** Two neighbours swapped; in a long word also a letter dropped or a vowel mistaken. */
const slipsOf = (word) =>
  [...word].slice(1, -1).flatMap((letter, index) => {
    const [before, after] = [word.slice(0, index + 1), word.slice(index + 2)];
    const swapped = before + after[0] + letter + after.slice(1);
    if (word.length < LONG_WORD) return [swapped];
    const vowels = word.length > LONG_WORD && /[aeiou]/.test(letter) ? [...'aeiou'] : [];
    return [swapped, ...['', ...vowels].map((other) => before + other + after)];
  });

const BY_SOUND = new Map([
  ...KEY_WORDS.flatMap((word) => slipsOf(word).map((slip) => [soundOf(slip), word])),
  ...KEY_WORDS.map((word) => [soundOf(word), word]),
]);

/** Real words that are one slip away from a key word. */
const REAL_WORDS = words(`
  cashed crazed crass saved staved taped tapped cooking bedding swilling overdoes inured
  alergia ahogado quemado racion chillo descosido legado zorro solen
`);

const EXACT = new Map([
  ...Object.entries(WRITTEN_AS).flatMap(([word, forms]) =>
    words(forms).map((form) => [form, word])
  ),
  ...REAL_WORDS.map((word) => [word, word]),
]);

export const respell = (typed) => {
  // No word has a letter three times running: "hijaaa" is a shout.
  const word = typed.replace(/([a-z])\1{2,}/g, '$1');
  return EXACT.get(word) ?? BY_SOUND.get(soundOf(word)) ?? word;
};

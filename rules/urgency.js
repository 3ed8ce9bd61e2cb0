import enDanger from './urgency/en/danger.js';
import enHarmless from './urgency/en/harmless.js';
import enMedical from './urgency/en/medical.js';
import enWhereabouts from './urgency/en/whereabouts.js';
import esDanger from './urgency/es/danger.js';
import esHarmless from './urgency/es/harmless.js';
import esMedical from './urgency/es/medical.js';
import esWhereabouts from './urgency/es/whereabouts.js';
import { compile } from './urgency/pattern.js';
import { toPlainWords } from './urgency/plainWords.js';

const HARMLESS = [enHarmless, esHarmless].map((patterns) => compile(patterns, 'g'));

const KINDS = [enWhereabouts, enMedical, enDanger, esWhereabouts, esMedical, esDanger]
  .flatMap(Object.values)
  .map((patterns) => compile(patterns));

/**
 * Whether a message sounds like an emergency, in English or Spanish. A help, not a guarantee.
 * Harmless phrases are blanked one by one, so "the app crashed and she can't breathe" still counts.
 */
export const soundsUrgent = (text) => {
  const words = HARMLESS.reduce((rest, phrase) => rest.replace(phrase, ' _'), toPlainWords(text));
  return KINDS.some((kind) => kind.test(words));
};

import { createStore } from 'jotai';

export const store = createStore();

/** Merges fields into an atom that holds an object. */
export const patch = (anAtom, fields) => store.set(anAtom, (value) => ({ ...value, ...fields }));

import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

/**
 * Writes that the server has not confirmed, oldest first: `{id, type, queuedAt, state, error?}`
 * and what the type needs. `state` is `queued`, `held` or `failed`.
 */
export const outboxAtom = atom([]);

export const sameItems = (a, b) => a.length === b.length && a.every((item, i) => item === b[i]);

export const outboxItemsAtom = (...types) =>
  selectAtom(outboxAtom, (items) => items.filter(({ type }) => types.includes(type)), sameItems);

// What exists only on this phone, so it is written at once and kept apart from the cache.
import { nullable, storedValue } from './storage.js';
import { draftAtom, EMPTY_DRAFT } from '../atoms/messages.js';
import { outboxAtom } from '../atoms/queued.js';
import { store } from '../store.js';

const item = { id: 'string', type: 'string', state: 'string', queuedAt: 'number' };

const KEPT = [
  { anAtom: outboxAtom, empty: [], key: 'outbox', shape: [item] },
  {
    anAtom: draftAtom,
    empty: EMPTY_DRAFT,
    key: 'draft',
    shape: { body: 'string', rideId: nullable('string') },
  },
].map(({ key, shape, ...kept }) => ({
  ...kept,
  stored: storedValue(key, { parentId: 'string', value: shape }),
}));

/** Gives this parent's outbox and draft, to pass to `keepUnsentSaved`. Another's are erased. */
export const readUnsent = (parentId) =>
  Promise.all(
    KEPT.map(async ({ stored, empty }) => {
      const saved = await stored.read();
      if (saved?.parentId === parentId) return saved.value;
      if (saved) await stored.write(null);
      return empty;
    })
  );

/** Its stop functions empty the atoms and leave the storage as it is. */
export const keepUnsentSaved = (parentId, values) =>
  KEPT.map(({ anAtom, empty, stored }, index) => {
    store.set(anAtom, values[index]);
    const unsubscribe = store.sub(anAtom, () =>
      stored.write({ parentId, value: store.get(anAtom) })
    );
    return () => {
      unsubscribe();
      store.set(anAtom, empty);
    };
  });

export const eraseUnsent = () => Promise.all(KEPT.map(({ stored }) => stored.write(null)));

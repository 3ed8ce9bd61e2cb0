import { setImmediate as nextTurn } from 'node:timers/promises';

import { waitInLine } from '../turns.js';

const MOST_KEYS = 50;

/**
 * For a lookup that a crowd of phones makes at once. Calls are gathered for as long as each turn of
 * the event loop brings more, and then share one query, which starts after the last of them. A lone
 * call waits only for three turns.
 *
 * @param {(context: object, keys: unknown[]) => Promise<unknown[]>} loadAll gives a result a key
 * @returns {(context: object, key: unknown) => Promise<unknown>}
 */
export const gathered = (loadAll) => {
  const gatherings = new WeakMap();

  const gatherAndLoad = async (context, keys) => {
    // This turn has already looked for new work; the next is the first that can bring more.
    await nextTurn();
    for (let count = 0; count < keys.length && keys.length < MOST_KEYS; await nextTurn()) {
      count = keys.length;
    }
    await waitInLine();
    if (gatherings.get(context).keys === keys) gatherings.set(context, {});
    return loadAll(context, keys);
  };

  return async (context, key) => {
    if (!(gatherings.get(context)?.keys?.length < MOST_KEYS)) {
      const keys = [];
      gatherings.set(context, { keys, results: gatherAndLoad(context, keys) });
    }
    const { keys, results } = gatherings.get(context);
    const index = keys.push(key) - 1;
    return (await results)[index];
  };
};

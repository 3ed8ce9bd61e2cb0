// What a screen asks for beyond the rides and rows that are always loaded.
import { fetchPage, PAGE_ROWS } from './reload.js';
import { applyRead } from '../applier/applier.js';
import { withOlderPage } from '../applier/lists.js';
import { accountAtom, loadsAtom } from '../atoms/account.js';
import { patch, store } from '../store.js';
import { tolerate } from '../tasks.js';

/** The month and the ride that were asked for last. */
const views = new Map();

const track = async (name, load) => {
  if (store.get(loadsAtom)[name] !== 'loaded') patch(loadsAtom, { [name]: 'loading' });
  try {
    patch(loadsAtom, { [name]: (await load()) ?? 'loaded' });
  } catch (error) {
    tolerate(error);
    if (error.code !== 'signed_out') patch(loadsAtom, { [name]: 'failed' });
  }
};

/** Loads a view now, and again with `reloadViews` until another of its kind replaces it. */
export const openView = (kind, name, load) => {
  views.set(kind, { name, load });
  return track(name, load);
};

export const reloadViews = () => views.forEach(({ name, load }) => track(name, load));

export const retryFailedViews = () =>
  views.forEach(({ name, load }) => store.get(loadsAtom)[name] === 'failed' && track(name, load));

export const closeViews = () => views.clear();

export const loadOlder = async (list) => {
  const { rows, hasOlder } = store.get(accountAtom)[list];
  if (!hasOlder || store.get(loadsAtom)[list] === 'loading') return;
  const before = rows.at(-1)?.id;
  patch(loadsAtom, { [list]: 'loading' });
  await track(list, async () => {
    await applyRead(
      () => fetchPage(list, PAGE_ROWS, before),
      (account, page) => ({ ...account, [list]: withOlderPage(account[list], page, before) })
    );
  });
};

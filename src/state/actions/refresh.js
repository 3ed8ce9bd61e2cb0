import { liveAtom, loadStatusAtom } from '../atoms/connection.js';
import { store } from '../store.js';
import { reconnect } from '../sync/connection.js';
import { reload } from '../sync/feed.js';

/** Reloads everything now. Resolves when that has worked or failed. */
export const refresh = () => {
  store.set(loadStatusAtom, 'loading');
  if (!store.get(liveAtom)) reconnect();
  return reload();
};

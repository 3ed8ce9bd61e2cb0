// The one way into the account, for socket frames and HTTP replies alike.
import { withoutUnlinked } from './changes.js';
import { accountAtom } from '../atoms/account.js';
import { store } from '../store.js';

/** For each request under way, the changes that were applied since it left. */
const sinceRequests = new Set();

/** @param {(account: object) => object} change */
export const apply = (change) => {
  sinceRequests.forEach((changes) => changes.push(change));
  store.set(accountAtom, change);
};

const applyWhenAnswered = async (fetchReply, merge, commit) => {
  const since = [];
  sinceRequests.add(since);
  const reply = await fetchReply().finally(() => sinceRequests.delete(since));
  commit((account) =>
    withoutUnlinked(since.reduce((next, change) => change(next), merge(account, reply)))
  );
  return reply;
};

/**
 * Fetches and merges a reply. It may be older than frames that overtook it, so those are applied
 * again on top: a slow reply never puts a child back on the bus.
 */
export const applyRead = (fetchReply, merge) =>
  applyWhenAnswered(fetchReply, merge, (change) => store.set(accountAtom, change));

/** The same for the reply to a write, which in turn outranks the reads that it overtook. */
export const applyWrite = (fetchReply, merge) => applyWhenAnswered(fetchReply, merge, apply);

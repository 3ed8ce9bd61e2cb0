// Keeps the account level with the parent's numbered feed.
import { announceNews } from './announcer.js';
import { loadEverything } from './reload.js';
import { reloadViews } from './views.js';
import { apply } from '../applier/applier.js';
import { callsForReload, withFrame } from '../applier/changes.js';
import { accountAtom } from '../atoms/account.js';
import { loadStatusAtom } from '../atoms/connection.js';
import { get } from '../network/api.js';
import { LONG_TIMEOUT_MS } from '../network/http.js';
import { store } from '../store.js';
import { createTask } from '../tasks.js';

/** The highest number that the server has mentioned. */
let latestSeq = 0;

const currentSeq = () => store.get(accountAtom).seq;

const applyFrames = (frames, seq) => {
  const before = store.get(accountAtom);
  const fresh = frames.filter((frame) => frame.seq > before.seq);
  if (before.seq === null || seq <= before.seq) return;
  apply((account) => ({ ...fresh.reduce(withFrame, account), seq }));
  if (fresh.some((frame) => callsForReload(before, frame))) reloading.run();
};

const fetchMissedFrames = async () => {
  for (let more = true; more && currentSeq() !== null;) {
    const page = await get(`/me/sync?after=${currentSeq()}`, { timeoutMs: LONG_TIMEOUT_MS });
    applyFrames(page.frames, page.seq);
    more = page.more;
  }
};

const catchingUp = createTask(async () => {
  try {
    await fetchMissedFrames();
  } catch (error) {
    if (error.code !== 'cursor_expired') throw error;
    latestSeq = 0;
    store.set(accountAtom, (account) => ({ ...account, seq: null }));
    reloading.run();
  }
  announceNews();
});

const reloading = createTask(async () => {
  try {
    await loadEverything();
  } catch (error) {
    if (error.code !== 'signed_out') store.set(loadStatusAtom, 'failed');
    throw error;
  }
  store.set(loadStatusAtom, 'loaded');
  announceNews();
  reloadViews();
  if (latestSeq > currentSeq()) catchUp();
});

export const catchUp = catchingUp.run;

export const reload = reloading.run;

/** Ignores a number that it has, applies the next one, and fetches what a gap left out. */
export const receiveNumbered = (frame) => {
  latestSeq = Math.max(latestSeq, frame.seq);
  const seq = currentSeq();
  if (seq === null) return;
  if (frame.seq > seq + 1) {
    catchUp();
  } else if (frame.seq === seq + 1) {
    applyFrames([frame], frame.seq);
    announceNews();
  }
};

export const receiveLatestSeq = (seq) => {
  latestSeq = Math.max(latestSeq, seq);
  if (seq !== currentSeq()) catchUp();
};

export const stopFeed = () => {
  catchingUp.stop();
  reloading.stop();
  latestSeq = 0;
};

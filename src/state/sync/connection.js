// Owns the socket, and decides when to ask the server for what.
import { catchUp, receiveLatestSeq, receiveNumbered, reload, stopFeed } from './feed.js';
import { askAboutNewNotice, keepNoticeOutOfTheWay } from './newNotice.js';
import { receivePosition, startTracking, subscribeAgain } from './tracking.js';
import { closeViews, retryFailedViews } from './views.js';
import { HEARTBEAT_MS } from '../../../rules/limits.js';
import { heardAtAtom, liveAtom, loadStatusAtom, offlineAtom } from '../atoms/connection.js';
import { coarseNowAtom, todayAtom } from '../atoms/rides.js';
import { neverAcceptedAtom } from '../atoms/session.js';
import { serverNow, setServerTime } from '../clock.js';
import { currentSession } from '../network/api.js';
import { createSocket } from '../network/socket.js';
import { flushOutbox } from '../outbox/outbox.js';
import { store } from '../store.js';

const tick = () => store.set(coarseNowAtom, serverNow());

const onFrame = (frame) => {
  if (frame.kind === 'heartbeat') {
    setServerTime(frame.data.now);
    tick();
    receiveLatestSeq(frame.data.seq);
  } else if (frame.kind === 'position') {
    receivePosition(frame.data);
  } else if (frame.seq) {
    receiveNumbered(frame);
  }
  store.set(heardAtAtom, serverNow());
  store.set(offlineAtom, false);
};

const retryWhatFailed = () => {
  flushOutbox();
  retryFailedViews();
  if (store.get(loadStatusAtom) === 'failed') reload();
};

const socket = createSocket({
  onFrame,
  onUp: () => {
    store.set(liveAtom, true);
    subscribeAgain(socket);
    retryWhatFailed();
  },
  onDown: () => store.set(liveAtom, false),
});

/** Replaces the socket: after a sleep or a change of network it may be dead without saying so. */
export const reconnect = () => {
  if (!currentSession()) return;
  tick();
  if (serverNow() - store.get(heardAtAtom) > HEARTBEAT_MS) store.set(liveAtom, false);
  if (!store.get(neverAcceptedAtom)) socket.connect();
  retryWhatFailed();
};

/** For a return to the foreground. */
export const resume = async () => {
  if (!currentSession()) return;
  reconnect();
  await catchUp();
  await askAboutNewNotice();
};

const followAcceptance = () => {
  if (store.get(neverAcceptedAtom)) return socket.close();
  socket.connect();
  store.set(loadStatusAtom, 'loading');
  reload();
};

export const startConnection = () => {
  reconnect();
  reload().then(askAboutNewNotice);
  const timer = setInterval(tick, HEARTBEAT_MS);
  return [
    socket.close,
    stopFeed,
    closeViews,
    () => clearInterval(timer),
    store.sub(neverAcceptedAtom, followAcceptance),
    store.sub(todayAtom, reload),
    keepNoticeOutOfTheWay(),
    ...startTracking(socket),
  ];
};

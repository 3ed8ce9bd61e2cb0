import { InboxWaiters } from './dispatch/InboxWaiters.js';
import { Hub } from './feed/Hub.js';
import { createSignals } from './signals/createSignals.js';
import { TextSender } from './sms/TextSender.js';
import { ActiveTrips } from './tracking/ActiveTrips.js';
import { Tracks } from './tracking/Tracks.js';
import { createMetrics } from './upkeep/metrics.js';

/** What this node does when it, or another, signals. */
const signalHandlers = ({ hub, tracks, activeTrips, inboxWaiters, textSender }) => ({
  framesAdded: (parentIds) => hub.wake(parentIds),
  sessionsEnded: (parentIds) => hub.audit(parentIds),
  guardianshipsEnded: (links) => hub.unfollowChildren(links),
  inboxChanged: (providerIds) => inboxWaiters.wake(providerIds),
  textsQueued: () => textSender.wake(),
  tripsChanged: (providerIds) => activeTrips.forget(providerIds),
  tracksErased: (tripIds) => tracks.forget(tripIds),
  busesMoved: (moved) => {
    for (const track of moved) {
      if (tracks.offer(track)) hub.subscriptions.broadcast(track.tripId, track.fix);
    }
  },
  reconnected: () => {
    activeTrips.forget();
    return hub.audit();
  },
});

/**
 * One node's parts, which every function of the server takes first.
 *
 * @param {{config: object, db: object, log: object, now: () => number, sendSms: Function}} basics
 */
export const createContext = async (basics) => {
  const context = {
    ...basics,
    signals: createSignals(basics),
    tracks: new Tracks(),
    activeTrips: new ActiveTrips(),
    inboxWaiters: new InboxWaiters(),
  };
  context.hub = new Hub(context);
  context.textSender = new TextSender(context);
  context.metrics = createMetrics(context);
  await context.signals.listen(signalHandlers(context));
  return context;
};

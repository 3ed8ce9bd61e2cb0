import { useEffect, useState } from 'react';

import { clockOffsetAtom } from './atoms/connection.js';
import { store } from './store.js';
import { SECOND } from '../../rules/durations.js';

/** Milliseconds on the server's clock: a phone's own may be wrong by any amount. */
export const serverNow = () => Date.now() + store.get(clockOffsetAtom);

export const setServerTime = (instant) => {
  const offset = new Date(instant).getTime() - Date.now();
  // Less than a second is the network's delay, and following it would make countdowns stutter.
  if (Math.abs(offset - store.get(clockOffsetAtom)) > SECOND) store.set(clockOffsetAtom, offset);
};

/** `serverNow()`, renewed every so often and whenever the clock is corrected. */
export const useNow = (everyMs = SECOND) => {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(tick, everyMs);
    const unsubscribe = store.sub(clockOffsetAtom, tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [everyMs]);
  return now;
};

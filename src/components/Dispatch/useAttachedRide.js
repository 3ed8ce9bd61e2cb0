import { useStore } from 'jotai';
import { useEffect } from 'react';

import { setDraft } from '../../state/actions/messages.js';
import { draftAtom } from '../../state/atoms/messages.js';

/**
 * Attaches the ride that the screen was opened from. Opened from elsewhere, an earlier ride stays
 * only with the text that was written about it.
 */
export const useAttachedRide = (params) => {
  const store = useStore();
  useEffect(() => {
    const rideId = params?.rideId ?? null;
    if (rideId || !store.get(draftAtom).body) setDraft({ rideId });
  }, [params, store]);
};

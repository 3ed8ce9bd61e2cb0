import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { HOUR, MINUTE } from '../../../rules/durations.js';
import { soundsUrgent } from '../../../rules/urgency.js';
import { draftAtom, threadAtom } from '../../state/atoms/messages.js';
import { useNow } from '../../state/clock.js';

/**
 * Whether the parent is writing, or is waiting for an answer to, what sounds like an emergency.
 * Sending must not take the advice away: that is when a parent would start to wait on the app.
 */
export const useSoundsUrgent = () => {
  const { body } = useAtomValue(draftAtom);
  const thread = useAtomValue(threadAtom);
  const now = useNow(MINUTE);

  const isWaiting = useMemo(() => {
    const end = thread.findIndex(
      ({ sender, sentAt }) => sender === 'dispatch' || now - new Date(sentAt) > HOUR
    );
    return (end === -1 ? thread : thread.slice(0, end)).some((sent) => soundsUrgent(sent.body));
  }, [thread, now]);

  return isWaiting || soundsUrgent(body);
};

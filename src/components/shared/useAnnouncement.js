import { useEffect, useRef } from 'react';

import { announce } from './announce';

/** Speaks `text` to a screen reader whenever it changes, but not when it first appears. */
export const useAnnouncement = (text) => {
  const spoken = useRef(text);
  useEffect(() => {
    if (text && text !== spoken.current) announce(text);
    spoken.current = text;
  }, [text]);
};

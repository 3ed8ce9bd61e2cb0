import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** A ref for a scroll view, which returns to its top when one of `items` there is new. */
export const useScrollToNew = (items) => {
  const scrollRef = useRef(null);
  const seenIds = useRef([]);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const ids = items.map(({ id }) => id);
    if (ids.some((id) => !seenIds.current.includes(id))) {
      scrollRef.current.scrollTo({ y: 0, animated: false });
    }
    seenIds.current = ids;
  }, [isFocused, items]);

  return scrollRef;
};

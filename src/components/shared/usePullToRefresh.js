import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { refresh } from '../../state/actions/refresh.js';

/** A scroll view's `refreshControl`. */
export const usePullToRefresh = () => {
  const [refreshing, setRefreshing] = useState(false);
  const pull = async () => {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  };
  return <RefreshControl refreshing={refreshing} onRefresh={pull} />;
};

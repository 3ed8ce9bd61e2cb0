import { useAtomValue } from 'jotai';

import EmptyState from './EmptyState.js';
import FailedState from './FailedState.js';
import LoadingState from './LoadingState.js';
import { refresh } from '../../state/actions/refresh.js';
import { hasDataAtom, loadStatusAtom } from '../../state/atoms/connection.js';

/** An empty state that says "there is nothing" only once the cache or the server has said so. */
const EmptyOnceLoaded = (props) => {
  const hasData = useAtomValue(hasDataAtom);
  const status = useAtomValue(loadStatusAtom);
  if (hasData) return <EmptyState {...props} />;
  return status === 'failed' ? <FailedState onRetry={refresh} /> : <LoadingState />;
};

export default EmptyOnceLoaded;

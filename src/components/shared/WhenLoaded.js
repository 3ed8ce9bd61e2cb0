import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';

import FailedState from './FailedState.js';
import LoadingState from './LoadingState.js';
import { refresh } from '../../state/actions/refresh.js';
import { hasDataAtom, loadStatusAtom } from '../../state/atoms/connection.js';

/** Holds back its children until the cache or the server has answered, so "none" is never a guess. */
const WhenLoaded = ({ children }) => {
  const hasData = useAtomValue(hasDataAtom);
  const status = useAtomValue(loadStatusAtom);
  if (hasData) return children;
  return status === 'failed' ? <FailedState onRetry={() => refresh()} /> : <LoadingState />;
};

WhenLoaded.propTypes = { children: PropTypes.node };

export default WhenLoaded;

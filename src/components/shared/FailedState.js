import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import Button from './Button.js';
import EmptyState from './EmptyState.js';

const FailedState = ({ onRetry, message }) => {
  const { t } = useTranslation();
  return (
    <EmptyState icon="cloud-off-outline" message={message ?? t('common.loadFailed')}>
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
};

FailedState.propTypes = { onRetry: PropTypes.func.isRequired, message: PropTypes.string };

export default FailedState;

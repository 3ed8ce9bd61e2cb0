import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { loadOlderAlerts } from '../../../state/actions/alerts.js';
import Button from '../../shared/Button.js';
import FailedState from '../../shared/FailedState.js';
import LoadingState from '../../shared/LoadingState.js';

const OlderAlerts = ({ status }) => {
  const { t } = useTranslation();
  const load = () => loadOlderAlerts();
  if (status === 'loading') return <LoadingState />;
  if (status === 'failed') return <FailedState message={t('inbox.olderFailed')} onRetry={load} />;
  return status === 'more' && <Button kind="text" label={t('inbox.older')} onPress={load} />;
};

OlderAlerts.propTypes = {
  status: PropTypes.oneOf(['more', 'loading', 'failed', 'none']).isRequired,
};

export default OlderAlerts;

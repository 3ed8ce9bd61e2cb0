import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import ActionRow from './ActionRow.js';
import Outcome from './Outcome.js';
import { useAttempt } from './useAttempt.js';
import { sendTestAlert } from '../../../state/actions/alerts.js';

const TestAlertRow = ({ textsOn }) => {
  const { t } = useTranslation();
  const [send, outcome] = useAttempt(sendTestAlert);
  const messages = {
    done: textsOn ? t('settings.test.sentWithText') : t('settings.test.sent'),
    failed: t('settings.test.failed'),
  };
  return (
    <>
      <ActionRow
        title={t('settings.test.title')}
        description={t('settings.test.description')}
        icon="bell-ring-outline"
        busy={outcome === 'busy'}
        onPress={send}
      />
      <Outcome message={messages[outcome]} tone={outcome === 'done' ? 'success' : 'danger'} />
    </>
  );
};

TestAlertRow.propTypes = { textsOn: PropTypes.bool.isRequired };

export default TestAlertRow;

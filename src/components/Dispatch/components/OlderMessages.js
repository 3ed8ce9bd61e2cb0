import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { loadOlderMessages } from '../../../state/actions/messages.js';
import Button from '../../shared/Button.js';

const OlderMessages = ({ status }) => {
  const { t } = useTranslation();
  return (
    <Button
      kind="text"
      label={t(status === 'failed' ? 'dispatch.thread.olderFailed' : 'dispatch.thread.older')}
      busy={status === 'loading'}
      onPress={() => loadOlderMessages()}
    />
  );
};

OlderMessages.propTypes = { status: PropTypes.string.isRequired };

export default OlderMessages;

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import ClosedNote from './ClosedNote.js';
import DispatchEmergencyNotice from './DispatchEmergencyNotice.js';
import StrandedText from './StrandedText.js';
import CallDispatchButton from '../../shared/CallDispatchButton.js';
import EmptyState from '../../shared/EmptyState.js';

/** The screen without a thread: calling alone, or no contact at all. */
const MessagingOff = ({ provider: { name, callingEnabled } }) => {
  const { t } = useTranslation();
  return (
    <>
      <StrandedText />
      {callingEnabled ? (
        <>
          <EmptyState icon="headset" message={t('dispatch.callsOnly', { provider: name })}>
            <CallDispatchButton kind="primary" />
          </EmptyState>
          <ClosedNote />
        </>
      ) : (
        <EmptyState icon="message-off-outline" message={t('dispatch.noContact')} />
      )}
      <DispatchEmergencyNotice />
    </>
  );
};

MessagingOff.propTypes = {
  provider: PropTypes.shape({
    name: PropTypes.string.isRequired,
    callingEnabled: PropTypes.bool.isRequired,
  }).isRequired,
};

export default MessagingOff;

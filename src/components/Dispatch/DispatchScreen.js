import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import Conversation from './components/Conversation.js';
import MessagingOff from './components/MessagingOff.js';
import { providerAtom } from '../../state/atoms/session.js';
import CallDispatchButton from '../shared/CallDispatchButton.js';
import Screen from '../shared/Screen.js';

/** Messaging and calling, each only where the provider has enabled it. */
const DispatchScreen = ({ route }) => {
  const { t } = useTranslation();
  const provider = useAtomValue(providerAtom);
  const title = t('dispatch.title');

  if (!provider?.messagingEnabled) {
    return (
      <Screen title={title} scroll>
        {provider && <MessagingOff provider={provider} />}
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      chips={provider.callingEnabled && <CallDispatchButton kind="secondary" />}>
      <Conversation rideId={route.params?.rideId} />
    </Screen>
  );
};

DispatchScreen.propTypes = {
  route: PropTypes.shape({ params: PropTypes.shape({ rideId: PropTypes.string }) }).isRequired,
};

export default DispatchScreen;

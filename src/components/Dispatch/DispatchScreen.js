import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import Conversation from './components/Conversation.js';
import MessagingOff from './components/MessagingOff.js';
import { useAttachedRide } from './useAttachedRide.js';
import { providerAtom } from '../../state/atoms/session.js';
import { shadows, space } from '../../styles/theme.js';
import CallDispatchButton from '../shared/CallDispatchButton.js';
import Screen from '../shared/Screen.js';

/** Messaging and calling, each only where the provider has enabled it. */
const DispatchScreen = ({ route }) => {
  const { t } = useTranslation();
  const provider = useAtomValue(providerAtom);
  const { width } = useWindowDimensions();
  const title = t('dispatch.title');
  useAttachedRide(route.params);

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
      chips={
        provider.callingEnabled && (
          <CallDispatchButton
            kind="secondary"
            style={[styles.chip, { maxWidth: width - 2 * space.lg }]}
          />
        )
      }>
      <Conversation />
    </Screen>
  );
};

DispatchScreen.propTypes = {
  route: PropTypes.shape({ params: PropTypes.shape({ rideId: PropTypes.string }) }).isRequired,
};

const styles = StyleSheet.create({ chip: { ...shadows.raised, borderWidth: 0 } });

export default DispatchScreen;

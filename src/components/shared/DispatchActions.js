import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from './Button.js';
import ButtonRow from './ButtonRow.js';
import CallDispatchButton from './CallDispatchButton.js';
import { providerAtom } from '../../state/atoms/session.js';

/** Call and Message dispatch, each only where the provider has enabled it. */
const DispatchActions = ({ rideId, style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callingEnabled, messagingEnabled } = useAtomValue(providerAtom) ?? {};
  if (!callingEnabled && !messagingEnabled) return null;
  return (
    <ButtonRow style={style}>
      <CallDispatchButton style={styles.button} />
      {messagingEnabled && (
        <Button
          kind="secondary"
          icon="message-text-outline"
          label={t('common.messageDispatch')}
          onPress={() => navigation.navigate('Dispatch', { rideId })}
          style={styles.button}
        />
      )}
    </ButtonRow>
  );
};

DispatchActions.propTypes = { rideId: PropTypes.string, style: PropTypes.any };

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default DispatchActions;

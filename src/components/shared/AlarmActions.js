import { useAtomValue } from 'jotai';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import DispatchActions from './DispatchActions.js';
import EmergencyNotice from './EmergencyNotice.js';
import { providerAtom } from '../../state/atoms/session.js';
import { space } from '../../styles/theme.js';

/** What a parent can do about a missing scan. It always names someone to call. */
const AlarmActions = ({ rideId, style }) => {
  const { t } = useTranslation();
  const callingEnabled = useAtomValue(providerAtom)?.callingEnabled;
  return (
    <View style={[styles.actions, style]}>
      {!callingEnabled && <AppText variant="label">{t('home.noDispatch')}</AppText>}
      <DispatchActions rideId={rideId} />
      <EmergencyNotice />
    </View>
  );
};

AlarmActions.propTypes = { rideId: PropTypes.string, style: PropTypes.any };

const styles = StyleSheet.create({ actions: { gap: space.sm } });

export default AlarmActions;

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import EmergencyCallButton from './EmergencyCallButton.js';
import { useEmergencyNumber } from './useEmergencyNumber.js';
import { colors, radius, space } from '../../styles/theme.js';

/**
 * The short form of the notice. `urgent` is the louder card for a message that sounds like an
 * emergency: its number comes first, since large text may leave room for little else. `numberAsText`
 * leaves out the call button.
 */
const EmergencyNotice = ({ numberAsText, urgent, style }) => {
  const { t } = useTranslation();
  const { number, advice } = useEmergencyNumber();
  const button = number && !numberAsText && <EmergencyCallButton number={number} loud={urgent} />;
  return (
    <View
      testID="emergency-notice"
      role={urgent ? 'alert' : undefined}
      style={[styles.notice, urgent ? styles.urgent : styles.quiet, style]}>
      {urgent && button}
      {urgent && number && numberAsText && (
        <AppText variant="heading" tone="danger">
          {t('common.emergencyCall', { number })}
        </AppText>
      )}
      <AppText variant={urgent ? 'body' : 'caption'} style={!urgent && styles.words}>
        <AppText
          variant={urgent ? 'body' : 'caption'}
          tone={urgent ? 'danger' : 'text'}
          style={styles.lead}>
          {t(urgent ? 'notice.cannotSendHelp' : 'notice.short')}
        </AppText>{' '}
        {advice}
      </AppText>
      {!urgent && button}
    </View>
  );
};

EmergencyNotice.propTypes = {
  numberAsText: PropTypes.bool,
  urgent: PropTypes.bool,
  style: PropTypes.any,
};

const styles = StyleSheet.create({
  notice: {
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  quiet: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  urgent: {
    paddingVertical: space.md,
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  lead: { fontWeight: '700' },
});

export default EmergencyNotice;

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import Icon from './Icon.js';
import { colors, layout, radius, space } from '../../styles/theme.js';

const keepTimeWhole = (text) => text.replace(/ (?=[AP]M$)/, '\u00a0');

/** From `useRideStatus`: the answer to "where is my child?", then whatever is not as planned. */
const RideStatus = ({ status, variant = 'status' }) => {
  const { headline, detail, warnings, tone, zoneNote } = status;
  return (
    <View style={styles.status}>
      <AppText variant={variant} tone={tone === 'danger' ? 'danger' : 'text'}>
        {keepTimeWhole(headline)}
      </AppText>
      <AppText variant={variant === 'status' ? 'body' : 'small'} tone="muted">
        {detail}
      </AppText>
      {zoneNote && (
        <AppText variant="caption" tone="muted">
          {zoneNote}
        </AppText>
      )}
      {warnings.map((warning) => (
        <View key={warning} style={styles.warning}>
          <Icon name="alert-circle" size={20} color={colors.warning} />
          <AppText variant="label" tone="warning" style={layout.fill}>
            {warning}
          </AppText>
        </View>
      ))}
    </View>
  );
};

RideStatus.propTypes = { status: PropTypes.object.isRequired, variant: AppText.propTypes.variant };

const styles = StyleSheet.create({
  status: { gap: space.xxs },
  warning: {
    flexDirection: 'row',
    gap: space.sm,
    marginTop: space.xs,
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.warningTint,
  },
});

export default RideStatus;

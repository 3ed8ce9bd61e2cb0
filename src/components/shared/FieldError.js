import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import Icon from './Icon.js';
import { useAnnouncement } from './useAnnouncement.js';
import { colors, layout, space } from '../../styles/theme.js';

/** Stands beside the control that it is about, and is spoken as it appears. */
const FieldError = ({ message }) => {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={20} color={colors.danger} />
      <AppText variant="small" tone="danger" style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
};

FieldError.propTypes = { message: PropTypes.string };

const styles = StyleSheet.create({ error: { flexDirection: 'row', gap: space.sm } });

export default FieldError;

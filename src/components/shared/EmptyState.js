import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import Badge from './Badge.js';
import { colors, layout, space } from '../../styles/theme.js';

const EmptyState = ({ icon, title, message, children }) => (
  <View style={styles.state}>
    <Badge icon={icon} size={72} color={colors.divider} iconColor={colors.muted} />
    {title && (
      <AppText variant="title" heading={2} style={styles.text}>
        {title}
      </AppText>
    )}
    <AppText tone="muted" style={styles.text}>
      {message}
    </AppText>
    {children}
  </View>
);

EmptyState.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string,
  message: PropTypes.string.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  state: {
    ...layout.column,
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  text: { textAlign: 'center', maxWidth: '100%' },
});

export default EmptyState;

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import IconButton from './IconButton.js';
import { colors, radius, sizes, space } from '../../styles/theme.js';

const PillBar = ({ title, leading, action }) => (
  <View style={styles.bar}>
    <View style={styles.leading}>{leading}</View>
    <AppText variant="heading" heading={1} style={styles.title}>
      {title}
    </AppText>
    {action && <IconButton {...action} />}
  </View>
);

PillBar.propTypes = {
  title: PropTypes.string.isRequired,
  leading: PropTypes.node.isRequired,
  action: PropTypes.shape(IconButton.propTypes),
};

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.bar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: space.lg,
    paddingHorizontal: space.xxs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  leading: { width: sizes.target, alignItems: 'center' },
  title: { flex: 1, paddingVertical: space.xs, paddingHorizontal: space.xs },
});

export default PillBar;

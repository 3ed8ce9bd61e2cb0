import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';
import { colors, radius, shadows, sizes, space } from '../../styles/theme.js';

/** A raised white chip. A `count` stands in for its icon; giving `selected` makes it a toggle. */
const Chip = ({ label, onPress, icon, leading, count = 0, selected, accessibilityLabel }) => (
  <Touchable
    aria-label={accessibilityLabel}
    aria-pressed={selected}
    accessibilityState={{ selected }}
    onPress={onPress}
    style={[styles.chip, selected && styles.selected]}>
    {leading}
    {icon && count === 0 && (
      <Icon name={icon} size={18} color={selected ? colors.inverse : colors.text} />
    )}
    <AppText variant="label" tone={selected ? 'inverse' : 'text'} style={styles.label}>
      {label}
    </AppText>
    {count > 0 && (
      <View style={styles.count}>
        <AppText variant="caption" style={styles.countText}>
          {count}
        </AppText>
      </View>
    )}
  </Touchable>
);

Chip.propTypes = {
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
  icon: PropTypes.string,
  leading: PropTypes.node,
  count: PropTypes.number,
  selected: PropTypes.bool,
  accessibilityLabel: PropTypes.string,
};

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + space.xxs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1, paddingRight: space.xxs },
  count: {
    minWidth: 22,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
  countText: { fontWeight: '700', textAlign: 'center' },
});

export default Chip;

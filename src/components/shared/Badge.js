import PropTypes from 'prop-types';
import { StyleSheet, Text, View } from 'react-native';

import Icon from './Icon.js';
import { colors, sizes } from '../../styles/theme.js';

/** A coloured circle holding an icon or a letter. It is a picture, so it does not grow with text. */
const Badge = ({ color, icon, letter, size = sizes.badge, iconColor = colors.inverse }) => (
  <View
    aria-hidden
    testID="badge"
    style={[
      styles.circle,
      { width: size, height: size, borderRadius: size / 2, backgroundColor: color },
    ]}>
    {icon ? (
      <Icon name={icon} size={Math.round(size * 0.58)} color={iconColor} />
    ) : (
      <Text
        allowFontScaling={false}
        style={[styles.letter, { fontSize: size / 2, color: iconColor }]}>
        {letter}
      </Text>
    )}
  </View>
);

Badge.propTypes = {
  color: PropTypes.string.isRequired,
  icon: PropTypes.string,
  letter: PropTypes.string,
  size: PropTypes.number,
  iconColor: PropTypes.string,
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  letter: { fontWeight: '600' },
});

export default Badge;

import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import Icon from './Icon.js';
import Touchable from './Touchable.js';
import { colors, radius, sizes } from '../../styles/theme.js';

const IconButton = ({ icon, label, onPress, color, disabled, style }) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    style={[styles.button, style]}>
    <Icon name={icon} color={disabled ? colors.outline : color} size={24} />
  </Touchable>
);

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
  color: PropTypes.string,
  disabled: PropTypes.bool,
  style: PropTypes.any,
};

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;

import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import Icon from './Icon.js';
import Touchable from './Touchable.js';
import { radius, sizes } from '../../styles/theme.js';

const IconButton = ({ icon, label, onPress, color, style }) => (
  <Touchable aria-label={label} onPress={onPress} style={[styles.button, style]}>
    <Icon name={icon} color={color} size={24} />
  </Touchable>
);

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
  color: PropTypes.string,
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

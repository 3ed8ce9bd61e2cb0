import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import PropTypes from 'prop-types';

import { colors, sizes } from '../../styles/theme.js';

/** Decoration only: the text or control beside it carries the meaning. */
const Icon = ({ name, size = sizes.icon, color = colors.text }) => (
  <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />
);

Icon.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number,
  color: PropTypes.string,
};

export default Icon;

import PropTypes from 'prop-types';

import { tones } from '../../../styles/theme.js';
import Icon from '../../shared/Icon.js';
import { MARKS } from '../rideMarks.js';

const MarkIcon = ({ mark, size = 14 }) => (
  <Icon name={MARKS[mark].icon} size={size} color={tones[MARKS[mark].tone].color} />
);

MarkIcon.propTypes = {
  mark: PropTypes.oneOf(Object.keys(MARKS)).isRequired,
  size: PropTypes.number,
};

export default MarkIcon;

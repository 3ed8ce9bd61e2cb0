import PropTypes from 'prop-types';

import Badge from './Badge.js';
import { useChildColor } from './useChildColor.js';

const ChildBadge = ({ child, size }) => {
  const [initial] = child.firstName;
  return <Badge color={useChildColor(child.id)} letter={initial.toUpperCase()} size={size} />;
};

ChildBadge.propTypes = {
  child: PropTypes.shape({ id: PropTypes.string, firstName: PropTypes.string }).isRequired,
  size: PropTypes.number,
};

export default ChildBadge;

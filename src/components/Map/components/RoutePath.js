import PropTypes from 'prop-types';
import { G, Path } from 'react-native-svg';

import { colors } from '../../../styles/theme.js';
import { toPathData } from '../geometry/paths.js';

/** The route as a thick line in the child's colour, edged in white. */
const RoutePath = ({ stretches, color }) => {
  const d = toPathData(stretches, 1);
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d={d} fill="none" stroke={colors.surface} strokeWidth={9} />
      <Path testID="route-line" d={d} fill="none" stroke={color} strokeWidth={6} />
    </G>
  );
};

RoutePath.propTypes = { stretches: PropTypes.array.isRequired, color: PropTypes.string.isRequired };

export default RoutePath;

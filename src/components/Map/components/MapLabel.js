import PropTypes from 'prop-types';
import { G, Text } from 'react-native-svg';

import { colors, mapColors, mapFont } from '../../../styles/theme.js';
import { LABEL_FONT_SIZES } from '../geometry/labelSize.js';

const BESIDE_ROUTE = 12;

/** A name on the map, over a white halo. One that would hide the route stands beside it. */
const MapLabel = ({ label: { text, kind, x, y, angle }, isOnRoute }) => {
  const fontSize = LABEL_FONT_SIZES[kind];
  const baseline = fontSize * 0.35 - (isOnRoute ? BESIDE_ROUTE : 0);
  const font = { ...mapFont, fontSize, y: baseline, textAnchor: 'middle' };
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle})`}>
      <Text {...font} fill="none" stroke={colors.surface} strokeWidth={3} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...font} fill={mapColors.names[kind]}>
        {text}
      </Text>
    </G>
  );
};

MapLabel.propTypes = { label: PropTypes.object.isRequired, isOnRoute: PropTypes.bool };

export default MapLabel;

import PropTypes from 'prop-types';
import { G, Text } from 'react-native-svg';

import { colors, mapColors, mapFont } from '../../../styles/theme.js';
import { LABEL_FONT_SIZES } from '../geometry/labelSize.js';

/** A name on the map, over a white halo. */
const MapLabel = ({ label: { text, kind, x, y, angle } }) => {
  const fontSize = LABEL_FONT_SIZES[kind];
  const font = { ...mapFont, fontSize, y: fontSize * 0.35, textAnchor: 'middle' };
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

MapLabel.propTypes = { label: PropTypes.object.isRequired };

export default MapLabel;

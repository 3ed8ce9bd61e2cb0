import PropTypes from 'prop-types';
import { memo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import Pin from './Pin.js';
import { colors, mapColors } from '../../../styles/theme.js';

const SIZE = 28;

/** The child's stop: white in a grey ring. */
const StopMarker = ({ camera, place }) => {
  const sharedPlace = useDerivedValue(() => place);
  return (
    <Pin testID="stop-marker" camera={camera} place={sharedPlace} size={SIZE}>
      <Svg width={SIZE} height={SIZE} viewBox="-14 -14 28 28">
        <Circle r={11} fill={colors.surface} stroke={mapColors.stopRing} strokeWidth={5} />
      </Svg>
    </Pin>
  );
};

StopMarker.propTypes = { camera: PropTypes.object.isRequired, place: PropTypes.object.isRequired };

export default memo(StopMarker);

import PropTypes from 'prop-types';
import { memo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import Pin from './Pin.js';
import { positionFreshness } from '../../../../rules/positionAge.js';
import { useNow } from '../../../state/clock.js';
import { colors } from '../../../styles/theme.js';
import { useGlide } from '../useGlide.js';

const SIZE = 40;

/** The bus: a black circle with an arrow, which turns grey once its position is no longer live. */
const BusMarker = ({ camera, position }) => {
  const { place, turn, hasHeading } = useGlide(position);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${turn.get()}deg` }] }));
  const isLive = positionFreshness(position.recordedAt, useNow()) === 'live';
  const fill = isLive ? colors.text : colors.outline;
  return (
    <Pin testID="bus-marker" camera={camera} place={place} size={SIZE}>
      <Animated.View testID="bus-arrow" style={rotation}>
        <Svg width={SIZE} height={SIZE} viewBox="-20 -20 40 40">
          <Circle r={20} fill={colors.pressed} />
          <Circle r={16.5} fill={fill} stroke={colors.surface} strokeWidth={3} />
          {hasHeading ? (
            <Path d="M0 -9.5L7 7.5L0 4L-7 7.5Z" fill={colors.inverse} />
          ) : (
            <Circle r={4.5} fill={colors.inverse} />
          )}
        </Svg>
      </Animated.View>
    </Pin>
  );
};

BusMarker.propTypes = {
  camera: PropTypes.object.isRequired,
  position: PropTypes.object.isRequired,
};

export default memo(BusMarker);

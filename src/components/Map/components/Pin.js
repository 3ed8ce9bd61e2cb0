import PropTypes from 'prop-types';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { movingLayer } from '../../../styles/theme.js';
import { worldPoints } from '../geometry/mercator.js';

/** Holds a marker over a place (a shared value), at the same size whatever the zoom. */
const Pin = ({ camera: { x, y, zoom }, place, size, testID, children }) => {
  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: (place.get().x - x.get()) * worldPoints(zoom.get()) - size / 2 },
      { translateY: (place.get().y - y.get()) * worldPoints(zoom.get()) - size / 2 },
    ],
  }));
  return (
    <Animated.View testID={testID} style={[movingLayer, { width: size, height: size }, transform]}>
      {children}
    </Animated.View>
  );
};

Pin.propTypes = {
  camera: PropTypes.object.isRequired,
  place: PropTypes.object.isRequired,
  size: PropTypes.number.isRequired,
  testID: PropTypes.string.isRequired,
  children: PropTypes.node,
};

export default Pin;

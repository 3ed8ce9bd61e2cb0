import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import MapSquare from './MapSquare.js';
import { movingLayer } from '../../../styles/theme.js';
import { boxAround, squareKey, squaresIn, worldPoints } from '../geometry/mercator.js';

const SPARE_POINTS = 128;

/**
 * The squares around the view, drawn once at one zoom. Gestures only transform this layer; a pan
 * adds the squares that come near, and a new zoom takes a new layer.
 */
const TileLayer = ({ camera, view, frame, line, stop, color }) => {
  const [origin] = useState(view);
  const { x, y, zoom } = camera;
  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: (origin.x - x.get()) * worldPoints(zoom.get()) },
      { translateY: (origin.y - y.get()) * worldPoints(zoom.get()) },
      { scale: 2 ** (zoom.get() - origin.zoom) },
    ],
  }));

  const reach = (side) => (side / 2 + SPARE_POINTS) / worldPoints(origin.zoom);
  // A quarter of a tile each: phones keep a bitmap of every square.
  const level = Math.round(origin.zoom) + 1;
  const squares = squaresIn(boxAround(view, reach(frame.width), reach(frame.height)), level);

  return (
    <Animated.View testID="tile-layer" style={[styles.layer, transform]}>
      {squares.map((square) => (
        <MapSquare key={squareKey(square)} {...square} {...{ origin, line, stop, color }} />
      ))}
    </Animated.View>
  );
};

TileLayer.propTypes = {
  camera: PropTypes.object.isRequired,
  view: PropTypes.object.isRequired,
  frame: PropTypes.object.isRequired,
  line: PropTypes.array.isRequired,
  stop: PropTypes.object.isRequired,
  color: PropTypes.string.isRequired,
};

const styles = StyleSheet.create({ layer: { ...movingLayer, width: 0, height: 0 } });

export default TileLayer;

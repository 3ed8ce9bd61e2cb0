import PropTypes from 'prop-types';
import { memo } from 'react';
import Svg, { G } from 'react-native-svg';

import MapLabel from './MapLabel.js';
import RoutePath from './RoutePath.js';
import TileShapes from './TileShapes.js';
import { labelWidth } from '../geometry/labelSize.js';
import { squareKey, TILE_UNITS, worldPoints } from '../geometry/mercator.js';
import { passesWithin, stretchesWithin } from '../geometry/paths.js';
import bundle from '../tiles.json';

const ROUTE_REACH = 8;
const LABEL_REACH = 16;

const tileOver = (square) => {
  const z = Math.min(bundle.maxZoom, square.z - 1);
  const share = 2 ** (square.z - z);
  const place = { z, x: Math.floor(square.x / share), y: Math.floor(square.y / share) };
  return { place, tile: bundle.tiles[squareKey(place)] };
};

/** One square of the map: its part of a bundled tile, then the route, then the names. */
const MapSquare = ({ z, x, y, origin, line, stop, color }) => {
  const world = worldPoints(origin.zoom);
  // Whole points, and one to spare, leave no seam between squares.
  const left = Math.floor((x / 2 ** z - origin.x) * world);
  const top = Math.floor((y / 2 ** z - origin.y) * world);
  const side = Math.ceil(world / 2 ** z) + 1;
  const toSquare = (point) => ({
    x: (point.x - origin.x) * world - left,
    y: (point.y - origin.y) * world - top,
  });

  const points = line.map(toSquare);
  const route = stretchesWithin(points, -ROUTE_REACH, side + ROUTE_REACH);
  const { place, tile } = tileOver({ z, x, y });
  if (!tile && route.length === 0) return null;

  const corner = toSquare({ x: place.x / 2 ** place.z, y: place.y / 2 ** place.z });
  const scale = world / 2 ** place.z / TILE_UNITS;
  const touches = (value, reach) => value > -reach && value < side + reach;
  const marker = toSquare(stop);
  const isUnderStop = (label) => Math.hypot(label.x - marker.x, label.y - marker.y) < LABEL_REACH;
  const labels = (tile?.labels ?? [])
    .filter((label) => label.zoom <= origin.zoom)
    .map((label) => ({ ...label, x: corner.x + label.x * scale, y: corner.y + label.y * scale }))
    .filter((label) => !isUnderStop(label))
    .filter((label) =>
      [label.x, label.y].every((at) => touches(at, labelWidth(label) / 2 + LABEL_REACH))
    );

  return (
    <Svg width={side} height={side} style={{ position: 'absolute', left, top }}>
      {tile && (
        <G transform={`translate(${corner.x} ${corner.y}) scale(${scale})`}>
          <TileShapes tile={tile} zoom={origin.zoom} scale={scale} />
        </G>
      )}
      {route.length > 0 && <RoutePath stretches={route} color={color} />}
      {labels.map((label) => (
        <MapLabel
          key={`${label.x} ${label.y}`}
          label={label}
          isOnRoute={passesWithin(points, label, ROUTE_REACH / 2)}
        />
      ))}
    </Svg>
  );
};

MapSquare.propTypes = {
  z: PropTypes.number.isRequired,
  x: PropTypes.number.isRequired,
  y: PropTypes.number.isRequired,
  origin: PropTypes.object.isRequired,
  line: PropTypes.array.isRequired,
  stop: PropTypes.object.isRequired,
  color: PropTypes.string.isRequired,
};

export default memo(MapSquare);

import PropTypes from 'prop-types';
import { G, Path } from 'react-native-svg';

import { mapColors } from '../../../styles/theme.js';

const AREAS = ['wood', 'park', 'sand', 'school', 'water'];

// From the bottom up, with widths in points at zoom 15. Edges go under every road, to join them.
const LINES = [
  { layer: 'stream', color: mapColors.water, width: 2.5 },
  { layer: 'street', color: mapColors.roadEdge, width: 6.5, edge: 1 },
  { layer: 'avenue', color: mapColors.roadEdge, width: 10, edge: 1.5 },
  { layer: 'highway', color: mapColors.highwayEdge, width: 12, edge: 1.5 },
  { layer: 'street', color: mapColors.road, width: 6.5 },
  { layer: 'avenue', color: mapColors.road, width: 10 },
  { layer: 'highway', color: mapColors.highway, width: 12 },
];
const GROWTH_A_ZOOM = 1.6;

/** A tile's ground, water and roads, in the tile's own units, which are `scale` points each. */
const TileShapes = ({ tile, zoom, scale }) => (
  <>
    {AREAS.filter((layer) => tile[layer]).map((layer) => (
      <Path key={layer} d={tile[layer]} fill={mapColors[layer]} />
    ))}
    <G strokeLinecap="round" strokeLinejoin="round">
      {LINES.filter(({ layer }) => tile[layer]).map(({ layer, color, width, edge = 0 }) => (
        <Path
          key={`${layer} ${edge}`}
          d={tile[layer]}
          fill="none"
          stroke={color}
          strokeWidth={(width * GROWTH_A_ZOOM ** (zoom - 15) + edge) / scale}
        />
      ))}
    </G>
  </>
);

TileShapes.propTypes = {
  tile: PropTypes.object.isRequired,
  zoom: PropTypes.number.isRequired,
  scale: PropTypes.number.isRequired,
};

export default TileShapes;

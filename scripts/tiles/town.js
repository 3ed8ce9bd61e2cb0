import { DEEPEST_ZOOM, drawTile, squaresOver } from './drawTile.js';
import { placeLabels } from './placeLabels.js';
import { TOWN_PLAN } from './townPlan.js';
import { placeOnMap } from '../../server/demo/town.js';
import {
  boundsOf,
  project,
  squareKey,
  squaresIn,
} from '../../src/components/Map/geometry/mercator.js';

/** The app's tiles for the demo's made-up town. */
export const bundleTown = () => {
  const features = TOWN_PLAN.map(({ corners, ...feature }) => ({
    ...feature,
    lines: [placeOnMap(corners).map(([lng, lat]) => project({ lat, lng }))],
  }));
  const shapes = features.filter(({ layer }) => layer);
  const touches = ({ lines }, square) =>
    squaresIn(boundsOf(lines[0]), square.z).some(({ x, y }) => x === square.x && y === square.y);

  const tiles = {};
  for (const square of squaresOver(boundsOf(shapes.flatMap(({ lines }) => lines[0])))) {
    const nearby = shapes.filter((shape) => touches(shape, square));
    tiles[squareKey(square)] = drawTile(square, nearby);
  }
  const names = features
    .filter(({ name }) => name)
    .map(({ name, sort, layer, lines }) => ({ text: name, sort: sort ?? layer, line: lines[0] }));
  placeLabels(tiles, names);
  return { credit: null, maxZoom: DEEPEST_ZOOM, tiles };
};

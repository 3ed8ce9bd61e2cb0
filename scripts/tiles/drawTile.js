import { thinOut } from '../../rules/thinOut.js';
import { MIN_ZOOM } from '../../src/components/Map/geometry/framing.js';
import { squaresIn, TILE_UNITS } from '../../src/components/Map/geometry/mercator.js';
import { stretchesWithin, toPathData } from '../../src/components/Map/geometry/paths.js';

export const DEEPEST_ZOOM = 14;

const AREA_LAYERS = new Set(['wood', 'park', 'sand', 'school', 'water']);
const FIRST_ZOOM = { school: 12, street: 12, stream: 12 };
const OVERLAP_UNITS = 64;
// A point on the screen is about 8 units, but the deepest tiles are also shown 8 times as large.
const toleranceAt = (z) => (z === DEEPEST_ZOOM ? 2 : 10);

/** Every tile, at every zoom that the app shows, over a box on the Mercator square. */
export const squaresOver = (box) =>
  Array.from({ length: DEEPEST_ZOOM - MIN_ZOOM + 1 }, (_, level) =>
    squaresIn(box, MIN_ZOOM + level)
  ).flat();

/**
 * One tile as SVG path data for each layer.
 * @param shapes `{layer, lines}`, with the lines (or an area's rings) on the Mercator square
 */
export const drawTile = ({ z, x, y }, shapes) => {
  const toUnits = (point) => ({
    x: (point.x * 2 ** z - x) * TILE_UNITS,
    y: (point.y * 2 ** z - y) * TILE_UNITS,
  });
  const tile = {};
  for (const { layer, lines } of shapes) {
    if (z < (FIRST_ZOOM[layer] ?? 0)) continue;
    const thinned = lines.map((line) => thinOut(line.map(toUnits), toleranceAt(z)));
    const visible = AREA_LAYERS.has(layer)
      ? thinned.filter((ring) => ring.length > 3)
      : thinned.flatMap((line) =>
          stretchesWithin(line, -OVERLAP_UNITS, TILE_UNITS + OVERLAP_UNITS)
        );
    if (visible.length > 0) tile[layer] = (tile[layer] ?? '') + toPathData(visible);
  }
  return tile;
};

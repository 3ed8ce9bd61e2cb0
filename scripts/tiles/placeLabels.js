import { DEEPEST_ZOOM } from './drawTile.js';
import { spotsAlong } from './labelSpots.js';
import { labelWidth } from '../../src/components/Map/geometry/labelSize.js';
import {
  boxAround,
  squareKey,
  squaresIn,
  TILE_UNITS,
  worldPoints,
} from '../../src/components/Map/geometry/mercator.js';

const ZOOMS = [9, 10, 11, 12, 12.5, 13, 13.5, 14, 14.5, 15, 16];
const CLEARANCE_POINTS = 14;
const REPEAT_POINTS = 280;

/** The zoom from which each sort of thing is named, the most important first. */
const NAMED_FROM = {
  town: 9,
  district: 12.5,
  highway: 12,
  school: 13.5,
  water: 13,
  avenue: 13,
  park: 13.5,
  street: 13.5,
};
const KINDS = { town: 'place', district: 'place', highway: 'street', avenue: 'street' };

/** Which parts of the map are taken at one zoom, on a grid. */
const createOccupancy = (world) => {
  const columns = new Map();
  const namesakes = new Map();
  const cellsUnder = (label) => {
    const radians = (label.angle * Math.PI) / 180;
    const half = labelWidth(label) / 2;
    const cells = [];
    for (let along = -half; along <= half; along += CLEARANCE_POINTS / 2) {
      const x = label.x * world + along * Math.cos(radians);
      const y = label.y * world + along * Math.sin(radians);
      cells.push([x, y].map((value) => Math.floor(value / CLEARANCE_POINTS)));
    }
    return cells;
  };
  const isNear = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) * world < REPEAT_POINTS;
  return {
    isFree: (label) =>
      !namesakes.get(label.text)?.some((other) => isNear(label, other)) &&
      !cellsUnder(label).some(([x, y]) => columns.get(x)?.has(y)),
    take: (label) => {
      namesakes.set(label.text, [...(namesakes.get(label.text) ?? []), label]);
      for (const [x, y] of cellsUnder(label)) {
        for (const column of [x - 1, x, x + 1]) {
          if (!columns.has(column)) columns.set(column, new Set());
          for (const row of [y - 1, y, y + 1]) columns.get(column).add(row);
        }
      }
    },
  };
};

/** Zooming in only adds labels, wherever there is now room, so none jumps or overlaps. */
const chooseLabels = (names) => {
  const order = Object.keys(NAMED_FROM);
  const ranked = names.toSorted((a, b) => order.indexOf(a.sort) - order.indexOf(b.sort));
  const labels = [];
  for (const zoom of ZOOMS) {
    const world = worldPoints(zoom);
    const occupancy = createOccupancy(world);
    labels.forEach(occupancy.take);
    for (const { text, sort, line } of ranked.filter((name) => zoom >= NAMED_FROM[name.sort])) {
      const words = { text, kind: KINDS[sort] ?? sort };
      const isPoint = line.length === 1;
      const spots = isPoint
        ? [{ ...line[0], angle: 0 }]
        : spotsAlong(line, labelWidth(words), world);
      for (const spot of spots) {
        const label = { text, kind: words.kind, x: spot.x, y: spot.y, angle: spot.angle, zoom };
        if (!occupancy.isFree(label)) continue;
        occupancy.take(label);
        labels.push(label);
      }
    }
  }
  return labels;
};

/**
 * Adds labels to every tile that they can reach into.
 * @param names `{text, sort, line}`; a line of one point is named level, over that point
 */
export const placeLabels = (tiles, names) => {
  for (const label of chooseLabels(names)) {
    for (let z = Math.min(DEEPEST_ZOOM, Math.round(label.zoom)); z <= DEEPEST_ZOOM; z += 1) {
      const reach = labelWidth(label) / 2 / worldPoints(Math.max(label.zoom, z - 0.5));
      for (const square of squaresIn(boxAround(label, reach), z)) {
        const [x, y] = ['x', 'y'].map((axis) =>
          Math.round((label[axis] * 2 ** z - square[axis]) * TILE_UNITS)
        );
        const tile = tiles[squareKey(square)];
        if (tile) (tile.labels ??= []).push({ ...label, x, y });
      }
    }
  }
};

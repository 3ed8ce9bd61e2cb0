import polylines from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';

import { isOnEarth } from '../../rules/places.js';
import { thinOut } from '../../rules/thinOut.js';
import { chunk } from '../collections.js';

const ENCODED_POLYLINE = /^[?-~]+[?-^]$/;
// Segments share a bounding box in blocks, so that a lookup skips nearly all of a long route.
const BLOCK_SIZE = 16;

// A line recorded by GPS has a knot of points wherever the bus stood, which is no distance driven.
const KNOT_METRES = 20;

const decode = (polyline) => {
  const points = ENCODED_POLYLINE.test(polyline) ? polylines.decode(polyline) : [];
  if (points.length < 2 || !points.every(isOnEarth)) {
    throw new Error('polyline must be an encoded polyline of at least 2 points');
  }
  return points;
};

const blockOf = (segments) => {
  const xs = segments.flatMap(({ x, dx }) => [x, x + dx]);
  const ys = segments.flatMap(({ y, dy }) => [y, y + dy]);
  const [west, east] = [Math.min(...xs), Math.max(...xs)];
  return { segments, west, east, south: Math.min(...ys), north: Math.max(...ys) };
};

/** A place in metres east and north of the line's first point. */
export const flatten = ({ origin, ruler }, { lat, lng }) => ({
  x: (lng - origin.lng) * ruler.kx,
  y: (lat - origin.lat) * ruler.ky,
});

/** An encoded polyline, laid flat and measured. Throws if it is not one. */
export const buildLine = (polyline) => {
  const points = decode(polyline).map(([lat, lng]) => ({ lat, lng }));
  const plane = { origin: points[0], ruler: new CheapRuler(points[0].lat, 'meters') };
  const corners = thinOut(
    points.map((point) => flatten(plane, point)),
    KNOT_METRES
  );
  let length = 0;
  const segments = corners.slice(1).map((end, index) => {
    const { x, y } = corners[index];
    const [dx, dy] = [end.x - x, end.y - y];
    const segment = { x, y, dx, dy, start: length, length: Math.hypot(dx, dy) };
    length += segment.length;
    return segment;
  });
  const blocks = chunk(segments, BLOCK_SIZE).map(blockOf);
  return { ...plane, blocks, length };
};

/**
 * Each time that the line comes closest to a point and leaves again, in route order.
 * @returns {{metres: number, gap: number}[]} how far along the line, and how far from it
 */
export const passesNear = (line, { x, y }, radius) => {
  const passes = [];
  for (const { segments, west, east, south, north } of line.blocks) {
    if (x < west - radius || x > east + radius || y < south - radius || y > north + radius) {
      continue;
    }
    for (const segment of segments) {
      const [fromX, fromY] = [x - segment.x, y - segment.y];
      const along = (fromX * segment.dx + fromY * segment.dy) / (segment.length ** 2 || 1);
      const share = Math.min(1, Math.max(0, along));
      const gap = Math.sqrt((fromX - share * segment.dx) ** 2 + (fromY - share * segment.dy) ** 2);
      if (gap > radius) continue;
      const pass = { metres: segment.start + share * segment.length, gap };
      // Nearest at its very start: the line is still leaving the pass before.
      if (share === 0 && segment.start > 0) continue;
      // The pass before ended at this segment's start: the line was still closing in.
      if (passes.at(-1)?.metres === segment.start) passes.pop();
      passes.push(pass);
    }
  }
  return passes;
};

/** At most `count` passes, those of the lowest cost, still in route order. */
export const bestPasses = (passes, count, costOf) =>
  passes.length <= count
    ? passes
    : passes
        .toSorted((a, b) => costOf(a) - costOf(b))
        .slice(0, count)
        .sort((a, b) => a.metres - b.metres);

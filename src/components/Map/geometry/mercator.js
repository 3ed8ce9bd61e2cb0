/** The side of a tile, in points at its own zoom and in the units of its paths. */
export const TILE_POINTS = 512;
export const TILE_UNITS = 4096;

const MAX_LATITUDE = 85;

/** A place on the Web Mercator square, where x and y run from 0 to 1. */
export const project = ({ lat, lng }) => {
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return { x: (lng + 180) / 360, y: (1 - Math.asinh(Math.tan(radians)) / Math.PI) / 2 };
};

/** The side of the whole square, in points. */
export const worldPoints = (zoom) => {
  'worklet';
  return TILE_POINTS * 2 ** zoom;
};

export const boundsOf = (points) =>
  points.reduce(
    (box, { x, y }) => ({
      left: Math.min(box.left, x),
      right: Math.max(box.right, x),
      top: Math.min(box.top, y),
      bottom: Math.max(box.bottom, y),
    }),
    { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity }
  );

/** The squares of the quadtree at level `z` that a box touches. */
export const squaresIn = ({ left, right, top, bottom }, z) => {
  const squareOf = (value) => Math.floor(value * 2 ** z);
  const squares = [];
  for (let y = squareOf(top); y <= squareOf(bottom); y += 1) {
    for (let x = squareOf(left); x <= squareOf(right); x += 1) squares.push({ z, x, y });
  }
  return squares;
};

export const squareKey = ({ z, x, y }) => `${z}/${x}/${y}`;

export const boxAround = ({ x, y }, halfWidth, halfHeight = halfWidth) => ({
  left: x - halfWidth,
  right: x + halfWidth,
  top: y - halfHeight,
  bottom: y + halfHeight,
});

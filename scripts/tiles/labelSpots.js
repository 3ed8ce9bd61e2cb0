const STEP_POINTS = 12;
const STEPS_BETWEEN_SPOTS = 3;
const MAX_BEND_POINTS = 2.5;

/** Points along a line, an equal step apart. */
const walk = (line, step) => {
  const points = [];
  let next = 0;
  line.slice(1).forEach((to, index) => {
    const from = line[index];
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    for (; next < length; next += step) {
      const share = next / length;
      points.push({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });
    }
    next -= length;
  });
  return points;
};

const spotOver = (stretch, maxBend) => {
  const [first, last] = [stretch[0], stretch.at(-1)];
  const radians = Math.atan((last.y - first.y) / (last.x - first.x));
  const middle = stretch[stretch.length >> 1];
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  const offLine = ({ x, y }) => Math.abs((y - middle.y) * cos - (x - middle.x) * sin);
  const isStraight = stretch.every((point) => offLine(point) <= maxBend);
  return isStraight
    ? { x: middle.x, y: middle.y, angle: Math.round((radians * 180) / Math.PI) }
    : [];
};

/**
 * Where a label `width` points long lies straight along a line, the middle of the line first.
 * @param world the side of the Mercator square in points, at the zoom in question
 */
export const spotsAlong = (line, width, world) => {
  const points = walk(line, STEP_POINTS / world);
  const reach = Math.ceil(width / 2 / STEP_POINTS);
  const fromMiddle = (index) => Math.abs(index - points.length / 2);
  return [...points.keys()]
    .filter((index) => index >= reach && index < points.length - reach)
    .filter((index) => (index - (points.length >> 1)) % STEPS_BETWEEN_SPOTS === 0)
    .sort((a, b) => fromMiddle(a) - fromMiddle(b))
    .flatMap((at) => spotOver(points.slice(at - reach, at + reach + 1), MAX_BEND_POINTS / world));
};

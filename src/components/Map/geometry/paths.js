const missesSquare = (a, b, low, high) =>
  Math.max(a.x, b.x) < low ||
  Math.min(a.x, b.x) > high ||
  Math.max(a.y, b.y) < low ||
  Math.min(a.y, b.y) > high;

/** The stretches of a line that may touch the square from `low` to `high` on both axes. */
export const stretchesWithin = (line, low, high) => {
  const stretches = [];
  line.slice(1).forEach((point, index) => {
    const before = line[index];
    if (missesSquare(before, point, low, high)) return;
    if (stretches.at(-1)?.at(-1) === before) stretches.at(-1).push(point);
    else stretches.push([before, point]);
  });
  return stretches;
};

/** Lines as SVG path data, in steps from point to point, which is the shortest to write. */
export const toPathData = (lines, decimals = 0) => {
  const round = (value) => Number(value.toFixed(decimals));
  const stepsOf = (line) =>
    line.slice(1).map(({ x, y }, index) => {
      const before = line[index];
      return `${round(round(x) - round(before.x))} ${round(round(y) - round(before.y))}`;
    });
  return lines
    .map((line) => `M${round(line[0].x)} ${round(line[0].y)}l${stepsOf(line).join(' ')}`)
    .join('');
};

const gapToSegment = ({ x, y }, from, to) => {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = ((x - from.x) * dx + (y - from.y) * dy) / (dx ** 2 + dy ** 2 || 1);
  const share = Math.min(1, Math.max(0, along));
  return Math.hypot(from.x + share * dx - x, from.y + share * dy - y);
};

export const passesWithin = (line, point, reach) =>
  line.some((to, index) => index > 0 && gapToSegment(point, line[index - 1], to) <= reach);

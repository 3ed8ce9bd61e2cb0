/** "0,0 10,5" as `[[0, 0], [10, 5]]`. */
export const straight = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));

const towards = ([x1, y1], [x2, y2]) => [x1 + (x2 - x1) / 4, y1 + (y2 - y1) / 4];

// Chaikin's method: cutting every corner a few times leaves a curve.
const cutCorners = (points) =>
  points.slice(1).flatMap((to, at) => [towards(points[at], to), towards(to, points[at])]);

const cutOpen = (points) => [points[0], ...cutCorners(points), points.at(-1)];
const close = (points) => [...points, points[0]];
const cutClosed = (points) => cutCorners(close(points));

/** A smooth line from the first point to the last, guided by those between. */
export const curve = (text) => cutOpen(cutOpen(cutOpen(straight(text))));

/** A smooth closed outline. */
export const blob = (text) => close(cutClosed(cutClosed(cutClosed(straight(text)))));

export const block = (west, south, east, north) =>
  straight(`${west},${south} ${east},${south} ${east},${north} ${west},${north} ${west},${south}`);

/** The outline of a river along a line. It turns the same way as `block`, so overlaps stay filled. */
export const ribbon = (line, widthAt) => {
  const bank = (side) =>
    line.map(([x, y], at) => {
      const [[x1, y1], [x2, y2]] = [line[at - 1] ?? line[at], line[at + 1] ?? line[at]];
      const reach = (side * widthAt(at / line.length)) / 2 / Math.hypot(x2 - x1, y2 - y1);
      return [x + (y2 - y1) * reach, y - (x2 - x1) * reach];
    });
  return close([...bank(1), ...bank(-1).reverse()]);
};

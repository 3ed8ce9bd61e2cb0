/** A line of `{x, y}` without the points that lie within `tolerance` of the last one kept. */
export const thinOut = (line, tolerance) => {
  let kept = line[0];
  return line.filter((point, index) => {
    const isEnd = index === 0 || index === line.length - 1;
    if (!isEnd && Math.hypot(point.x - kept.x, point.y - kept.y) < tolerance) return false;
    kept = point;
    return true;
  });
};

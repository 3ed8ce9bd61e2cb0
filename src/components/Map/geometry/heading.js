import CheapRuler from 'cheap-ruler';

const MOVING_KPH = 3;
const MOVED_METRES = 12;

/**
 * Where the marker points after a fix. A standing tracker reports any direction, so the heading
 * changes only while the bus moves; without one from the tracker, it is the way the bus went.
 * @param pose the last result, or null: `{lat, lng}` where the heading was set, and `degrees`
 */
export const turnTowards = (pose, { lat, lng, heading = null, speedKph = null }) => {
  if (!pose) return { lat, lng, degrees: heading };
  const ruler = new CheapRuler(lat, 'meters');
  const [from, to] = [
    [pose.lng, pose.lat],
    [lng, lat],
  ];
  const hasMoved = ruler.distance(from, to) >= MOVED_METRES;
  if (speedKph === null ? !hasMoved : speedKph < MOVING_KPH) return pose;
  const degrees = heading ?? (hasMoved ? ruler.bearing(from, to) : null);
  return degrees === null ? pose : { lat, lng, degrees };
};

/** The angle that looks like `degrees` and is the shortest turn away from `current`. */
export const nearestTurn = (current, degrees) =>
  degrees + 360 * Math.round((current - degrees) / 360);

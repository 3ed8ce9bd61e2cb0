import { boundsOf, TILE_POINTS, worldPoints } from './mercator.js';

export const MIN_ZOOM = 8;
export const MAX_ZOOM = 17;
const CLOSEST_FRAMING_ZOOM = 14.5;
const FRAMING_MARGIN = 64;
const EDGE_MARGIN = 20;

/**
 * The camera that shows these points in the clear part of the screen.
 * @param frame the map's `width` and `height`, and how much is covered at the `top` and `bottom`
 */
export const cameraFor = (points, frame) => {
  const { left, right, top, bottom } = boundsOf(points);
  const zoomToFit = (room, span) =>
    Math.log2(Math.max(room - 2 * FRAMING_MARGIN, room / 2, 1) / (span * TILE_POINTS));
  const fitting = Math.min(
    zoomToFit(frame.width, right - left),
    zoomToFit(frame.height - frame.top - frame.bottom, bottom - top)
  );
  const zoom = Math.max(MIN_ZOOM, Math.min(CLOSEST_FRAMING_ZOOM, fitting));
  const lift = (frame.bottom - frame.top) / 2 / worldPoints(zoom);
  return { x: (left + right) / 2, y: (top + bottom) / 2 + lift, zoom };
};

const isInSight = (point, camera, frame) => {
  const x = frame.width / 2 + (point.x - camera.x) * worldPoints(camera.zoom);
  const y = frame.height / 2 + (point.y - camera.y) * worldPoints(camera.zoom);
  const clearances = [x, frame.width - x, y - frame.top, frame.height - frame.bottom - y];
  return Math.min(...clearances) >= EDGE_MARGIN;
};

/** A still map is easier to read: it moves only to keep the points in sight, or to come much closer. */
export const needsReframing = (points, camera, frame) =>
  !points.every((point) => isInSight(point, camera, frame)) ||
  cameraFor(points, frame).zoom > camera.zoom + 1;

import { MAX_ZOOM, MIN_ZOOM } from '../geometry/framing.js';
import { worldPoints } from '../geometry/mercator.js';

/** The camera after zooming by `levels`, with the place under `focus` staying under it. */
export const zoomAround = (camera, frame, focus, levels) => {
  'worklet';
  const zoom = Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, camera.zoom.get() + levels));
  const shift = 1 / worldPoints(camera.zoom.get()) - 1 / worldPoints(zoom);
  return {
    x: camera.x.get() + (focus.x - frame.width / 2) * shift,
    y: camera.y.get() + (focus.y - frame.height / 2) * shift,
    zoom,
  };
};

export const jumpTo = (camera, { x, y, zoom }) => {
  'worklet';
  camera.x.set(x);
  camera.y.set(y);
  camera.zoom.set(zoom);
};

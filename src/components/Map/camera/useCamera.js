import { startTransition, useCallback, useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { worldPoints } from '../geometry/mercator.js';

const FLIGHT = { duration: 450 };
const REDRAW_AFTER_POINTS = 64;
const REDRAW_AFTER_ZOOM = 0.9;

/**
 * The place at the middle of the map, and the zoom. `camera` holds them as shared values, which
 * move what is drawn without React; `view` is where the tiles were last drawn for.
 */
export const useCamera = (initial) => {
  const x = useSharedValue(initial.x);
  const y = useSharedValue(initial.y);
  const zoom = useSharedValue(initial.zoom);
  const drawn = useSharedValue(initial);
  const [view, setView] = useState(initial);
  // A transition, so that React draws new squares between frames and holds none up.
  const showView = useCallback((next) => startTransition(() => setView(next)), []);

  const redraw = useCallback(() => {
    'worklet';
    const current = { x: x.get(), y: y.get(), zoom: zoom.get() };
    drawn.set(current);
    scheduleOnRN(showView, current);
  }, [x, y, zoom, drawn, showView]);

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), zoom: zoom.get() }),
    (now) => {
      const last = drawn.get();
      const zoomed = Math.abs(now.zoom - last.zoom);
      const panned = Math.hypot(now.x - last.x, now.y - last.y) * worldPoints(now.zoom);
      // A new zoom redraws every square, so while it changes the old ones are stretched.
      if (zoomed > 0 ? zoomed > REDRAW_AFTER_ZOOM : panned > REDRAW_AFTER_POINTS) redraw();
    }
  );

  const camera = useMemo(() => {
    const flyTo = (target, flight) => {
      'worklet';
      x.set(withTiming(target.x, flight ?? FLIGHT));
      y.set(withTiming(target.y, flight ?? FLIGHT));
      zoom.set(withTiming(target.zoom, flight ?? FLIGHT, (finished) => finished && redraw()));
    };
    return { x, y, zoom, flyTo, redraw };
  }, [x, y, zoom, redraw]);

  return { camera, view };
};

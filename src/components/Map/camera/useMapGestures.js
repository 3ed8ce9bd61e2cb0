import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, withTiming, Easing } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { jumpTo, zoomAround } from './zoomAround.js';
import { worldPoints } from '../geometry/mercator.js';

const COAST = { duration: 600, easing: Easing.out(Easing.cubic) };
// How far a flick carries on, in seconds at its speed: a third of COAST, so that it starts smoothly.
const COAST_SECONDS = 0.2;
const TAP_SLOP = 12;

/** Drag, flick, pinch and double tap. `onTakeOver` is told when the user moves the map. */
export const useMapGestures = (camera, { width, height }, onTakeOver) =>
  useMemo(() => {
    const size = { width, height };
    const takeOver = () => {
      'worklet';
      cancelAnimation(camera.zoom);
      camera.redraw();
      scheduleOnRN(onTakeOver);
    };

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onStart(takeOver)
      .onChange(({ changeX, changeY }) => {
        const scale = worldPoints(camera.zoom.get());
        camera.x.set(camera.x.get() - changeX / scale);
        camera.y.set(camera.y.get() - changeY / scale);
      })
      .onEnd(({ velocityX, velocityY }) => {
        const reach = COAST_SECONDS / worldPoints(camera.zoom.get());
        camera.x.set(withTiming(camera.x.get() - velocityX * reach, COAST));
        camera.y.set(withTiming(camera.y.get() - velocityY * reach, COAST));
      });

    const pinch = Gesture.Pinch()
      .onStart(takeOver)
      .onChange(({ focalX, focalY, scaleChange }) => {
        jumpTo(camera, zoomAround(camera, size, { x: focalX, y: focalY }, Math.log2(scaleChange)));
      })
      .onEnd(() => camera.redraw());

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(TAP_SLOP)
      .onStart(({ x, y }) => {
        takeOver();
        camera.flyTo(zoomAround(camera, size, { x, y }, 1));
      });

    return Gesture.Simultaneous(pan, pinch, doubleTap);
  }, [camera, width, height, onTakeOver]);

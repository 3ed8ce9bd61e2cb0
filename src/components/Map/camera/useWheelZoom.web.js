import { useEffect } from 'react';

import { jumpTo, zoomAround } from './zoomAround.js';

const PIXELS_A_LEVEL = 300;
const REDRAW_AFTER_MS = 120;

/** Zooms with a mouse wheel or a trackpad, around the pointer. */
export const useWheelZoom = (canvasRef, camera, onTakeOver) => {
  useEffect(() => {
    const element = canvasRef.current;
    let timer;
    const zoom = (event) => {
      event.preventDefault();
      onTakeOver();
      const box = element.getBoundingClientRect();
      const focus = { x: event.clientX - box.left, y: event.clientY - box.top };
      jumpTo(camera, zoomAround(camera, box, focus, -event.deltaY / PIXELS_A_LEVEL));
      clearTimeout(timer);
      timer = setTimeout(camera.redraw, REDRAW_AFTER_MS);
    };
    element.addEventListener('wheel', zoom, { passive: false });
    return () => {
      element.removeEventListener('wheel', zoom);
      clearTimeout(timer);
    };
  }, [canvasRef, camera, onTakeOver]);
};

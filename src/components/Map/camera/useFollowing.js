import { useCallback, useEffect, useRef } from 'react';

import { cameraFor, needsReframing } from '../geometry/framing.js';

/** Keeps some points in sight until the user moves the map, and again after `recentre`. */
export const useFollowing = (camera, points, frame) => {
  // Where the camera was last sent, or null while the user has it.
  const target = useRef(cameraFor(points, frame));

  const recentre = useCallback(() => {
    target.current = cameraFor(points, frame);
    camera.flyTo(target.current);
  }, [camera, points, frame]);

  useEffect(() => {
    if (target.current && needsReframing(points, target.current, frame)) recentre();
  }, [points, frame, recentre]);

  const letGo = useCallback(() => {
    target.current = null;
  }, []);

  return { recentre, letGo };
};

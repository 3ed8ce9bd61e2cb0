import { useEffect, useRef, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { nearestTurn, turnTowards } from './geometry/heading.js';
import { project } from './geometry/mercator.js';
import { SECOND } from '../../../rules/durations.js';

const LONGEST_GLIDE_MS = 2 * SECOND;

/** The marker's place and angle as shared values, which glide to each fix and never beyond it. */
export const useGlide = (position) => {
  const [pose, setPose] = useState(() => turnTowards(null, position));
  const place = useSharedValue(project(position));
  const turn = useSharedValue(pose.degrees ?? 0);
  const shown = useRef(position);

  useEffect(() => {
    if (shown.current === position) return;
    const gap = Math.abs(position.recordedAt - shown.current.recordedAt);
    shown.current = position;
    const glide = { duration: Math.min(gap, LONGEST_GLIDE_MS), easing: Easing.linear };
    place.set(withTiming(project(position), glide));
    setPose((before) => turnTowards(before, position));
  }, [position, place]);

  useEffect(() => {
    turn.set(withTiming(nearestTurn(turn.get(), pose.degrees ?? 0)));
  }, [pose.degrees, turn]);

  return { place, turn, hasHeading: pose.degrees !== null };
};

import { useAtomValue } from 'jotai';

import { childAtom } from '../../state/atoms/rides.js';
import { childColors, colors } from '../../styles/theme.js';

/** The colour that a child keeps everywhere in the app. */
export const useChildColor = (childId) => {
  const child = useAtomValue(childAtom(childId));
  return child ? childColors[child.colorIndex % childColors.length] : colors.muted;
};

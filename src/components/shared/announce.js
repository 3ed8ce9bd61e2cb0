import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak, after whatever it is saying. */
export const announce = (text) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });

import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-root-toast';

export const showToast = (text) => {
  Toast.show(text, {
    duration: Toast.durations.LONG,
    position: Toast.positions.BOTTOM,
    opacity: 1,
  });
  AccessibilityInfo.announceForAccessibility(text);
};

import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-root-toast';

const MAX_TEXTS = 2;
const ABOVE_HOME_BAR = 56;
// The library's look is a large, centred box, which would cover a card's buttons.
const LOOK = {
  opacity: 1,
  shadow: false,
  containerStyle: { marginHorizontal: 16, paddingHorizontal: 16, borderRadius: 12 },
  textStyle: { fontSize: 14, textAlign: 'left' },
};

let showing = null;

/** Toasts would cover each other, so a new one takes over the last one's text too. */
export const showToast = (text) => {
  const texts = [...new Set([...(showing?.texts ?? []), text])].slice(-MAX_TEXTS);
  if (showing) Toast.hide(showing.toast);
  const toast = Toast.show(texts.join('\n\n'), {
    duration: Toast.durations.LONG,
    position: -ABOVE_HOME_BAR,
    ...LOOK,
    onHide: () => {
      if (showing?.toast === toast) showing = null;
    },
  });
  showing = { toast, texts };
  AccessibilityInfo.announceForAccessibility(text);
};

import { AppState } from 'react-native';

export const isInForeground = () => AppState.currentState !== 'background';

/** iOS is merely `inactive` behind a system prompt, which is not leaving the app. */
export const onForegroundChange = (handler) => {
  let inForeground = isInForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'inactive' || inForeground === (state === 'active')) return;
    inForeground = !inForeground;
    handler(inForeground);
  });
  return () => subscription.remove();
};

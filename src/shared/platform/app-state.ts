import { AppState } from 'react-native';

/** iOS is "inactive" under a permission prompt or the app switcher, with the app still in sight. */
export const isInForeground = (): boolean => AppState.currentState !== 'background';

export function onForegroundChange(listener: (inForeground: boolean) => void): () => void {
  let wasInForeground = isInForeground();
  const subscription = AppState.addEventListener('change', (status) => {
    const inForeground = status !== 'background';
    if (inForeground === wasInForeground) return;
    wasInForeground = inForeground;
    listener(inForeground);
  });
  return () => subscription.remove();
}

import { useNavigationState } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { useAppStore } from '@/hooks/use-store';
import { pausable } from '@/shared/store/pausable-store';
import { Curtain } from './curtain';

interface Props {
  routeKey: string;
  children: ReactNode;
}

/**
 * A tab that is not chosen is not redrawn for each batch or change of day. The chosen one stays
 * live beneath Detail, since a swipe back uncovers it.
 */
export function RestingTab({ routeKey, children }: Props): ReactElement {
  const isResting = useNavigationState(({ routes, index }) => routes[index]?.key !== routeKey);
  const appStore = useAppStore();
  const [store] = useState(() => pausable(appStore, isResting));
  // Before the frame is shown, so that an old forecast is never seen.
  useLayoutEffect(() => store.setPaused(isResting), [store, isResting]);
  return (
    <Provider store={store}>
      <Curtain isClosed={isResting}>{children}</Curtain>
    </Provider>
  );
}

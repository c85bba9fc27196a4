import type { BottomTabBarButtonProps } from 'expo-router/js-tabs';
import { PlatformPressable } from 'expo-router/react-navigation';
import { type ReactElement, useId } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { isStrayTap } from '@/shared/ui/stray-tap';

/** The tab bar's own button, but deaf to a double tap meant for a button that lay over it. */
export function TabButton({ onPress, ...props }: BottomTabBarButtonProps): ReactElement {
  const id = useId();
  return (
    <PlatformPressable
      {...props}
      onPress={(event) => isStrayTap(id, event as GestureResponderEvent) || onPress?.(event)}
    />
  );
}

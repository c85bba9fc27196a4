import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { FocusKeeper } from './focus-keeper';

export function ScreenStack(): ReactElement {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <FocusKeeper>{children}</FocusKeeper>}
    />
  );
}

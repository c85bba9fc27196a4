import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { Provider } from 'react-redux';
import { LinkHost } from '@/features/browser/link-host';
import { FirstLaunchScreen } from '@/features/safety/first-launch-screen';
import { AppFrame } from '@/features/shell/app-frame';
import { ScreenStack } from '@/features/shell/screen-stack';
import { RedeemNotice } from '@/features/sync/redeem-notice';
import { useAppSelector } from '@/hooks/use-store';
import { useScreenTracking } from '@/hooks/use-telemetry';
import { startApp } from '@/shared/runtime';
import { Appearance } from '@/shared/ui/appearance';

export { CrashScreen as ErrorBoundary } from '@/features/usage-data/crash-screen';

// Held until the frame draws its first screen. The router hides it after a crash.
void SplashScreen.preventAutoHideAsync();

// Outside React, so that "Try again" after a crash starts no second set of services.
const store = startApp();

function Screens(): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  useScreenTracking();
  const acknowledged = useAppSelector((state) => state.settings.safetyAcknowledged);
  return acknowledged ? <ScreenStack /> : <FirstLaunchScreen />;
}

export default function RootLayout(): ReactElement {
  return (
    <Provider store={store}>
      <Appearance>
        <AppFrame>
          <RedeemNotice />
          <LinkHost>
            <Screens />
          </LinkHost>
        </AppFrame>
      </Appearance>
    </Provider>
  );
}

import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';
import { Provider } from 'react-redux';
import { LinkHost } from '@/features/browser/link-host';
import { AppFrame } from '@/features/shell/app-frame';
import { ScreenStack } from '@/features/shell/screen-stack';
import { startApp } from '@/shared/runtime';
import { Appearance } from '@/shared/ui/appearance';
import { pass } from './app';

/** Long enough for the stand-in's limit on calls a minute to lift. */
const CLOSED_FOR_MS = 61_000;

function Root() {
  const [store] = useState(startApp);
  return (
    <Provider store={store}>
      <Appearance>
        <AppFrame>
          <LinkHost>
            <ScreenStack />
          </LinkHost>
        </AppFrame>
      </Appearance>
    </Provider>
  );
}

let running;

/** Like `launch`, but with a new store that knows only what is in storage, and no safety notice. */
export async function relaunch(initialUrl) {
  running?.unmount();
  // Clearing also puts the clock back to the real time, at which renderRouter restarted it.
  const relaunchMs = Date.now() + CLOSED_FOR_MS;
  jest.clearAllTimers();
  jest.setSystemTime(relaunchMs);
  running = renderRouter({ appDir: './src/app', overrides: { _layout: Root } }, { initialUrl });
  await pass(500);
  await pass(1000);
}

afterEach(() => (running = undefined));

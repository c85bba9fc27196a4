import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';
import { Provider } from 'react-redux';
import { LinkHost } from '@/features/browser/link-host';
import { AppFrame } from '@/features/shell/app-frame';
import { ScreenStack } from '@/features/shell/screen-stack';
import { startApp } from '@/shared/runtime';
import { Appearance } from '@/shared/ui/appearance';
import { pass } from './app';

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
  jest.clearAllTimers();
  running = renderRouter({ appDir: './src/app', overrides: { _layout: Root } }, { initialUrl });
  await pass(500);
  await pass(1000);
}

afterEach(() => (running = undefined));

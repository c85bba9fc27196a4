/** A first launch, in order: the splash, then the safety notice. */

import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { launch, pass } from './support/app';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const tapAt = (pageX, pageY, timestamp) => ({ nativeEvent: { pageX, pageY, timestamp } });

test('the splash stays until there is a screen behind it', async () => {
  renderRouter('./src/app');
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(screen.queryByText('Got it')).toBeNull();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await pass(500);
  expect(screen.getByText('Got it')).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a double tap on "Got it" misses the tab beneath, however late the app hears of it', async () => {
  await launch('/', { acknowledge: false });
  fireEvent.press(screen.getByRole('button', { name: 'Got it' }), tapAt(240, 800, 5000));
  await pass(900);
  fireEvent.press(screen.getByText('Search'), tapAt(243, 802, 5150));
  await pass(500);
  expect(screen).toHavePathname('/');

  fireEvent.press(screen.getByText('Settings'), tapAt(340, 800, 6000));
  await pass(500);
  expect(screen).toHavePathname('/settings');
});

/** What only a phone does: its browser sheet, its maps app and its location permission. */

import * as Location from 'expo-location';
import { fireEvent, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { fixedWeather } from '@/core/stand-in/weather';
import { launch, pass, press, setAppState, standIn } from './support/app';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: async () => true,
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('on Detail', () => {
  beforeEach(() => launch('/hill/278'));

  test('two quick taps on "Route guide" open one browser sheet, and a later tap another', async () => {
    openBrowserAsync.mockResolvedValue({ type: 'opened' });
    await press('Route guide');
    await press('Route guide');
    expect(openBrowserAsync.mock.calls).toEqual([
      [expect.stringMatching(/^https:\/\/www\.walkhighlands/), expect.anything()],
    ]);

    await pass(1500);
    await press('Map route');
    expect(openBrowserAsync.mock.lastCall[0]).toMatch(
      /^https:\/\/explore\.osmaps\.com\/pin\?lat=56\.79/,
    );
  });

  test('with no browser installed, our own sheet says so, and a later try can work', async () => {
    openBrowserAsync.mockRejectedValue(new Error('No matching browser activity found'));
    await press('Route guide');
    await pass(50);
    expect(screen.getByText("Couldn't open this link")).toBeOnTheScreen();
    await press('Close');

    openBrowserAsync.mockResolvedValue({ type: 'cancel' });
    await press('Route guide');
    expect(openBrowserAsync).toHaveBeenCalledTimes(2);
    expect(screen.queryByText("Couldn't open this link")).toBeNull();
  });

  test('with no maps app, our own sheet says so', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found'));
    await press(/^Directions/);
    expect(screen.getByText("Couldn't open this link")).toBeOnTheScreen();
  });

  test('back from a long drive with the maps app, the same day is open and fetched again', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    fireEvent.press(screen.getByTestId('day-3'));
    await press(/^Directions/);
    await setAppState('background');
    jest.setSystemTime(Date.now() + 3 * 3_600_000);
    standIn.setWeather(fixedWeather({ gust10mKmh: 130 }));
    expect(screen.getByTestId('factor-gust')).toHaveTextContent(/53 mph/);

    await setAppState('active');
    await pass(2000);
    expect(screen.getByTestId('day-3')).toBeChecked();
    expect(screen.getByTestId('factor-gust')).toHaveTextContent(/81 mph/);
  });

  test("directions go to the platform's own maps app", async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await press('Directions to parking');
    const start = {
      ios: 'https://maps.apple.com/?daddr=56.8',
      android: 'https://www.google.com/maps/dir/?api=1&destination=56.8',
    };
    expect(openURL.mock.calls).toEqual([[expect.stringContaining(start[Platform.OS])]]);
    expect(openBrowserAsync).not.toHaveBeenCalled();
  });
});

test('Near me goes from refused, through no position, to the nearest hill first', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const tap = async (name) => {
    fireEvent.press(screen.getByRole('checkbox', { name }));
    await pass(50);
  };
  await launch('/');

  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await tap('Near me');
  expect(openSettings).not.toHaveBeenCalled();
  await tap('Location off – enable in Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();

  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  await tap('Location off – enable in Settings');
  await pass(31_000);
  expect(screen.queryByText(/ km$/)).toBeNull();

  // The roadside at Llyn Ogwen, under Tryfan.
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 53.1235, longitude: -4.0005 },
  });
  await tap("Couldn't find you – try again");
  expect(screen.getAllByTestId(/^hill-row-/)[0]).toHaveTextContent(/Tryfan1\.0 km/);
});

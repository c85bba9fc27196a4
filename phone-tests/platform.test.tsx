/** What only a phone does: its browser sheet, its maps app and its location permission. */

import * as Location from 'expo-location';
import { fireEvent, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { launch, pass, press } from './support/app';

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

  test('with no browser installed, our own sheet says so and closes', async () => {
    openBrowserAsync.mockRejectedValue(new Error('No matching browser activity found'));
    await press('Route guide');
    await pass(50);
    expect(screen.getByText("Couldn't open this link")).toBeOnTheScreen();
    await press('Close');
    expect(screen.queryByText("Couldn't open this link")).toBeNull();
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
  await pass(9000);
  expect(screen.queryByText(/ km$/)).toBeNull();

  // The roadside at Llyn Ogwen, under Tryfan.
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 53.1235, longitude: -4.0005 },
  });
  await tap("Couldn't find you – try again");
  expect(screen.getAllByTestId(/^hill-row-/)[0]).toHaveTextContent(/Tryfan1\.0 km/);
});

/** What Search and Detail say of a hill, whatever the weather. */

import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { launch } from './support/app';

test("the foot of Search can scroll clear of each platform's keyboard", async () => {
  await launch('/search');
  const list = () => screen.getByTestId('search-list').props;
  const padding = () => StyleSheet.flatten(list().contentContainerStyle).paddingBottom;

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  expect(list().automaticallyAdjustKeyboardInsets).toBe(true);
  expect(padding()).toBe({ android: 300, ios: 0 }[Platform.OS]);
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(padding()).toBe(0);
});

test.each([
  ['Ben Nevis', '278', [/Grid ref NN 166 712/, 'Serious in mist or snow', /A route may start/]],
  ['Carn nan Gobhar', '936', [/2 km E of Sgurr na Lapaich/]],
  ['Slieve Binnian', '20067', [/Irish Grid J 320 233/, 'Technical terrain', 'Hill Bagging page']],
  ['a hill with no known start', '14', [/only the nearest one, and there may be no path/]],
])('Detail for %s', async (_, id, texts) => {
  await launch(`/hill/${id}`);
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
});

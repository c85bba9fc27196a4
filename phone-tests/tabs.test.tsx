import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';
import { fixedWeather } from '@/core/stand-in/weather';
import { pass, standIn } from './support/app';
import { relaunch } from './support/relaunch';

const BEN_NEVIS = '278';
const week = () => screen.queryByTestId(`week-${BEN_NEVIS}`, { includeHiddenElements: true });

async function launchWithFavourites(...hillIds) {
  await AsyncStorage.clear();
  const items = hillIds.map((hillId) => ({ hillId }));
  await AsyncStorage.setItem('persist:favourites:v1', JSON.stringify({ items }));
  standIn.setWeather(fixedWeather());
  await relaunch('/settings');
  await pass(5000);
}

test('Favourites is drawn ahead, out of sight, only for someone who has any', async () => {
  await launchWithFavourites(BEN_NEVIS);
  expect(week()).not.toBeNull();
  expect(screen.queryByTestId(`week-${BEN_NEVIS}`)).toBeNull();

  await launchWithFavourites();
  expect(screen.queryByText(/^Star a hill/, { includeHiddenElements: true })).toBeNull();
});

test('a tab out of sight is not redrawn, and has the new gale from the moment it is shown', async () => {
  await launchWithFavourites(BEN_NEVIS);
  const CALM = /^Wed\d+Thu/;
  expect(week()).toHaveTextContent(CALM);

  standIn.setWeather(fixedWeather({ gust10mKmh: 85 }));
  jest.setSystemTime(Date.now() + 2 * 3_600_000);
  await pass(65_000);
  expect(week()).toHaveTextContent(CALM);

  fireEvent.press(screen.getByText('Favourites'));
  expect(screen.getByTestId(`week-${BEN_NEVIS}`)).toHaveTextContent(/^! Wed\d+! Thu/);
});

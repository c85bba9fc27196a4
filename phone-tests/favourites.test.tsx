import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pass, press } from './support/app';
import { relaunch } from './support/relaunch';

const KEY = 'persist:favourites:v1';
const [BEN_NEVIS, SNOWDON, TRYFAN] = ['278', '1963', '1977'];

const savedHills = async () =>
  JSON.parse(await AsyncStorage.getItem(KEY)).items.map(({ hillId }) => hillId);

async function remove(name) {
  await press(`Move or remove ${name}`);
  await press('Remove');
  await pass(500);
}

beforeEach(async () => {
  const items = [BEN_NEVIS, SNOWDON, TRYFAN, '9999999'].map((hillId) => ({ hillId }));
  await AsyncStorage.setItem(KEY, JSON.stringify({ items }));
  await relaunch('/favourites');
});

test('each row has its week, and a hill that the catalogue lacks is owned up to', () => {
  expect(screen.getByTestId(`week-${TRYFAN}`)).toHaveTextContent(
    /^! Wed\d+! Thu\d+! Fri\d+! Sat\d+! Sun\d+! Mon\d+! Tue\d+$/,
  );
  expect(screen.getByText(/^Not shown: 1 favourite that/)).toBeOnTheScreen();
});

test('a hill is dragged by its handle', async () => {
  act(() =>
    fireGestureHandler(getByGestureTestId(`drag-${TRYFAN}`), [
      { translationY: 0 },
      { translationY: -10 },
      { translationY: -900 },
    ]),
  );
  await pass(50);
  expect(await savedHills()).toEqual([TRYFAN, BEN_NEVIS, SNOWDON, '9999999']);
});

test('a long swipe removes a hill, and a short one springs back', async () => {
  for (const [hillId, translationX] of [
    [SNOWDON, -60],
    [TRYFAN, -120],
  ]) {
    act(() =>
      fireGestureHandler(getByGestureTestId(`swipe-${hillId}`), [
        { translationX: 0 },
        { translationX: -20 },
        { translationX, velocityX: 0 },
      ]),
    );
    await pass(500);
  }
  expect(await savedHills()).toEqual([BEN_NEVIS, SNOWDON, '9999999']);
  expect(screen.getByTestId(`hill-row-${SNOWDON}`)).toBeEnabled();
});

test('Undo is offered for ten seconds, and not after leaving', async () => {
  await remove('Tryfan');
  await pass(9000);
  expect(screen.getByText('Removed Tryfan.')).toBeOnTheScreen();
  await pass(1000);
  expect(screen.queryByText('Undo')).toBeNull();

  await remove('Ben Nevis');
  for (const path of ['/settings', '/favourites']) {
    act(() => router.navigate(path));
    await pass(500);
  }
  expect(screen.getByTestId(`hill-row-${SNOWDON}`)).toBeOnTheScreen();
  expect(screen.queryByText('Undo')).toBeNull();
});

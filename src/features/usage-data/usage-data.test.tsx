import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Share } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { createFakeClock } from '@/core/testing/fake-clock';
import { favouriteAdded } from '@/shared/store/favourites-slice';
import { createAppStore } from '@/shared/store/store';
import { startTelemetry } from '@/shared/telemetry/start-telemetry';
import { CrashScreen } from './crash-screen';
import { UsageDataScreen } from './usage-data-screen';

const store = createAppStore(AsyncStorage, createFakeClock(0));
const storedLog = async () => JSON.parse(await AsyncStorage.getItem('usage-log:v1'));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
let setAppState;

beforeAll(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  jest.spyOn(AppState, 'addEventListener').mockImplementationOnce((_type, listener) => {
    setAppState = listener;
  });
  startTelemetry(store);
  return jest.advanceTimersByTimeAsync(0);
});

async function open(appStore = store) {
  render(
    <Provider store={appStore}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <UsageDataScreen />
      </SafeAreaInsetsContext>
    </Provider>,
  );
  await act(async () => {});
}

test('going to the background writes what was waiting', async () => {
  store.dispatch(favouriteAdded('278'));
  setAppState('background');
  await jest.advanceTimersByTimeAsync(0);
  expect((await storedLog()).events.slice(-2).map(({ event }) => event)).toEqual([
    { name: 'favourite_changed', change: 'added' },
    { name: 'app_switched', inForeground: false },
  ]);
});

test('Export hands the share sheet the log as JSON, and says so if it cannot', async () => {
  const share = jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error());
  store.dispatch(favouriteAdded('278'));
  await open();
  await press('Export as JSON');
  expect(screen.getByText("Couldn't export the log. Try again.")).toBeTruthy();
  const { installId, events } = JSON.parse(share.mock.calls[0][0].message);
  expect(screen.getByText(installId)).toBeTruthy();
  expect(events.at(-1).event).toEqual({ name: 'favourite_changed', change: 'added' });
});

test('Erase asks first', async () => {
  store.dispatch(favouriteAdded('278'));
  await open();
  await press('Erase the log');
  await press('Cancel');
  expect(await storedLog()).not.toBeNull();
  await press('Erase the log');
  await press('Erase');
  expect(await storedLog()).toBeNull();
});

test('no switch is shown until the saved choices have been read', async () => {
  await open(
    createAppStore({ ...AsyncStorage, getItem: () => new Promise(() => {}) }, createFakeClock(0)),
  );
  expect(screen.queryAllByRole('switch')).toEqual([]);
  expect(screen.getByText(/haven't been read yet/)).toBeTruthy();
});

test('the crash screen needs no provider, logs its error once, and offers to try again', async () => {
  const props = { error: new RangeError('Near 56.79685'), retry: jest.fn() };
  render(<CrashScreen {...props} />).rerender(<CrashScreen {...props} />);
  await press('Try again');
  expect(props.retry).toHaveBeenCalled();
  expect((await storedLog()).crashes).toMatchObject([
    { kind: 'render', errorClass: 'RangeError', count: 1 },
  ]);
});

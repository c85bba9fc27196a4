import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { createFakeClock } from '@/core/testing/fake-clock';
import { createMemoryStorage } from '@/core/testing/memory-storage';
import { systemClock } from '@/shared/platform/clock';
import { config } from '@/shared/platform/config';
import { favouriteAdded } from '@/shared/store/favourites-slice';
import { createAppStore, selectStorageLoaded } from '@/shared/store/store';
import { startSync } from '@/shared/sync/start-sync';
import { CreateCodeScreen } from './create-code-screen';
import { EnterCodeScreen } from './enter-code-screen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@/shared/platform/config', () => ({ config: { syncUrl: 'https://sync.example' } }));

const BEN_NEVIS = '278';
const SCAFELL_PIKE = '2359';
const SNOWDON = '1963';

const favourite = (hillId, sortIndex) => ({ hillId, sortIndex, addedAt: '2027-01-05T18:30:00Z' });
const hillIdsIn = (store) => store.getState().favourites.items.map(({ hillId }) => hillId);

function serverAnswers(status, body) {
  global.fetch = jest.fn(async () => ({ ok: status < 300, json: async () => body }));
}

async function launch({ grantFreeForever, storage = createMemoryStorage() }) {
  config.grantFreeForever = grantFreeForever;
  const clock = createFakeClock(0);
  // Making room yields to a timer of no length. The longer ones, which retry, are left to wait.
  const after = (ms, task) => (ms === 0 ? systemClock : clock).after(ms, task);
  const store = createAppStore(storage, { ...clock, after });
  startSync(store);
  await waitFor(() => expect(selectStorageLoaded(store.getState())).toBe(true));
  return store;
}

async function open(Screen, options) {
  const store = await launch(options);
  store.dispatch(favouriteAdded(BEN_NEVIS));
  store.dispatch(favouriteAdded(SNOWDON));
  render(
    <Provider store={store}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <Screen />
      </SafeAreaInsetsContext>
    </Provider>,
  );
  return store;
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function enterCode() {
  fireEvent.changeText(screen.getByLabelText('Sync code'), 'acde fh23 45');
  press('Use code');
}

test('a code is shown with its expiry on the UK’s clock, and can be copied', async () => {
  serverAnswers(201, { code: 'ACDE-FH23-45', expiresAt: '2027-06-30T23:30:00.000Z' });
  await open(CreateCodeScreen, { grantFreeForever: true });
  press('Create code');
  expect(await screen.findByText('ACDE-FH23-45')).toBeOnTheScreen();
  expect(screen.getByText('Works once, until 00:30 on 1 Jul')).toBeOnTheScreen();

  press('Copy code');
  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith('ACDE-FH23-45');
});

test('a code’s favourites come first, with unknown hills kept but not counted', async () => {
  const favourites = [favourite(SNOWDON, 2), favourite(SCAFELL_PIKE, 0), favourite('999999', 1)];
  serverAnswers(200, { status: 'free_forever', favourites });
  const store = await open(EnterCodeScreen, { grantFreeForever: false });
  enterCode();
  expect(await screen.findByText(/2 favourites. Your status is Free forever/)).toBeOnTheScreen();
  expect(hillIdsIn(store)).toEqual([SCAFELL_PIKE, '999999', SNOWDON, BEN_NEVIS]);
  expect(store.getState().entitlement.source).toBe('sync_code');
});

test.each([
  [true, 'Free forever'],
  [false, 'Free'],
])('a Free code leaves the status as it was (granted: %s)', async (grantFreeForever, name) => {
  serverAnswers(200, { status: 'free', favourites: [] });
  await open(EnterCodeScreen, { grantFreeForever });
  enterCode();
  expect(await screen.findByText(`It brought 0 favourites. Your status is ${name}.`)).toBeTruthy();
});

test.each([
  [404, 'not_found', 'Code not recognised'],
  [410, 'expired', 'Code expired'],
  [429, 'limited', 'Too many tries from this network, try again later'],
  [503, 'unavailable', "Couldn't reach the server, try again"],
])('a %i keeps what was typed and changes nothing', async (status, error, message) => {
  serverAnswers(status, { error });
  const store = await open(EnterCodeScreen, { grantFreeForever: true });
  const { entitlement, favourites } = store.getState();
  enterCode();
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sync code')).toHaveDisplayValue('acde fh23 45');
  expect(store.getState()).toMatchObject({ entitlement, favourites });
});

test('typing during the check does not hide its failure, and typing afterwards does', async () => {
  serverAnswers(404, { error: 'not_found' });
  await open(EnterCodeScreen, { grantFreeForever: true });
  enterCode();
  expect(screen.getByText('Checking…')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Sync code'), 'acde fh23 4');
  expect(await screen.findByText('Code not recognised')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Sync code'), 'acde fh23 46');
  expect(screen.queryByText('Code not recognised')).toBeNull();
});

test('a code is not accepted until it is stored, and then outlasts a restart', async () => {
  const favourites = [favourite(SCAFELL_PIKE, 0)];
  const storage = createMemoryStorage();
  global.fetch = jest.fn(async () => {
    storage.capacity = storage.size();
    return { ok: true, json: async () => ({ status: 'free_forever', favourites }) };
  });
  await open(EnterCodeScreen, { grantFreeForever: false, storage });
  enterCode();
  expect(await screen.findByText(/^Couldn't save on this phone/)).toBeOnTheScreen();

  storage.capacity = Infinity;
  const [[, { headers }]] = global.fetch.mock.calls;
  serverAnswers(200, { status: 'free_forever', favourites });
  await open(EnterCodeScreen, { grantFreeForever: false, storage });
  enterCode();
  expect(await screen.findByText('Code accepted')).toBeOnTheScreen();
  expect(global.fetch.mock.calls[0][1].headers).toEqual(headers);

  const store = await launch({ grantFreeForever: false, storage });
  expect(hillIdsIn(store)).toEqual([SCAFELL_PIKE, BEN_NEVIS, SNOWDON]);
  expect(store.getState().entitlement.status).toBe('free_forever');
});

test('the first launch’s grant outlasts later launches and the end of the offer', async () => {
  const storage = createMemoryStorage();
  const { entitlement } = (await launch({ grantFreeForever: true, storage })).getState();
  expect(entitlement).toMatchObject({ status: 'free_forever', source: 'install' });
  for (const grantFreeForever of [false, true]) {
    expect((await launch({ grantFreeForever, storage })).getState().entitlement).toEqual(
      entitlement,
    );
  }
});

import { addNetworkStateListener } from 'expo-network';
import { isOnline, onConnectivityChange } from './network';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: () => new Promise(() => {}),
  addNetworkStateListener: jest.fn(),
}));

test('tells of a handover and of a lost connection, and not of a repeat', () => {
  const [[report]] = addNetworkStateListener.mock.calls;
  const heard = [];
  onConnectivityChange((online) => heard.push(online));
  for (const type of ['WIFI', 'WIFI', 'CELLULAR', 'NONE'])
    report({ type, isConnected: type !== 'NONE' });
  expect(heard).toEqual([true, false]);
  expect(isOnline()).toBe(false);
});

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

const listeners = new Set<(online: boolean) => void>();
let online = true;
let network: NetworkState['type'];

function update({ isConnected = true, type }: NetworkState): void {
  // A handover from Wi-Fi to mobile data stays connected, but brings a new address and quota.
  const isHandover = network !== undefined && type !== network;
  network = type;
  if (isConnected === online && !isHandover) return;
  online = isConnected;
  listeners.forEach((listener) => listener(online));
}

addNetworkStateListener(update);
getNetworkStateAsync().then(update, () => undefined);

/** The system's opinion, which can be wrong either way. Let it choose words, never block a request. */
export const isOnline = (): boolean => online;

export function onConnectivityChange(listener: (online: boolean) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

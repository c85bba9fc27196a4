import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

const listeners = new Set<(online: boolean) => void>();
let online = true;

function update({ isConnected = true }: NetworkState): void {
  if (isConnected === online) return;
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

import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState as SystemNetworkState,
} from 'expo-network';
import { createNanoEvents } from 'nanoevents';
import { AppState } from 'react-native';

import type { NetworkMonitor, NetworkState } from '@/services/platform/networkMonitor';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  const events = createNanoEvents<{ change(): void }>();
  let state: NetworkState = { isOnline: true, isUnmetered: false };

  function updateState({ isConnected, type }: SystemNetworkState): void {
    state = {
      isOnline: isConnected === true,
      isUnmetered: type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET,
    };
    events.emit('change');
  }

  addNetworkStateListener(updateState);
  void getNetworkStateAsync().then(updateState);
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void getNetworkStateAsync().then(updateState);
  });
  return { getState: () => state, subscribe: (listener) => events.on('change', listener) };
}

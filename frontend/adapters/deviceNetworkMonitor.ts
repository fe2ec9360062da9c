import { isEqual } from 'es-toolkit';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState as SystemNetworkState,
} from 'expo-network';
import { createNanoEvents } from 'nanoevents';
import { AppState } from 'react-native';

import type { NetworkMonitor, NetworkState } from '@/services/platform/networkMonitor';

function toNetworkState({ isConnected, type }: SystemNetworkState): NetworkState {
  return {
    isOnline: isConnected === true,
    isUnmetered: type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET,
  };
}

export function createDeviceNetworkMonitor(): NetworkMonitor {
  const events = createNanoEvents<{ change(): void }>();
  let state: NetworkState = { isOnline: true, isUnmetered: false };

  function publishState(systemState: SystemNetworkState): void {
    state = toNetworkState(systemState);
    events.emit('change');
  }

  addNetworkStateListener((systemState) => {
    // Android also reports changes of signal strength, and each event would start a sync.
    if (!isEqual(toNetworkState(systemState), state)) publishState(systemState);
  });
  void getNetworkStateAsync().then(publishState);
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void getNetworkStateAsync().then(publishState);
  });
  return { getState: () => state, subscribe: (listener) => events.on('change', listener) };
}

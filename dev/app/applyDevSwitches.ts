import type { Platform } from '@/services/platform/platform';

import { callDevTools } from '../shared/devTools';
import { createNetworkError, interceptServer } from '../shared/interceptServer';
import { createFakeBilling } from './billing/fakeBilling';
import { devPorts } from './devPorts';
import { clockOffsetSwitch, networkSwitch } from './switches';

/** Completes `platform` with the network, clock and billing that the dev drawer controls. */
export async function applyDevSwitches(platform: Omit<Platform, 'clock' | 'billing'>): Promise<Platform> {
  clockOffsetSwitch.setValue(await callDevTools(devPorts, 'getClockOffset'));
  const isOnline = () => networkSwitch.getValue() !== 'offline' && platform.network.getState().isOnline;
  return {
    ...platform,
    billing: createFakeBilling(),
    clock: { now: () => Date.now() + clockOffsetSwitch.getValue() },
    server: interceptServer(platform.server, (name, sendRequest) =>
      isOnline() ? sendRequest() : Promise.reject(createNetworkError(name)),
    ),
    network: {
      getState: () => ({ isOnline: isOnline(), isUnmetered: networkSwitch.getValue() === 'wifi' }),
      subscribe(listener) {
        const unsubscribeFunctions = [
          networkSwitch.subscribe(listener),
          platform.network.subscribe(listener),
        ];
        return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      },
    },
  };
}

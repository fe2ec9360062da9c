import { delay } from 'es-toolkit';

import { createNetworkError, type Interceptor } from '../../dev/shared/interceptServer';
import type { Random } from './random';

const MAX_DELAY_MS = 300;
const FAULT_PERCENT = 24;

/** Drops, delays or repeats about a quarter of all requests. */
export function createFaultyNetwork(random: Random): Interceptor {
  return async (name, sendRequest) => {
    if (random.nextInteger(100) >= FAULT_PERCENT) return sendRequest();
    switch (random.pickItem(['dropRequest', 'dropResponse', 'delay', 'repeatLater'] as const)) {
      case 'dropRequest':
        throw createNetworkError(name);
      case 'dropResponse':
        await sendRequest();
        throw createNetworkError(name);
      case 'delay':
        await delay(random.nextInteger(MAX_DELAY_MS));
        return sendRequest();
      case 'repeatLater':
        void Promise.allSettled([delay(random.nextInteger(MAX_DELAY_MS)).then(sendRequest)]);
        return sendRequest();
    }
  };
}

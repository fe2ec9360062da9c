import { once } from 'es-toolkit';
import { onInit } from 'firebase-functions/core';
import { onCall, onRequest } from 'firebase-functions/https';

import type { BackendContext } from './context';
import { accountRoutes } from './routers/accounts';
import { billingRoutes } from './routers/billing';
import { dispatchCall } from './routers/dispatchCall';
import { extensionRoutes } from './routers/extension';
import { keyboardRoutes } from './routers/keyboard';
import { libraryRoutes } from './routers/library';
import { handleMediaRequest } from './routers/media';
import { searchRoutes } from './routers/search';
import { templateRoutes } from './routers/templates';
import { createWorkers } from './workers/createWorkers';

const apiRoutes = [
  ...accountRoutes,
  ...libraryRoutes,
  ...keyboardRoutes,
  ...templateRoutes,
  ...billingRoutes,
  ...extensionRoutes,
];

/** `createContext` runs when an instance starts, never at import time, when settings are unavailable. */
export function createFunctions(createContext: () => BackendContext) {
  const getContext = once(createContext);
  onInit(getContext);
  return {
    api: onCall({ memory: '512MiB' }, (request) => dispatchCall(apiRoutes, getContext(), request)),
    search: onCall({ memory: '2GiB', concurrency: 8 }, (request) =>
      dispatchCall(searchRoutes, getContext(), request),
    ),
    media: onRequest(
      { memory: '1GiB', concurrency: 32, cors: true, timeoutSeconds: 300 },
      (request, response) => handleMediaRequest(getContext(), request, response),
    ),
    ...createWorkers(getContext),
  };
}

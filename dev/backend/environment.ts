import { z } from 'zod';

import { getPorts } from '../shared/addresses';

/** `startEmulators` sets these variables for the functions. */
export function readEnvironment() {
  const { APP_PORT, STATE_DIRECTORY } = z
    .object({ APP_PORT: z.coerce.number(), STATE_DIRECTORY: z.string() })
    .parse(process.env);
  return { ports: getPorts(APP_PORT), stateDirectory: STATE_DIRECTORY };
}

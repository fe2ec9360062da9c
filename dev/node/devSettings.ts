import { join } from 'node:path';

import { getPorts } from '../shared/addresses';

export const DEV_PORT_VARIABLE = 'QUIPSTASH_PORT';

export const devSettings = {
  ports: getPorts(Number(process.env[DEV_PORT_VARIABLE] ?? 4700)),
  stateDirectory: join(import.meta.dirname, '../.data'),
};

import { join } from 'node:path';

import { getPorts } from '../../dev/shared/addresses';

export const TEST_PORT_VARIABLE = 'QUIPSTASH_TEST_PORT';

export const ports = getPorts(Number(process.env[TEST_PORT_VARIABLE] ?? 4800));
export const stateDirectory = join(import.meta.dirname, `../.cache/${ports.app}`);

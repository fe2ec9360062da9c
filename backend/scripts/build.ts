import { join } from 'node:path';

import { bundleFunctions } from './bundleFunctions';

await bundleFunctions(join(import.meta.dirname, '../index.ts'), join(import.meta.dirname, '../dist'));

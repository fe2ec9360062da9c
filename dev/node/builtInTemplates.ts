import { join } from 'node:path';

export const BUILT_IN_TEMPLATES_DIRECTORY = join(import.meta.dirname, '../../backend/templates');

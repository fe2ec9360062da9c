import type { Template } from '@quipstash/core/models/template';

import { listTemplates } from '../../backend/src/models/templates';
import { addTemplates } from '../../backend/src/services/templates/addTemplates';
import { BUILT_IN_TEMPLATES_DIRECTORY } from '../../dev/node/builtInTemplates';
import { getBackendContext } from './backend';

/** The test backend starts without templates. Returns the catalogue; a repeated call renders nothing. */
export async function loadBuiltInTemplates(): Promise<Template[]> {
  await addTemplates(getBackendContext().mediaStore, BUILT_IN_TEMPLATES_DIRECTORY);
  return listTemplates();
}

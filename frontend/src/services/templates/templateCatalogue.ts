import { listTemplatesEndpoint } from '@quipstash/core/api/templates';
import { getMediaFileName } from '@quipstash/core/mediaKeys';
import { templateSchema, type Template } from '@quipstash/core/models/template';
import { chunk, difference, isEqual, uniq } from 'es-toolkit';

import type { SqlExecutor } from '../database/database';
import { getProperty, setProperty } from '../database/properties';
import type { MediaCache } from '../media/mediaCache';
import { assertLibraryIsOpen, type LibraryContext } from '../session/libraryContext';

/** Outside the cache, which the system may purge while the phone is offline. */
export const TEMPLATE_DIRECTORY = 'private/templates';
/** Fewer than the media cache runs at once, so that pictures on screen do not wait. */
const PARALLEL_DOWNLOAD_COUNT = 4;

/** Null when the catalogue has not been downloaded, or was stored in another format. */
export async function getStoredTemplates(executor: SqlExecutor): Promise<Template[] | null> {
  return templateSchema.array().safeParse(await getProperty(executor, 'templates')).data ?? null;
}

async function downloadCatalogue(context: LibraryContext): Promise<Template[]> {
  const { templates } = await context.platform.server.api.call(listTemplatesEndpoint, null);
  assertLibraryIsOpen(context);
  if (!isEqual(templates, await getStoredTemplates(context.database))) {
    await setProperty(context.database, 'templates', templates);
    context.events.emit('change', 'templates');
  }
  return templates;
}

/** Null when the catalogue has no such template. Needs a connection only if the stored catalogue lacks it. */
export async function findTemplate(context: LibraryContext, id: string): Promise<Template | null> {
  const hasId = (template: Template) => template.id === id;
  const storedTemplate = (await getStoredTemplates(context.database))?.find(hasId);
  return storedTemplate ?? (await downloadCatalogue(context)).find(hasId) ?? null;
}

/** Downloads the catalogue and its missing pictures, and removes the pictures of withdrawn templates. */
export async function refreshTemplates(context: LibraryContext, mediaCache: MediaCache): Promise<void> {
  const { files } = context.platform;
  const templates = await downloadCatalogue(context);
  const keys = uniq([
    ...templates.map(({ thumbKey }) => thumbKey),
    ...templates.map(({ imageKey }) => imageKey),
  ]);
  const storedNames = await files.listNames(TEMPLATE_DIRECTORY);

  for (const name of difference(storedNames, keys.map(getMediaFileName)))
    await files.removePath(`${TEMPLATE_DIRECTORY}/${name}`);

  const missingKeys = keys.filter((key) => !storedNames.includes(getMediaFileName(key)));
  for (const keyChunk of chunk(missingKeys, PARALLEL_DOWNLOAD_COUNT)) {
    await Promise.all(
      keyChunk.map((key) => mediaCache.downloadMedia(key, `${TEMPLATE_DIRECTORY}/${getMediaFileName(key)}`)),
    );
  }
}

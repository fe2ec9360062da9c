import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chunk, difference, isEqual, partition } from 'es-toolkit';

import { FORMAT_VERSION } from '../../models/references';
import { listTemplates, putTemplates, type TemplateDocument } from '../../models/templates';
import type { MediaStore } from '../storage/mediaStore';
import { readManifest, type ManifestEntry } from './manifest';
import { preparePicture, type MediaObject } from './preparePicture';
import { describeEntry, TemplateInputError } from './templateInputError';

const PARALLEL_UPLOAD_COUNT = 8;

export type TemplateMediaStore = Pick<MediaStore, 'put' | 'delete'>;

export interface AddTemplatesResult {
  addedIds: string[];
  updatedIds: string[];
  unchangedCount: number;
}

/** Writes nothing. Throws a `TemplateInputError` that lists every unusable picture. */
async function prepareTemplates(directory: string, entries: ManifestEntry[], catalogue: TemplateDocument[]) {
  // The entries take the indexes that they already hold, then new ones, so no other template moves.
  const entryIds = new Set(entries.map(({ id }) => id));
  const heldIndexes = catalogue.filter(({ id }) => entryIds.has(id)).map(({ sortIndex }) => sortIndex);
  const firstFreeIndex = (catalogue.at(-1)?.sortIndex ?? -1) + 1;

  const templates: TemplateDocument[] = [];
  const uploads: MediaObject[] = [];
  const problems: string[] = [];
  for (const [index, { file, ...entry }] of entries.entries()) {
    const stored = catalogue.find(({ id }) => id === entry.id);
    const sortIndex = heldIndexes[index] ?? firstFreeIndex + index - heldIndexes.length;
    try {
      const picture = await preparePicture(entry.id, await readFile(join(directory, file)), stored);
      templates.push({ ...entry, ...picture.fields, sortIndex, formatVersion: FORMAT_VERSION });
      uploads.push(...picture.uploads);
    } catch (error) {
      const [cause] = (error as Error).message.split('\n');
      problems.push(`${describeEntry(index, entry.id)}: Cannot use ${file}: ${cause}`);
    }
  }
  if (problems.length > 0) throw new TemplateInputError(problems.join('\n'));
  return { templates, uploads };
}

function getMediaKeys(templates: TemplateDocument[]): string[] {
  return templates.flatMap(({ imageKey, thumbKey }) => [imageKey, thumbKey]);
}

/**
 * Adds the templates of `directory` to the catalogue, and updates those whose id is already in it.
 * The whole directory is validated before the first write, so a `TemplateInputError` changes nothing.
 */
export async function addTemplates(
  mediaStore: TemplateMediaStore,
  directory: string,
): Promise<AddTemplatesResult> {
  const entries = await readManifest(directory);
  const catalogue = await listTemplates();
  const { templates, uploads } = await prepareTemplates(directory, entries, catalogue);

  const storedById = new Map(catalogue.map((template) => [template.id, template]));
  const changed = templates.filter((template) => !isEqual(template, storedById.get(template.id)));
  const [updatedIds, addedIds] = partition(
    changed.map(({ id }) => id),
    (id) => storedById.has(id),
  );

  // In this order, the catalogue never refers to a missing file.
  for (const group of chunk(uploads, PARALLEL_UPLOAD_COUNT)) {
    await Promise.all(group.map(({ key, bytes, mime }) => mediaStore.put(key, bytes, mime)));
  }
  await putTemplates(changed);
  const replaced = catalogue.filter(({ id }) => updatedIds.includes(id));
  for (const key of difference(getMediaKeys(replaced), getMediaKeys(changed))) await mediaStore.delete(key);

  return { addedIds, updatedIds, unchangedCount: templates.length - changed.length };
}

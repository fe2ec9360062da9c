import { getMediaFileName } from '@quipstash/core/mediaKeys';

import type { FileStore } from '../platform/fileStore';
import { assertLibraryIsOpen, type LibraryContext } from '../session/libraryContext';
import type { PackFile } from './packItems';
import { PARTIAL_SUFFIX } from './packPaths';

/** Calls `writeContent` with a temporary path and renames the result, so that no keyboard reads half a file. */
async function publishFile(
  context: LibraryContext,
  path: string,
  writeContent: (partialPath: string) => Promise<void>,
): Promise<void> {
  const { files } = context.platform;
  const partialPath = path + PARTIAL_SUFFIX;
  assertLibraryIsOpen(context);
  try {
    await writeContent(partialPath);
    assertLibraryIsOpen(context);
  } catch (error) {
    await files.removePath(partialPath);
    throw error;
  }
  await files.moveFile(partialPath, path);
}

export function publishText(context: LibraryContext, path: string, text: string): Promise<void> {
  return publishFile(context, path, (partialPath) => context.platform.files.writeFile(partialPath, text));
}

export function publishCopy(context: LibraryContext, sourcePath: string, path: string): Promise<void> {
  return publishFile(context, path, (partialPath) =>
    context.platform.files.copyFile(sourcePath, partialPath),
  );
}

export async function listMissingFiles(
  files: FileStore,
  directory: string,
  packFiles: PackFile[],
): Promise<PackFile[]> {
  const existingNames = new Set(await files.listNames(directory));
  return packFiles.filter(({ path }) => !existingNames.has(getMediaFileName(path)));
}

/** Removes the files in `directory` whose name none of `keptFiles` has. Downloads in progress stay. */
export async function removeOtherFiles(
  files: FileStore,
  directory: string,
  keptFiles: PackFile[],
): Promise<void> {
  const keptNames = new Set(keptFiles.map(({ path }) => getMediaFileName(path)));
  for (const name of await files.listNames(directory)) {
    if (!keptNames.has(name) && !name.endsWith(PARTIAL_SUFFIX))
      await files.removePath(`${directory}/${name}`);
  }
}

/** Removes what a killed process was writing. No write to `directory` may be in progress. */
export async function removePartialFiles(files: FileStore, directory: string): Promise<void> {
  for (const name of await files.listNames(directory)) {
    if (name.endsWith(PARTIAL_SUFFIX)) await files.removePath(`${directory}/${name}`);
  }
}

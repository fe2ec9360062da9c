import {
  getKeyboardAccessEndpoint,
  keyboardAccessSchema,
  type KeyboardAccess,
} from '@quipstash/core/api/keyboard';
import { attemptAsync, isEqual } from 'es-toolkit';

import type { FileStore } from '../platform/fileStore';
import type { LibraryContext } from '../session/libraryContext';
import { publishText } from './packFiles';
import { PACK_ACCESS_PATH } from './packPaths';

/** Null when the file is missing or damaged. */
export async function readKeyboardAccess(files: FileStore): Promise<KeyboardAccess | null> {
  const [, access] = await attemptAsync(async () =>
    keyboardAccessSchema.parse(JSON.parse(await files.readText(PACK_ACCESS_PATH))),
  );
  return access;
}

/** Gives the keyboards a valid token, unless they have one. */
export async function refreshKeyboardAccess(context: LibraryContext): Promise<void> {
  const { files, server } = context.platform;
  const storedAccess = await readKeyboardAccess(files);
  const access = await server.api.call(getKeyboardAccessEndpoint, {
    currentToken: storedAccess?.token ?? null,
  });
  if (!isEqual(access, storedAccess)) await publishText(context, PACK_ACCESS_PATH, JSON.stringify(access));
}

import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { packSchema } from '@quipstash/core/keyboard/pack';
import type { Meme } from '@quipstash/core/models/meme';
import type { User } from '@quipstash/core/models/user';
import { chunk, noop } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';

import { putMemes } from '@/services/database/memeWrites';
import { setProperty } from '@/services/database/properties';
import { createKeyboardService } from '@/services/keyboard/keyboardService';
import { PACK_INDEX_PATH } from '@/services/keyboard/packPaths';
import { createMediaCache } from '@/services/media/mediaCache';
import type { HeadlessPlatform } from '@/services/platform/platform';
import type { LibraryContext, LibraryEvents } from '@/services/session/libraryContext';
import { openUserDatabase } from '@/services/session/localData';

import { createNodeFileStore } from '../../dev/node/nodeFileStore';
import { createNodeSqlDriver } from '../../dev/node/nodeSqlDriver';
import { PACK_USER_ID } from './packFixtures';

/**
 * The keyboard service over a real database and real files, for libraries too large to import through the
 * emulator. A download writes the media key as the file's content.
 */
export async function createPackDevice(memes: Meme[]) {
  const directory = await mkdtemp(join(tmpdir(), 'quipstash-pack-'));
  const files = createNodeFileStore(directory);
  const networkState = { isOnline: true, isUnmetered: true };
  const platform = {
    files,
    sql: createNodeSqlDriver(join(directory, 'library.db')),
    network: { getState: () => ({ ...networkState }), subscribe: () => noop },
    server: { api: { call: async () => ({ apiUrl: '', token: '' }) } },
    clock: { now: Date.now },
    createUuid: randomUUID,
    logError: noop,
  } as unknown as HeadlessPlatform;

  const database = await openUserDatabase(platform, PACK_USER_ID, { type: 'restored' });
  await setProperty(database, 'user', { id: PACK_USER_ID } as User);
  for (const page of chunk(memes, 500)) await putMemes(database, page, { isProvisional: false });

  const closeController = new AbortController();
  const context: LibraryContext = {
    userId: PACK_USER_ID,
    platform,
    database,
    events: createNanoEvents<LibraryEvents>(),
    closeSignal: closeController.signal,
  };
  const mediaCache = createMediaCache(context, []);
  mediaCache.downloadMedia = (key, path) => files.writeFile(path, key);

  return {
    context,
    files,
    networkState,
    mediaCache,
    keyboard: createKeyboardService(context, mediaCache),
    readPack: async () => packSchema.parse(JSON.parse(await files.readText(PACK_INDEX_PATH))),
    stopTasks: () => closeController.abort(),
    async dispose(): Promise<void> {
      closeController.abort();
      await database.close();
      await rm(directory, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}

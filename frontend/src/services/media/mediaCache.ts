import { MAX_KEYS_PER_SIGNING, signMediaUrlsEndpoint } from '@quipstash/core/api/media';
import { MediaStoreError } from '@quipstash/core/errors';
import { MEGABYTE } from '@quipstash/core/limits';
import { getMediaFileName } from '@quipstash/core/mediaKeys';
import DataLoader from 'dataloader';
import { limitAsync } from 'es-toolkit';

import { isOutboxPath } from '../outbox/outboxFiles';
import type { FileStore } from '../platform/fileStore';
import { assertLibraryIsOpen, type LibraryContext } from '../session/libraryContext';
import { requestMedia } from './requestMedia';

const CACHE_DIRECTORY = 'cache/media';
/** Downloads go range by range, so that a large file is never held in memory. */
const RANGE_BYTES = 4 * MEGABYTE;
const PARALLEL_DOWNLOAD_COUNT = 6;
/** Tiles that mount within this window share one signing call. */
const SIGNING_WINDOW_MS = 15;

export interface MediaCache {
  getSignedUrl(key: string): Promise<string>;
  /** The `FileStore` path of the media if it is on the device, or null. */
  findLocalPath(key: string): Promise<string | null>;
  /** The `FileStore` path of the media, downloaded into the cache if necessary. */
  getLocalPath(key: string): Promise<string>;
  /** Downloads the media to `path`, which appears only when it is complete. */
  downloadMedia(key: string, path: string): Promise<void>;
}

export async function removeCachedMedia(files: FileStore, keys: string[]): Promise<void> {
  for (const key of keys) await files.removePath(`${CACHE_DIRECTORY}/${getMediaFileName(key)}`);
}

async function downloadRanges(context: LibraryContext, url: string, path: string): Promise<void> {
  const { files, server, createUuid } = context.platform;
  const partialPath = `${path}.${createUuid()}.partial`;
  try {
    for (let offset = 0, totalBytes = 1; offset < totalBytes;) {
      assertLibraryIsOpen(context);
      const response = await requestMedia(server, url, {
        headers: { Range: `bytes=${offset}-${offset + RANGE_BYTES - 1}` },
      });
      const bytes = new Uint8Array(await response.arrayBuffer());
      totalBytes = Number(response.headers.get('Content-Range')?.split('/')[1]);
      if (bytes.length === 0 || !Number.isInteger(totalBytes))
        throw new MediaStoreError('refused', `The response for offset ${offset} is not a byte range`);
      assertLibraryIsOpen(context);
      await (offset === 0 ? files.writeFile(partialPath, bytes) : files.appendBytes(partialPath, bytes));
      offset += bytes.length;
    }
    await files.moveFile(partialPath, path);
  } catch (error) {
    await files.removePath(partialPath);
    throw error;
  }
}

/** `otherDirectories` hold media under the same file names, such as the keyboard pack's; they are only read. */
export function createMediaCache(context: LibraryContext, otherDirectories: string[]): MediaCache {
  const { files, server } = context.platform;
  const pendingPathsByKey = new Map<string, Promise<string>>();
  const downloadWhenIdle = limitAsync(
    (url: string, path: string) => downloadRanges(context, url, path),
    PARALLEL_DOWNLOAD_COUNT,
  );
  const urlLoader = new DataLoader<string, string>(
    async (keys) => {
      const { urlsByKey } = await server.api.call(signMediaUrlsEndpoint, { keys: [...keys] });
      return keys.map((key) => urlsByKey[key] ?? new Error(`The response has no URL for key ${key}`));
    },
    {
      cache: false,
      maxBatchSize: MAX_KEYS_PER_SIGNING,
      batchScheduleFn: (dispatch) => setTimeout(dispatch, SIGNING_WINDOW_MS),
    },
  );

  async function downloadMedia(key: string, path: string): Promise<void> {
    await downloadWhenIdle(await urlLoader.load(key), path);
  }

  async function findLocalPath(key: string): Promise<string | null> {
    if (isOutboxPath(key)) return key;
    for (const directory of [...otherDirectories, CACHE_DIRECTORY]) {
      const path = `${directory}/${getMediaFileName(key)}`;
      if ((await files.getFileSize(path)) !== null) return path;
    }
    return null;
  }

  async function findOrDownloadMedia(key: string): Promise<string> {
    const localPath = await findLocalPath(key);
    if (localPath !== null) return localPath;
    const path = `${CACHE_DIRECTORY}/${getMediaFileName(key)}`;
    await downloadMedia(key, path);
    return path;
  }

  function getLocalPath(key: string): Promise<string> {
    const pendingPath =
      pendingPathsByKey.get(key) ?? findOrDownloadMedia(key).finally(() => pendingPathsByKey.delete(key));
    pendingPathsByKey.set(key, pendingPath);
    return pendingPath;
  }

  return { getSignedUrl: (key) => urlLoader.load(key), findLocalPath, getLocalPath, downloadMedia };
}

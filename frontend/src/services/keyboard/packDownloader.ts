import { MAX_DELIVERY_BYTES } from '@quipstash/core/keyboard/deliverMeme';
import { GIGABYTE, MEGABYTE } from '@quipstash/core/limits';
import { chunk } from 'es-toolkit';

import type { MediaCache } from '../media/mediaCache';
import { assertLibraryIsOpen, type LibraryContext } from '../session/libraryContext';
import { listMissingFiles, publishCopy, removeOtherFiles } from './packFiles';
import type { PackFile, PackItem } from './packItems';
import { PACK_MEDIA_DIRECTORY, PACK_THUMBS_DIRECTORY } from './packPaths';
import type { PackContent } from './publishPack';

/** The keyboards keep their own cache of downloads within this size. */
const KEYBOARD_CACHE_BYTES = 100 * MEGABYTE;
const MAX_PACK_BYTES = GIGABYTE - KEYBOARD_CACHE_BYTES;
/** Sendable files are prefetched only while the device has this much space left. */
const MIN_FREE_BYTES = 500 * MEGABYTE;
/** A metered connection prefetches only the small files among the newest memes. */
const METERED_MEME_COUNT = 10;
const MAX_METERED_FILE_BYTES = 2 * MEGABYTE;
const THUMBNAILS_PER_BATCH = 50;
const SENDABLES_PER_BATCH = 6;

function getSendables(items: PackItem[]): PackFile[] {
  return items.map((item) => item.sendable);
}

/** Takes `items` in order and skips each one whose sendable file no longer fits `budgetBytes`. */
function selectWithinBudget(items: PackItem[], budgetBytes: number): PackItem[] {
  const selectedItems: PackItem[] = [];
  let remainingBytes = budgetBytes;
  for (const item of items) {
    const { sendSizeBytes } = item.packMeme;
    if (sendSizeBytes > Math.min(remainingBytes, MAX_DELIVERY_BYTES)) continue;
    selectedItems.push(item);
    remainingBytes -= sendSizeBytes;
  }
  return selectedItems;
}

function selectMeteredItems(items: PackItem[]): PackItem[] {
  return items
    .slice(0, METERED_MEME_COUNT)
    .filter((item) => item.packMeme.sendSizeBytes <= MAX_METERED_FILE_BYTES);
}

/** Fills the pack with the thumbnails and sendable files that the published index names. */
export class PackDownloader {
  private readonly thumbnailSizesByName = new Map<string, number>();
  private errors: unknown[] = [];

  constructor(
    private readonly context: LibraryContext,
    private readonly mediaCache: MediaCache,
    private readonly getPublishedContent: () => PackContent | null,
  ) {}

  /** Attempts every file, then rejects if any failed. A newly published index restarts the pass. */
  async downloadFiles(): Promise<void> {
    let content: PackContent | null;
    do {
      this.errors = [];
      content = this.getPublishedContent();
      if (!content) return;
      await this.fillThumbnails(content);
      await this.fillSendables(content);
    } while (content !== this.getPublishedContent());
    if (this.errors.length > 0) throw this.errors[0];
  }

  private async fillThumbnails(content: PackContent): Promise<void> {
    const { files } = this.context.platform;
    const thumbnails = content.items.map((item) => item.thumbnail);
    await removeOtherFiles(files, PACK_THUMBS_DIRECTORY, thumbnails);
    const missingFiles = await listMissingFiles(files, PACK_THUMBS_DIRECTORY, thumbnails);
    for (const batch of chunk(missingFiles, THUMBNAILS_PER_BATCH)) {
      await this.addFiles(batch);
      if (content !== this.getPublishedContent()) return;
    }
  }

  private async fillSendables(content: PackContent): Promise<void> {
    const { files, network } = this.context.platform;
    const usedBytes = content.indexText.length + (await this.measureThumbnails());
    const keptItems = selectWithinBudget(content.items, MAX_PACK_BYTES - usedBytes);
    await removeOtherFiles(files, PACK_MEDIA_DIRECTORY, getSendables(keptItems));

    const { isUnmetered } = network.getState();
    const prefetchedItems = isUnmetered ? keptItems : selectMeteredItems(keptItems);
    const missingFiles = await listMissingFiles(files, PACK_MEDIA_DIRECTORY, getSendables(prefetchedItems));
    for (const batch of chunk(missingFiles, SENDABLES_PER_BATCH)) {
      if ((await files.getFreeBytes()) < MIN_FREE_BYTES) return;
      await this.addFiles(batch);
      // A network change has also requested the next run.
      if (content !== this.getPublishedContent() || isUnmetered !== network.getState().isUnmetered) return;
    }
  }

  private async measureThumbnails(): Promise<number> {
    const { files } = this.context.platform;
    let totalBytes = 0;
    for (const name of await files.listNames(PACK_THUMBS_DIRECTORY)) {
      const sizeBytes =
        this.thumbnailSizesByName.get(name) ??
        (await files.getFileSize(`${PACK_THUMBS_DIRECTORY}/${name}`)) ??
        0;
      this.thumbnailSizesByName.set(name, sizeBytes);
      totalBytes += sizeBytes;
    }
    return totalBytes;
  }

  private async addFiles(batch: PackFile[]): Promise<void> {
    assertLibraryIsOpen(this.context);
    const results = await Promise.allSettled(batch.map((file) => this.addFile(file)));
    for (const result of results) if (result.status === 'rejected') this.errors.push(result.reason);
    const hasAddedFile = results.some((result) => result.status === 'fulfilled' && result.value);
    if (hasAddedFile) this.context.events.emit('change', 'keyboard');
  }

  /** Prefers the app's own copy. Resolves to false when there is none and the device is offline. */
  private async addFile({ mediaKey, path }: PackFile): Promise<boolean> {
    const localPath = await this.mediaCache.findLocalPath(mediaKey);
    if (localPath !== null) await publishCopy(this.context, localPath, path);
    else if (this.context.platform.network.getState().isOnline)
      await this.mediaCache.downloadMedia(mediaKey, path);
    else return false;
    return true;
  }
}

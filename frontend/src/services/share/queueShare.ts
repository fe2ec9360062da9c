import { findLinkInText } from '@quipstash/core/links/findLinkInText';
import { httpUrlSchema } from '@quipstash/core/models/importJob';

import { getOutboxPath } from '../outbox/outboxFiles';
import { queueFileSave, queueLinkSave, recordRefusedFile, type SaveRequest } from '../outbox/saves';
import { assertLibraryIsOpen, type LibraryContext } from '../session/libraryContext';
import type { SavedShare } from './inboxEntries';
import type { ShareManifest } from './shareFormat';

function buildRequest({ userId }: LibraryContext, manifest: ShareManifest): SaveRequest {
  return {
    id: manifest.id,
    origin: 'share',
    url: httpUrlSchema.safeParse(findLinkInText(manifest.text ?? '')).data ?? null,
    collectionId: manifest.userId === userId ? manifest.collectionId : null,
    createdAt: manifest.createdAt,
  };
}

function queueSharedLink(context: LibraryContext, manifest: ShareManifest): Promise<void> {
  const request = buildRequest(context, manifest);
  if (request.url) return queueLinkSave(context, { ...request, url: request.url });
  return recordRefusedFile(
    context,
    { request },
    { message: 'No link in what you shared', detail: 'Share a link, a picture or a video.' },
  );
}

async function queueSharedFiles(
  context: LibraryContext,
  { directory, manifest, pendingIds }: SavedShare,
  outboxIds: Set<string>,
): Promise<void> {
  const { files } = context.platform;
  const request = buildRequest(context, manifest);
  const fileCount = manifest.files.length;
  for (const [index, { id, name }] of manifest.files.entries()) {
    if (!pendingIds.includes(id)) continue;
    assertLibraryIsOpen(context);
    if (!outboxIds.has(id)) {
      // A move would lose the file if the app were killed before the outbox row is written.
      await files.copyFile(`${directory}/${id}`, getOutboxPath(id));
      await queueFileSave(context, {
        // The first file becomes the newest meme, so the grid shows the shared order.
        request: { ...request, id, createdAt: manifest.createdAt - index },
        localPath: getOutboxPath(id),
        fileName: name,
        batch: fileCount > 1 ? { id: manifest.id, size: fileCount } : null,
      });
    }
    await files.removePath(`${directory}/${id}`);
  }
}

/**
 * Moves the items of `share` into the outbox. An item leaves the inbox only after its outbox row is written;
 * one that a killed run left in both places is recognized by `outboxIds`.
 */
export async function queueShare(
  context: LibraryContext,
  share: SavedShare,
  outboxIds: Set<string>,
): Promise<void> {
  if (share.manifest.files.length > 0) await queueSharedFiles(context, share, outboxIds);
  else if (!outboxIds.has(share.manifest.id)) await queueSharedLink(context, share.manifest);
  await context.platform.files.removePath(share.directory);
}

/** Replaces a share whose manifest is unreadable with a failed tile, so that its loss is visible. */
export async function reportDamagedShare(context: LibraryContext, directory: string): Promise<void> {
  const { clock, createUuid, files } = context.platform;
  await recordRefusedFile(
    context,
    { request: { id: createUuid(), origin: 'share', createdAt: clock.now() } },
    { message: "Couldn't read what you shared", detail: 'Share it again.' },
  );
  await files.removePath(directory);
}

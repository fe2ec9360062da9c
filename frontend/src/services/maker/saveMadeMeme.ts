import { hasText } from '@quipstash/core/captions/captionText';
import type { Size } from '@quipstash/core/captions/geometry';
import type { Composition } from '@quipstash/core/models/draft';
import { NEW_MEME_DEFAULTS, type Meme } from '@quipstash/core/models/meme';

import { getOutboxPath } from '../outbox/outboxFiles';
import { queueFileSave } from '../outbox/saves';
import type { LibraryContext } from '../session/libraryContext';

export interface ExportedImage extends Size {
  bytes: Uint8Array;
  mime: string;
  extension: string;
  /** True for a transparent picture of the captions alone, which the server burns into a GIF or video. */
  isCaptionOverlay: boolean;
}

/** Queues `image` in the outbox and returns the id that its meme will have. A still is in the library at once. */
export async function saveMadeMeme(
  context: LibraryContext,
  { baseKind, baseId, layers }: Composition,
  image: ExportedImage,
): Promise<string> {
  const { files, clock, createUuid } = context.platform;
  const { bytes, mime, extension, width, height, isCaptionOverlay } = image;
  const id = createUuid();
  const createdAt = clock.now();
  const composition = { baseKind, baseId, layers: layers.filter(hasText) };
  const localPath = getOutboxPath(`${id}.${extension}`);
  const stillMeme: Meme = {
    ...NEW_MEME_DEFAULTS,
    id,
    userId: context.userId,
    kind: 'made',
    mediaType: 'image',
    mediaKey: localPath,
    thumbKey: localPath,
    sendKey: localPath,
    mime,
    width,
    height,
    sizeBytes: bytes.length,
    sendSizeBytes: bytes.length,
    composition,
    createdAt,
    updatedAt: createdAt,
  };

  await files.writeFile(localPath, bytes);
  await queueFileSave(context, {
    request: { id, origin: 'maker', composition, isCaptionOverlay, createdAt },
    localPath,
    provisionalMeme: isCaptionOverlay ? undefined : stillMeme,
  });
  return id;
}

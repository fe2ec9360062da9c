import type { Size } from '@quipstash/core/captions/geometry';
import { RefusalError } from '@quipstash/core/errors';
import type { Composition } from '@quipstash/core/models/draft';
import { describeMeme, type MediaType, type Meme } from '@quipstash/core/models/meme';
import type { Template, TemplateBox } from '@quipstash/core/models/template';

import { getMeme } from '../database/memeReads';
import type { Library } from '../session/library';
import type { LibraryContext } from '../session/libraryContext';
import { findTemplate } from '../templates/templateCatalogue';

export type BaseReference = Pick<Composition, 'baseKind' | 'baseId'>;

/** What the editor needs of the meme or template under the captions. */
export interface BasePicture extends Size {
  label: string;
  mediaType: MediaType;
  /** For a GIF or video this is the smaller copy, because only the server renders the original. */
  mediaKey: string;
  thumbKey: string;
  defaultBoxes: TemplateBox[];
}

function convertMeme(meme: Meme): BasePicture {
  const { mediaType, thumbKey, width, height } = meme;
  const mediaKey = mediaType === 'image' ? meme.mediaKey : meme.sendKey;
  return { label: describeMeme(meme), mediaType, mediaKey, thumbKey, width, height, defaultBoxes: [] };
}

function convertTemplate({ name, imageKey, thumbKey, width, height, defaultBoxes }: Template): BasePicture {
  return { label: name, mediaType: 'image', mediaKey: imageKey, thumbKey, width, height, defaultBoxes };
}

/** Null when the meme was deleted or the template withdrawn. */
export async function findBasePicture(
  context: LibraryContext,
  { baseKind, baseId }: BaseReference,
): Promise<BasePicture | null> {
  if (baseKind === 'template') {
    const template = await findTemplate(context, baseId);
    return template && convertTemplate(template);
  }
  const meme = await getMeme(context.database, baseId);
  return meme && convertMeme(meme);
}

/** The encoded file of a still picture, downloaded if necessary. */
export async function readStillBytes(
  { mediaCache, platform }: Library,
  { mediaKey }: BasePicture,
): Promise<Uint8Array> {
  const { files, network } = platform;
  if (!network.getState().isOnline && (await mediaCache.findLocalPath(mediaKey)) === null) {
    throw new RefusalError(
      'failed-precondition',
      "This picture isn't on your phone yet",
      "Your draft is kept until you're online.",
    );
  }
  const path = await mediaCache.getLocalPath(mediaKey);
  return files.readBytes(path, 0, (await files.getFileSize(path)) ?? 0);
}

import { createHash } from 'node:crypto';

import { pick } from 'es-toolkit';

import type { TemplateDocument } from '../../models/templates';
import { renderPicture, type EncodedImage } from './renderPicture';

const PICTURE_FIELDS = ['imageKey', 'thumbKey', 'width', 'height', 'sourceHash'] as const;

export interface MediaObject {
  key: string;
  bytes: Buffer;
  mime: string;
}

export interface PreparedPicture {
  fields: Pick<TemplateDocument, (typeof PICTURE_FIELDS)[number]>;
  /** Empty when the media store already has the picture. */
  uploads: MediaObject[];
}

function computeHash(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Devices cache media by file name, so the name contains the template's id and a hash of the content. */
function buildMediaObject(templateId: string, { bytes, format }: EncodedImage): MediaObject {
  const extension = format === 'jpeg' ? 'jpg' : format;
  const fileName = `${templateId}-${computeHash(bytes).slice(0, 32)}.${extension}`;
  return { key: `templates/${templateId}/media/${fileName}`, bytes, mime: `image/${format}` };
}

/** Renders `source`, unless `stored` was rendered from the same bytes. */
export async function preparePicture(
  templateId: string,
  source: Buffer,
  stored: TemplateDocument | undefined,
): Promise<PreparedPicture> {
  const sourceHash = computeHash(source);
  if (stored?.sourceHash === sourceHash) return { fields: pick(stored, PICTURE_FIELDS), uploads: [] };

  const { width, height, ...rendered } = await renderPicture(source);
  const image = buildMediaObject(templateId, rendered.image);
  const thumbnail = buildMediaObject(templateId, rendered.thumbnail);
  return {
    fields: { imageKey: image.key, thumbKey: thumbnail.key, width, height, sourceHash },
    uploads: [image, thumbnail],
  };
}

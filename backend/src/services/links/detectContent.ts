import { fileTypeFromBuffer } from 'file-type';

import { FORMAT_BY_MIME } from '../media/detectFormat';
import { isPlaceholder } from './placeholders';
import type { Resource } from './resource';

const PLAYLIST_SIGNATURE = '#EXTM3U';

/** Classifies a response by its bytes, because sites answer media URLs with pages and mislabel their files. */
export async function detectContent(resource: Resource): Promise<'image' | 'video' | 'playlist' | 'other'> {
  const { body } = resource;
  if (body.toString('latin1', 0, PLAYLIST_SIGNATURE.length) === PLAYLIST_SIGNATURE) return 'playlist';
  const fileType = await fileTypeFromBuffer(body).catch(() => undefined);
  const format = FORMAT_BY_MIME[fileType?.mime ?? ''];
  if (!format || isPlaceholder(resource)) return 'other';
  return format === 'video' ? 'video' : 'image';
}

import { fileTypeFromFile } from 'file-type';

import { createUnsupportedRefusal, throwDamagedRefusal } from './mediaRefusals';

/** `heif` is the container of both HEIC and AVIF. */
export type ImageFormat = 'jpeg' | 'png' | 'apng' | 'gif' | 'webp' | 'heif';
export type InputFormat = ImageFormat | 'video';

export const FORMAT_BY_MIME: Record<string, InputFormat> = {
  'image/jpeg': 'jpeg',
  'image/png': 'png',
  'image/apng': 'apng',
  'image/gif': 'gif',
  'image/webp': 'webp',
  'image/avif': 'heif',
  'image/heic': 'heif',
  'image/heif': 'heif',
  'image/heic-sequence': 'heif',
  'image/heif-sequence': 'heif',
  'video/mp4': 'video',
  'video/x-m4v': 'video',
  'video/3gpp': 'video',
  'video/3gpp2': 'video',
  'video/quicktime': 'video',
  'video/webm': 'video',
  'video/matroska': 'video',
};

/** Reads the format from the file's bytes. Throws a `RefusalError` for an unsupported format. */
export async function detectFormat(path: string): Promise<InputFormat> {
  const fileType = await fileTypeFromFile(path).catch(throwDamagedRefusal);
  if (!fileType) throw createUnsupportedRefusal("This isn't a picture or a video");
  const format = FORMAT_BY_MIME[fileType.mime];
  if (!format) throw createUnsupportedRefusal(`${fileType.ext.toUpperCase()} files aren't supported`);
  return format;
}

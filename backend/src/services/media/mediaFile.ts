import { join } from 'node:path';

const MIME_BY_EXTENSION = {
  jpg: 'image/jpeg',
  png: 'image/png',
  gif: 'image/gif',
  webp: 'image/webp',
  mp4: 'video/mp4',
};

export interface MediaFile {
  path: string;
  mime: string;
  extension: string;
}

export interface Size {
  width: number;
  height: number;
}

export function describeMediaFile(
  directory: string,
  baseName: string,
  extension: keyof typeof MIME_BY_EXTENSION,
): MediaFile {
  return { path: join(directory, `${baseName}.${extension}`), mime: MIME_BY_EXTENSION[extension], extension };
}

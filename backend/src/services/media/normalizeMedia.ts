import { readFile, stat } from 'node:fs/promises';

import { convertAnimation, extractAnimation } from './convertAnimation';
import type { ConvertedMedia } from './convertedMedia';
import { convertStill } from './convertStill';
import { convertVideo } from './convertVideo';
import { detectFormat } from './detectFormat';
import { describeMediaFile, type MediaFile } from './mediaFile';
import { assertFileSize } from './mediaRefusals';
import { selectPosterFrame } from './posterFrame';
import { openFrame, type SampledFrame } from './sampleFrames';

export type { MediaFile };

const THUMBNAIL_OPTIONS = { quality: 78, effort: 2 };

export interface NormalizedMedia extends ConvertedMedia {
  /** The element of `frames` that the thumbnail shows. */
  posterFrame: SampledFrame;
  /** A still WebP. */
  thumbnail: MediaFile;
}

async function convertMedia(inputPath: string, directory: string): Promise<ConvertedMedia> {
  const { size: sizeBytes } = await stat(inputPath);
  assertFileSize(sizeBytes);
  const format = await detectFormat(inputPath);
  if (format === 'video') return convertVideo(inputPath, directory);

  assertFileSize(sizeBytes, { isImage: true });
  const bytes = await readFile(inputPath);
  const gifBytes = await extractAnimation(bytes, format, directory);
  return gifBytes ? convertAnimation(gifBytes, directory) : convertStill(bytes, directory);
}

/** Writes its results to `directory`. Throws a `RefusalError` that names the cause for unusable input. */
export async function normalizeMedia(inputPath: string, directory: string): Promise<NormalizedMedia> {
  const media = await convertMedia(inputPath, directory);
  const posterFrame = selectPosterFrame(media.frames);
  const thumbnail = describeMediaFile(directory, 'thumbnail', 'webp');
  await openFrame(posterFrame).webp(THUMBNAIL_OPTIONS).toFile(thumbnail.path);
  return { ...media, posterFrame, thumbnail };
}

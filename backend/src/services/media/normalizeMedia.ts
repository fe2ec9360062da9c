import { stat } from 'node:fs/promises';
import { join } from 'node:path';

import { RefusalError } from '@quipstash/core/errors';
import { findLimitViolation } from '@quipstash/core/mediaLimits';
import type { MediaType } from '@quipstash/core/models/meme';
import { execa } from 'execa';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';

import { getInputArguments, runFfmpeg } from './ffmpeg';

export interface MediaFile {
  path: string;
  mime: string;
  extension: string;
}

export interface NormalizedMedia {
  mediaType: MediaType;
  /** JPEG, PNG, GIF or H.264 MP4: upright and without metadata. */
  file: MediaFile;
  thumbnail: MediaFile;
  /** A smaller copy with the same mime type, when `file` exceeds `MAX_SEND_BYTES`. */
  sendCopy: MediaFile | null;
  width: number;
  height: number;
  durationMs: number | null;
}

async function describeStill(stillPath: string, directory: string) {
  const thumbnail = { path: join(directory, 'thumbnail.webp'), mime: 'image/webp', extension: 'webp' };
  const { width, height } = await sharp(stillPath).metadata();
  await sharp(stillPath).resize(480, 960, { fit: 'inside', withoutEnlargement: true }).toFile(thumbnail.path);
  return { thumbnail, width, height, sendCopy: null };
}

async function normalizeImage(
  inputPath: string,
  inputExtension: string,
  directory: string,
): Promise<NormalizedMedia> {
  const extension = ['jpg', 'gif'].includes(inputExtension) ? inputExtension : 'png';
  const file = {
    path: join(directory, `media.${extension}`),
    mime: `image/${extension.replace('jpg', 'jpeg')}`,
    extension,
  };
  await sharp(inputPath, { animated: extension === 'gif', autoOrient: true }).toFile(file.path);
  return {
    mediaType: extension === 'gif' ? 'gif' : 'image',
    file,
    durationMs: null,
    ...(await describeStill(file.path, directory)),
  };
}

async function normalizeVideo(inputPath: string, directory: string): Promise<NormalizedMedia> {
  const file = { path: join(directory, 'media.mp4'), mime: 'video/mp4', extension: 'mp4' };
  const stillPath = join(directory, 'still.png');
  await runFfmpeg([
    ...getInputArguments(inputPath),
    '-map_metadata',
    '-1',
    '-preset',
    'veryfast',
    '-pix_fmt',
    'yuv420p',
    '-movflags',
    '+faststart',
    file.path,
  ]);
  await runFfmpeg([...getInputArguments(file.path), '-frames:v', '1', stillPath]);
  const { stdout } = await execa('ffprobe', [
    '-show_entries',
    'format=duration',
    '-of',
    'csv=p=0',
    ...getInputArguments(file.path),
  ]);
  return {
    mediaType: 'video',
    file,
    durationMs: Math.round(Number(stdout) * 1000),
    ...(await describeStill(stillPath, directory)),
  };
}

/** Writes its results to `directory`. Throws a `RefusalError` that names the cause for unusable input. */
export async function normalizeMedia(inputPath: string, directory: string): Promise<NormalizedMedia> {
  const fileType = await fileTypeFromFile(inputPath);
  const isImage = fileType?.mime.startsWith('image/') ?? false;
  const violation = findLimitViolation({
    sizeBytes: (await stat(inputPath)).size,
    isImage,
    durationMs: null,
  });
  if (violation) throw violation;
  if (fileType && isImage) return normalizeImage(inputPath, fileType.ext, directory);
  if (fileType?.mime.startsWith('video/')) return normalizeVideo(inputPath, directory);
  throw new RefusalError('invalid-argument', "This isn't a picture or a video");
}

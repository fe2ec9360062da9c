import { mkdtemp, readdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { getInputArguments, runFfmpeg } from '../../media/ffmpeg';
import type { PictureInput } from './evidence';

const MAX_STILL_WIDTH = 1600;
/** High enough for a very tall screenshot to stay legible. */
const MAX_STILL_HEIGHT = 16_000;
const MAX_CLIP_SIDE = 960;
const MAX_FRAME_COUNT = 12;
const MAX_FRAMES_PER_SECOND = 10;

/** An image as interleaved 8-bit RGB. */
export interface Frame {
  pixels: Buffer;
  width: number;
  height: number;
}

export function openFrame({ pixels, width, height }: Frame): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export async function renderFrame(image: Sharp): Promise<Frame> {
  const { data, info } = await image
    // Both white and black text on a transparent background stay visible on grey.
    .flatten({ background: 'darkgrey' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function decodeStill(source: string | Buffer): Promise<Frame> {
  return renderFrame(
    sharp(source).resize(MAX_STILL_WIDTH, MAX_STILL_HEIGHT, {
      fit: 'inside',
      withoutEnlargement: true,
    }),
  );
}

/** The frame of a still, or up to `MAX_FRAME_COUNT` frames at equal intervals of a GIF or video. */
export async function extractFrames({ path, mediaType, durationMs }: PictureInput): Promise<Frame[]> {
  if (mediaType === 'image') return [await decodeStill(path)];
  const directory = await mkdtemp(join(dirname(path), 'frames-'));
  const intervalSeconds = Math.max((durationMs ?? 0) / 1000 / MAX_FRAME_COUNT, 1 / MAX_FRAMES_PER_SECOND);
  const filters = [
    // Rounding up keeps the only frame of a clip that is shorter than the interval.
    `fps=${1 / intervalSeconds}:round=up`,
    `scale='min(iw,${MAX_CLIP_SIDE})':'min(ih,${MAX_CLIP_SIDE})':force_original_aspect_ratio=decrease`,
  ];
  await runFfmpeg([
    ...getInputArguments(path),
    ...['-vf', filters.join(','), '-frames:v', String(MAX_FRAME_COUNT), '-compression_level', '0'],
    join(directory, '%02d.png'),
  ]);
  const fileNames = (await readdir(directory)).sort();
  return Promise.all(fileNames.map((fileName) => decodeStill(join(directory, fileName))));
}

/** The middle item of each of `count` equal parts of `items`, or all items if there are no more than `count`. */
export function sampleEvenly<T>(items: T[], count: number): T[] {
  const indexes = Array.from({ length: count }, (_, part) =>
    Math.floor(((part + 0.5) * items.length) / count),
  );
  return items.filter((_, index) => indexes.includes(index));
}

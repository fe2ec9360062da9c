import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { range, sum } from 'es-toolkit';
import sharp, { type Raw, type Sharp } from 'sharp';

import { getInputArguments, runFfmpeg, throwFfmpegRefusal, toArguments } from './ffmpeg';
import type { Size } from './mediaFile';
import { throwDamagedRefusal } from './mediaRefusals';
import { openImage } from './openImage';

const MAX_WIDTH = 480;
const MAX_HEIGHT = 960;
const SAMPLE_COUNT = 4;
/** Its multiples do not coincide with frame boundaries, where rounding would select either neighbour. */
const BASE_INTERVAL_MS = 13.37;
/** Keeps the last sample before the start of a video's last frame. */
const SAMPLED_DURATION_FRACTION = 0.9;

/** An upright frame at thumbnail size, as raw sRGB pixels. */
export interface SampledFrame {
  timeMs: number;
  pixels: Buffer;
  raw: Raw;
}

export function openFrame({ pixels, raw }: SampledFrame): Sharp {
  return sharp(pixels, { raw });
}

/** The interval is a power of two times a constant, so copies whose durations differ slightly share their times. */
function getSampleTimes(durationMs: number): number[] {
  const maxIntervalMs = (SAMPLED_DURATION_FRACTION * durationMs) / (SAMPLE_COUNT - 1);
  const intervalMs = BASE_INTERVAL_MS * 2 ** Math.floor(Math.log2(maxIntervalMs / BASE_INTERVAL_MS));
  return range(SAMPLE_COUNT).map((sampleIndex) => Math.round(sampleIndex * intervalMs));
}

export async function sampleImage(image: Sharp, timeMs = 0): Promise<SampledFrame> {
  const { data, info } = await image
    .resize(MAX_WIDTH, MAX_HEIGHT, { fit: 'inside', withoutEnlargement: true, fastShrinkOnLoad: false })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwDamagedRefusal);
  return { timeMs, pixels: data, raw: { width: info.width, height: info.height, channels: info.channels } };
}

/** The index of the first frame that starts at or after `timeMs`, which is also how ffmpeg seeks. */
function findFrameIndex(delaysMs: number[], timeMs: number): number {
  let startMs = 0;
  for (const [frameIndex, delayMs] of delaysMs.entries()) {
    if (startMs >= timeMs) return frameIndex;
    startMs += delayMs;
  }
  return delaysMs.length - 1;
}

export function sampleGifFrames(bytes: Buffer, delaysMs: number[]): Promise<SampledFrame[]> {
  return Promise.all(
    getSampleTimes(sum(delaysMs)).map((timeMs) =>
      sampleImage(openImage(bytes, { page: findFrameIndex(delaysMs, timeMs) }), timeMs),
    ),
  );
}

/** Seeks once for each sample, in one ffmpeg process. A time after the last frame yields no sample. */
export async function sampleVideoFrames(
  path: string,
  { width, height, durationMs }: Size & { durationMs: number },
  directory: string,
): Promise<SampledFrame[]> {
  const scale = Math.min(1, MAX_WIDTH / width, MAX_HEIGHT / height);
  const filter = `scale=${Math.ceil(width * scale)}:${Math.ceil(height * scale)}`;
  const samples = getSampleTimes(durationMs).map((timeMs, inputIndex) => ({
    timeMs,
    inputIndex,
    outputPath: join(directory, `sample-${inputIndex}.png`),
  }));
  await runFfmpeg([
    // A decoder with several threads decodes ahead, past the one frame that is needed.
    ...samples.flatMap(({ timeMs }) => [
      ...toArguments({ ss: timeMs / 1000, threads: 1 }),
      ...getInputArguments(path),
    ]),
    ...samples.flatMap(({ inputIndex, outputPath }) => [
      ...toArguments({ map: `${inputIndex}:v:0`, 'frames:v': 1, vf: filter, compression_level: 0 }),
      outputPath,
    ]),
  ]).catch(throwFfmpegRefusal);
  return Promise.all(
    samples
      .filter(({ outputPath }) => existsSync(outputPath))
      .map(async ({ timeMs, outputPath }) => sampleImage(openImage(await readFile(outputPath)), timeMs)),
  );
}

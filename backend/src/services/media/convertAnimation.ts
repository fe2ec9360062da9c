import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sum } from 'es-toolkit';

import { stripGifMetadata } from './containers/gif';
import { isHeifSequence } from './containers/heif';
import { stripPngMetadata } from './containers/png';
import type { ConvertedMedia } from './convertedMedia';
import type { ImageFormat } from './detectFormat';
import { getInputArguments, runFfmpeg, throwFfmpegRefusal, toArguments } from './ffmpeg';
import { describeMediaFile } from './mediaFile';
import { assertAnimationLimits, throwDamagedRefusal } from './mediaRefusals';
import { openImage, readImageHeader } from './openImage';
import { probeLastFrameDuration, probeMedia } from './probeMedia';
import { sampleGifFrames } from './sampleFrames';
import { createSendCopy } from './sendCopy';

/** The lowest effort is several times faster than the default; its palette is slightly less accurate. */
const GIF_OPTIONS = { effort: 1, interFrameMaxError: 4 };
/** Browsers and phones show a frame whose delay is below the minimum for the default delay. */
const MIN_DELAY_MS = 20;
const DEFAULT_DELAY_MS = 100;
const DELAY_UNIT_MS = 10;

/** Counts the frames of a GIF or WebP. Throws a `RefusalError` for an animation over the limits. */
async function countFrames(bytes: Buffer): Promise<number> {
  const { width, height, pages: frameCount = 1 } = await readImageHeader(bytes);
  if (frameCount > 1) assertAnimationLimits({ width, height }, frameCount);
  return frameCount;
}

/** For APNG and HEIF sequences, of which sharp reads one frame only. Null when there is a single frame. */
async function encodeGifWithFfmpeg(bytes: Buffer, directory: string): Promise<Buffer | null> {
  const inputPath = join(directory, 'animation');
  const palettePath = join(directory, 'palette.png');
  const outputPath = join(directory, 'animation.gif');
  await writeFile(inputPath, bytes);
  const { videoStreams } = await probeMedia(inputPath);
  // An AVIF stores its transparency as a second stream.
  const [color, alpha] = videoStreams.filter((stream) => stream.nb_read_packets > 1);
  if (!color) return null;
  assertAnimationLimits(color, color.nb_read_packets);

  const hasAlphaStream = alpha?.width === color.width && alpha.height === color.height;
  const source = hasAlphaStream ? `[0:${color.index}][0:${alpha.index}]alphamerge` : `[0:${color.index}]null`;
  const lastDelayMs = 1000 * (await probeLastFrameDuration(inputPath, color.index));
  // With a single pass, ffmpeg would hold every frame in memory until the palette is complete.
  await runFfmpeg([
    ...getInputArguments(inputPath),
    ...toArguments({ filter_complex: `${source},palettegen` }),
    palettePath,
  ]).catch(throwFfmpegRefusal);
  await runFfmpeg([
    ...getInputArguments(inputPath),
    ...getInputArguments(palettePath),
    ...toArguments({
      filter_complex: `${source}[frames];[frames][1:v]paletteuse=dither=bayer:bayer_scale=4`,
      // By default ffmpeg rounds delays to an average frame rate and gives the last frame its predecessor's.
      enc_time_base: MIN_DELAY_MS / 1000,
      final_delay: Math.round(Math.max(MIN_DELAY_MS, lastDelayMs) / DELAY_UNIT_MS),
    }),
    outputPath,
  ]).catch(throwFfmpegRefusal);
  return readFile(outputPath);
}

/** The animation in `bytes` as a GIF without metadata, or null for a still image. */
export async function extractAnimation(
  bytes: Buffer,
  format: ImageFormat,
  directory: string,
): Promise<Buffer | null> {
  switch (format) {
    case 'gif': {
      const gifBytes = stripGifMetadata(bytes);
      return (await countFrames(gifBytes)) > 1 ? gifBytes : null;
    }
    case 'webp':
      if ((await countFrames(bytes)) === 1) return null;
      return openImage(bytes, { animated: true }).gif(GIF_OPTIONS).toBuffer().catch(throwDamagedRefusal);
    case 'apng':
      return encodeGifWithFfmpeg(stripPngMetadata(bytes), directory);
    case 'heif':
      return isHeifSequence(bytes) ? encodeGifWithFfmpeg(bytes, directory) : null;
    case 'jpeg':
    case 'png':
      return null;
  }
}

export async function convertAnimation(gifBytes: Buffer, directory: string): Promise<ConvertedMedia> {
  const { width, height, delay = [] } = await readImageHeader(gifBytes);
  const delaysMs = delay.map((delayMs) => (delayMs < MIN_DELAY_MS ? DEFAULT_DELAY_MS : delayMs));
  const file = describeMediaFile(directory, 'media', 'gif');
  const [frames] = await Promise.all([sampleGifFrames(gifBytes, delaysMs), writeFile(file.path, gifBytes)]);
  const sendCopy = await createSendCopy(file, (outputPath, sizeRatio) =>
    openImage(gifBytes, { animated: true })
      .resize(Math.ceil(width * Math.sqrt(sizeRatio)))
      .gif(GIF_OPTIONS)
      .toFile(outputPath),
  );
  return { mediaType: 'gif', file, sendCopy, width, height, durationMs: sum(delaysMs), frames };
}

import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Fingerprint } from '../../models/fingerprints';
import type { NormalizedMedia } from '../media/normalizeMedia';
import { measureContrast } from '../media/posterFrame';
import { openFrame, type SampledFrame } from '../media/sampleFrames';
import { FRAME_SIDE } from './compareFingerprints';
import { computePerceptualHash, getHashKeys, HASH_INPUT_SIDE } from './perceptualHash';

/** Mid-grey keeps both black and white drawings on a transparent background visible. */
const BACKGROUND_COLOR = '#808080';
const MIN_CONTRAST = 1;
/** JPEG and video codecs preserve luma. The result of `greyscale()` also depends on their subsampled chroma. */
const LUMA_WEIGHTS: [number, number, number] = [0.299, 0.587, 0.114];

function renderGreySquare(frame: SampledFrame, side: number): Promise<Buffer> {
  return openFrame(frame)
    .flatten({ background: BACKGROUND_COLOR })
    .resize(side, side, { fit: 'fill' })
    .recomb([LUMA_WEIGHTS, LUMA_WEIGHTS, LUMA_WEIGHTS])
    .extractChannel(0)
    .raw()
    .toBuffer();
}

async function computeFileDigest(path: string): Promise<string> {
  return createHash('sha256')
    .update(await readFile(path))
    .digest('hex');
}

export async function computeFingerprint(media: NormalizedMedia): Promise<Fingerprint> {
  const [sketch, frames] = await Promise.all([
    renderGreySquare(media.posterFrame, HASH_INPUT_SIDE),
    Promise.all(
      media.frames.map(async (frame) => ({
        timeMs: frame.timeMs,
        pixels: await renderGreySquare(frame, FRAME_SIDE),
      })),
    ),
  ]);
  // Blank samples say nothing about the content, so such media matches only an identical file.
  const isBlank = measureContrast(media.posterFrame) < MIN_CONTRAST;
  const hashKeys = isBlank
    ? [await computeFileDigest(media.file.path)]
    : getHashKeys(computePerceptualHash(sketch));
  return { hashKeys, sketch, frames, aspectRatio: media.width / media.height, durationMs: media.durationMs };
}

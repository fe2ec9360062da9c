import { createDamagedRefusal } from './mediaRefusals';
import type { SampledFrame } from './sampleFrames';

/** A frame below this fraction of the highest contrast is a blank opening or part of a fade-in. */
const MIN_RELATIVE_CONTRAST = 0.5;

/** The standard deviation of the pixels' brightness, from 0 to 128. */
export function measureContrast({ pixels, raw }: SampledFrame): number {
  let total = 0;
  let squareTotal = 0;
  for (let offset = 0; offset < pixels.length; offset += raw.channels) {
    let channelTotal = 0;
    for (let channel = 0; channel < raw.channels; channel++) channelTotal += pixels[offset + channel] ?? 0;
    total += channelTotal;
    squareTotal += channelTotal * channelTotal;
  }
  const pixelCount = raw.width * raw.height;
  const variance = squareTotal / pixelCount - (total / pixelCount) ** 2;
  return Math.sqrt(Math.max(0, variance)) / raw.channels;
}

/** The first frame that is not blank. Throws a `RefusalError` when no frame could be decoded. */
export function selectPosterFrame(frames: SampledFrame[]): SampledFrame {
  const contrasts = frames.map(measureContrast);
  const minContrast = MIN_RELATIVE_CONTRAST * Math.max(...contrasts);
  const posterFrame = frames[contrasts.findIndex((contrast) => contrast >= minContrast)];
  if (!posterFrame) throw createDamagedRefusal();
  return posterFrame;
}

import { countBy, range, sumBy } from 'es-toolkit';

import { type Frame, openFrame, renderFrame } from '../frames';

const THUMBNAIL_SIDE = 160;
/** Excludes white, black and grey, which caption bars and screenshots consist of. */
const MIN_CHROMA = 30;
/** Differences between adjacent pixels, summed over the channels. */
const MAX_FLAT_DIFFERENCE = 6;
const MIN_OUTLINE_DIFFERENCE = 60;
const MIN_COLORED_SHARE = 0.15;
/** Shares of the colored pixels. */
const MIN_FLAT_SHARE = 0.3;
const MIN_OUTLINE_SHARE = 0.09;
const MAX_SHADED_SHARE = 0.33;

function classifyPixel({ pixels, width }: Frame, index: number): 'grey' | 'flat' | 'shaded' | 'outline' {
  const color = [...pixels.subarray(3 * index, 3 * index + 3)];
  if (Math.max(...color) - Math.min(...color) < MIN_CHROMA) return 'grey';
  const getDifference = (otherIndex: number) =>
    sumBy(color, (value, channel) => Math.abs(value - (pixels[3 * otherIndex + channel] ?? value)));
  const difference = Math.max(getDifference(index + 1), getDifference(index + width));
  if (difference <= MAX_FLAT_DIFFERENCE) return 'flat';
  return difference < MIN_OUTLINE_DIFFERENCE ? 'shaded' : 'outline';
}

/** Whether `frame` has the flat colors and sharp outlines of a drawing, and little of a photograph's shading. */
export async function isCartoon(frame: Frame): Promise<boolean> {
  const thumbnail = await renderFrame(
    openFrame(frame).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'fill', kernel: 'linear' }),
  );
  const pixelCount = THUMBNAIL_SIDE ** 2;
  const {
    flat = 0,
    shaded = 0,
    outline = 0,
  } = countBy(range(pixelCount), (index) => classifyPixel(thumbnail, index));
  const coloredCount = flat + shaded + outline;
  return (
    coloredCount >= MIN_COLORED_SHARE * pixelCount &&
    flat >= MIN_FLAT_SHARE * coloredCount &&
    outline >= MIN_OUTLINE_SHARE * coloredCount &&
    shaded <= MAX_SHADED_SHARE * coloredCount
  );
}

import { clamp, range, sum } from 'es-toolkit';

import { type Frame, openFrame } from '../frames';

export const LEVELS_PER_OCTAVE = 3;
const BASE_SIGMA = 1.6;
const MIN_OCTAVE_SIDE = 24;

/** One grey image at one resolution, blurred more at each level. */
export interface Octave {
  width: number;
  height: number;
  /** The side of one of its pixels, in pixels of the first octave. */
  pixelSize: number;
  levels: Float32Array[];
}

export function getLevelSigma(level: number): number {
  return BASE_SIGMA * 2 ** (level / LEVELS_PER_OCTAVE);
}

/** The result is transposed, so that two calls convolve both axes and restore the orientation. */
function convolveRows(values: Float32Array, width: number, kernel: Float32Array): Float32Array {
  const height = values.length / width;
  const radius = (kernel.length - 1) / 2;
  const output = new Float32Array(values.length);
  const paddedRow = new Float32Array(width + 2 * radius);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < paddedRow.length; x++)
      paddedRow[x] = values[y * width + clamp(x - radius, 0, width - 1)] ?? 0;
    for (let x = 0; x < width; x++) {
      // The kernel is symmetric, so each weight serves two samples.
      let total = (paddedRow[x + radius] ?? 0) * (kernel[radius] ?? 0);
      for (let tap = 0; tap < radius; tap++) {
        total += ((paddedRow[x + tap] ?? 0) + (paddedRow[x + 2 * radius - tap] ?? 0)) * (kernel[tap] ?? 0);
      }
      output[x * height + y] = total;
    }
  }
  return output;
}

// sharp blurs to 8 bits, which is too coarse for the differences between adjacent levels.
function applyGaussianBlur(values: Float32Array, width: number, sigma: number): Float32Array {
  const radius = Math.ceil(2.5 * sigma);
  const weights = range(-radius, radius + 1).map((offset) => Math.exp(-(offset ** 2) / (2 * sigma ** 2)));
  const kernel = Float32Array.from(weights, (weight) => weight / sum(weights));
  return convolveRows(convolveRows(values, width, kernel), values.length / width, kernel);
}

function buildOctaves(base: Float32Array, width: number, pixelSize: number): Octave[] {
  const height = base.length / width;
  if (width < MIN_OCTAVE_SIDE || height < MIN_OCTAVE_SIDE) return [];
  const levels = [base];
  for (const level of range(1, LEVELS_PER_OCTAVE + 3)) {
    const addedSigma = Math.sqrt(getLevelSigma(level) ** 2 - getLevelSigma(level - 1) ** 2);
    levels.push(applyGaussianBlur(levels.at(-1) ?? base, width, addedSigma));
  }
  const doublyBlurred = levels[LEVELS_PER_OCTAVE] ?? base;
  const halfWidth = Math.floor(width / 2);
  const halved = new Float32Array(halfWidth * Math.floor(height / 2)).map(
    (_, index) => doublyBlurred[2 * (Math.floor(index / halfWidth) * width + (index % halfWidth))] ?? 0,
  );
  return [{ width, height, pixelSize, levels }, ...buildOctaves(halved, halfWidth, pixelSize * 2)];
}

/** The Gaussian scale space of `frame`, resized to about `area` pixels. */
export async function buildScaleSpace(frame: Frame, area: number): Promise<Octave[]> {
  const scale = Math.sqrt(area / (frame.width * frame.height));
  const [width, height] = [Math.ceil(frame.width * scale), Math.ceil(frame.height * scale)];
  const grey = await openFrame(frame).resize(width, height, { fit: 'fill' }).greyscale().raw().toBuffer();
  return buildOctaves(applyGaussianBlur(new Float32Array(grey), width, BASE_SIGMA), width, 1);
}

import { range } from 'es-toolkit';

import type { Frame } from '../frames';
import { buildScaleSpace, getLevelSigma, LEVELS_PER_OCTAVE, type Octave } from './scaleSpace';

/** In grey levels. */
const MIN_CONTRAST = 1.5;
/** The highest squared trace over determinant of a keypoint's Hessian. A point on a plain edge exceeds it. */
const MAX_EDGE_RESPONSE = 12;
const PATCH_SIDE_IN_SIGMAS = 10;
const SAMPLES_PER_SIDE = 16;
const FREQUENCY_COUNT = 8;

const DCT_BASIS = range(FREQUENCY_COUNT).map((frequency) =>
  range(SAMPLES_PER_SIDE).map((index) => Math.cos((Math.PI * frequency * (index + 0.5)) / SAMPLES_PER_SIDE)),
);

/** The 64-bit perceptual hash of the square with side `size` around a keypoint. */
export interface PatchHash {
  x: number;
  y: number;
  size: number;
  highBits: number;
  lowBits: number;
}

interface Keypoint {
  octave: Octave;
  level: number;
  x: number;
  y: number;
  sigma: number;
  contrast: number;
}

/** The offset of the vertex of the parabola through three equally spaced values. */
function interpolatePeak(before: number, peak: number, after: number): number {
  return (before - after) / (2 * (before - 2 * peak + after));
}

function subtractLevels({ levels }: Octave, level: number): Float32Array {
  const [lower, upper] = levels.slice(level, level + 2) as [Float32Array, Float32Array];
  const differences = new Float32Array(lower.length);
  for (let index = 0; index < lower.length; index++)
    differences[index] = (upper[index] ?? 0) - (lower[index] ?? 0);
  return differences;
}

/** The extrema of the difference of Gaussians, which stay on the same spots when a picture is cropped or resized. */
function findKeypoints(octave: Octave, level: number): Keypoint[] {
  const { width, height } = octave;
  const finer = subtractLevels(octave, level - 1);
  const current = subtractLevels(octave, level);
  const coarser = subtractLevels(octave, level + 1);
  const neighbourOffsets = [-1, 1, -width, width, -width - 1, -width + 1, width - 1, width + 1];
  const windowOffsets = [0, ...neighbourOffsets];
  const getValue = (index: number) => current[index] ?? 0;
  const exceedsAll = (index: number, layer: Float32Array, offsets: number[]) =>
    offsets.every((offset) => (getValue(index) - (layer[index + offset] ?? 0)) * getValue(index) > 0);
  const isExtremum = (index: number) =>
    exceedsAll(index, current, neighbourOffsets) &&
    exceedsAll(index, finer, windowOffsets) &&
    exceedsAll(index, coarser, windowOffsets);
  const isOnEdge = (index: number) => {
    const xx = getValue(index - 1) + getValue(index + 1) - 2 * getValue(index);
    const yy = getValue(index - width) + getValue(index + width) - 2 * getValue(index);
    const getSlope = (center: number) => (getValue(center + 1) - getValue(center - 1)) / 2;
    const xy = (getSlope(index + width) - getSlope(index - width)) / 2;
    return (xx + yy) ** 2 >= MAX_EDGE_RESPONSE * (xx * yy - xy ** 2);
  };

  const margin = Math.ceil((getLevelSigma(level + 0.5) * PATCH_SIDE_IN_SIGMAS) / 2);
  const keypoints: Keypoint[] = [];
  for (let y = margin; y < height - margin; y++) {
    for (let x = margin; x < width - margin; x++) {
      const index = y * width + x;
      const value = getValue(index);
      if (Math.abs(value) < MIN_CONTRAST || !isExtremum(index) || isOnEdge(index)) continue;
      keypoints.push({
        octave,
        level,
        x: x + interpolatePeak(getValue(index - 1), value, getValue(index + 1)),
        y: y + interpolatePeak(getValue(index - width), value, getValue(index + width)),
        sigma: getLevelSigma(level + interpolatePeak(finer[index] ?? 0, value, coarser[index] ?? 0)),
        contrast: Math.abs(value),
      });
    }
  }
  return keypoints;
}

function samplePatch({ octave, level, x, y, sigma }: Keypoint): number[][] {
  const values = octave.levels[level - 1] ?? [];
  const offsets = range(SAMPLES_PER_SIDE).map(
    (index) => ((index + 0.5) / SAMPLES_PER_SIDE - 0.5) * sigma * PATCH_SIDE_IN_SIGMAS,
  );
  const interpolate = (position: number, getSample: (index: number) => number) =>
    getSample(Math.floor(position)) * (1 - (position % 1)) + getSample(Math.ceil(position)) * (position % 1);
  return offsets.map((offsetY) =>
    offsets.map((offsetX) =>
      interpolate(y + offsetY, (row) =>
        interpolate(x + offsetX, (column) => values[row * octave.width + column] ?? 0),
      ),
    ),
  );
}

/** The low frequencies of each row, transposed, so that two calls give the two-dimensional DCT. */
function transformRows(rows: number[][]): number[][] {
  return DCT_BASIS.map((basis) =>
    rows.map((row) => row.reduce((total, value, index) => total + value * (basis[index] ?? 0), 0)),
  );
}

function packSigns(coefficients: number[]): number {
  return coefficients.reduce((bits, coefficient) => (bits << 1) | Number(coefficient > 0), 0);
}

function hashPatch(keypoint: Keypoint): PatchHash {
  const coefficients = transformRows(transformRows(samplePatch(keypoint))).flat();
  const { pixelSize } = keypoint.octave;
  return {
    x: Math.round(keypoint.x * pixelSize),
    y: Math.round(keypoint.y * pixelSize),
    size: Math.round(keypoint.sigma * PATCH_SIDE_IN_SIGMAS * pixelSize),
    highBits: packSigns(coefficients.slice(0, 32)),
    lowBits: packSigns(coefficients.slice(32)),
  };
}

/** Hashes the `maxCount` most prominent patches of `frame`, in its coordinates when resized to `area` pixels. */
export async function hashPatches(frame: Frame, area: number, maxCount: number): Promise<PatchHash[]> {
  // Weighting by size keeps the small, sharp letters of a caption from displacing the picture's keypoints.
  const getProminence = ({ contrast, sigma, octave }: Keypoint) =>
    Math.sqrt(contrast) * sigma * octave.pixelSize;
  return (await buildScaleSpace(frame, area))
    .flatMap((octave) => range(1, LEVELS_PER_OCTAVE + 1).flatMap((level) => findKeypoints(octave, level)))
    .sort((first, second) => getProminence(second) - getProminence(first))
    .slice(0, maxCount)
    .map(hashPatch);
}

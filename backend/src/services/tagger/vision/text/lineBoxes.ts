import { meanBy, sumBy } from 'es-toolkit';

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 12;
/** The detector marks a shrunken core of each line. This is PaddleOCR's `unclip_ratio`, which undoes that. */
const UNCLIP_RATIO = 1.5;
/** Below this ratio of length to thickness, the principal axis of a region is not its reading direction. */
const MIN_ORIENTED_ASPECT_RATIO = 2;

/** A rectangle around one line of text. `width` runs along `angle`, in radians clockwise from horizontal. */
export interface LineBox {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  angle: number;
}

interface TextPixel {
  x: number;
  y: number;
  probability: number;
}

function findConnectedRegions(probabilities: Float32Array, mapWidth: number): TextPixel[][] {
  const visited = new Uint8Array(probabilities.length);
  const isUnvisitedText = (index: number) =>
    (probabilities[index] ?? 0) > MIN_PIXEL_PROBABILITY && !visited[index];
  const regions: TextPixel[][] = [];
  for (let seed = 0; seed < probabilities.length; seed++) {
    if (!isUnvisitedText(seed)) continue;
    const region: TextPixel[] = [];
    const stack = [seed];
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
      if (!isUnvisitedText(index)) continue;
      visited[index] = 1;
      const column = index % mapWidth;
      region.push({
        x: column + 0.5,
        y: Math.floor(index / mapWidth) + 0.5,
        probability: probabilities[index] ?? 0,
      });
      stack.push(index - mapWidth, index + mapWidth);
      if (column > 0) stack.push(index - 1);
      if (column < mapWidth - 1) stack.push(index + 1);
    }
    regions.push(region);
  }
  return regions;
}

function computePrincipalAngle(region: TextPixel[]): number {
  const meanX = meanBy(region, ({ x }) => x);
  const meanY = meanBy(region, ({ y }) => y);
  const covariance = sumBy(region, ({ x, y }) => (x - meanX) * (y - meanY));
  const varianceDifference = sumBy(region, ({ x, y }) => (x - meanX) ** 2 - (y - meanY) ** 2);
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

function projectRegion(
  region: TextPixel[],
  axisX: number,
  axisY: number,
): { center: number; length: number } {
  let [min, max] = [Infinity, -Infinity];
  for (const { x, y } of region) {
    min = Math.min(min, x * axisX + y * axisY);
    max = Math.max(max, x * axisX + y * axisY);
  }
  return { center: (min + max) / 2, length: max - min + 1 };
}

function encloseRegion(region: TextPixel[], angle: number): LineBox {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = projectRegion(region, cos, sin);
  const across = projectRegion(region, -sin, cos);
  return {
    centerX: along.center * cos - across.center * sin,
    centerY: along.center * sin + across.center * cos,
    width: along.length,
    height: across.length,
    angle,
  };
}

function fitLineBox(region: TextPixel[]): LineBox {
  const upright = encloseRegion(region, 0);
  const oriented = encloseRegion(region, computePrincipalAngle(region));
  const isSlanted =
    oriented.width >= MIN_ORIENTED_ASPECT_RATIO * oriented.height && oriented.height < upright.height;
  const box = isSlanted ? oriented : upright;
  const growth = (UNCLIP_RATIO * box.width * box.height) / (box.width + box.height);
  return { ...box, width: box.width + growth, height: box.height + growth };
}

/** The lines in the detector's row-major map of text `probabilities`, in the map's coordinates. */
export function findLineBoxes(probabilities: Float32Array, mapWidth: number): LineBox[] {
  return findConnectedRegions(probabilities, mapWidth)
    .filter((region) => region.length >= MIN_PIXEL_COUNT)
    .filter((region) => meanBy(region, (pixel) => pixel.probability) >= MIN_MEAN_PROBABILITY)
    .map(fitLineBox);
}

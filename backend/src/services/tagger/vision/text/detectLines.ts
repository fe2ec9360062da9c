import { type Frame, openFrame, renderFrame } from '../frames';
import { findLineBoxes, type LineBox } from './lineBoxes';
import { loadOcrModels, runOcrModel } from './ocrModels';

const DETECTION_AREA = 576 ** 2;
/** A tall screenshot gets more than `DETECTION_AREA`, because its text is lost below this width. */
const MIN_DETECTION_WIDTH = 448;
const MAX_ENLARGEMENT = 1.5;
/** The detector takes only sides that are a multiple of this. */
const SIDE_MULTIPLE = 32;
/** The detector's memory grows with its input, so a tall frame is processed in strips. */
const STRIP_HEIGHT = 32 * SIDE_MULTIPLE;
const STRIP_OVERLAP = 2 * SIDE_MULTIPLE;

function getPadding(side: number): number {
  return Math.ceil(side / SIDE_MULTIPLE) * SIDE_MULTIPLE - side;
}

async function computeTextProbabilities({ pixels, width, height }: Frame): Promise<Float32Array> {
  const { detector } = await loadOcrModels();
  const probabilities = new Float32Array(width * height);
  for (let firstRow = 0; firstRow < height; firstRow += STRIP_HEIGHT) {
    const top = Math.max(0, firstRow - STRIP_OVERLAP);
    const bottom = Math.min(height, firstRow + STRIP_HEIGHT + STRIP_OVERLAP);
    const strip = {
      pixels: pixels.subarray(top * width * 3, bottom * width * 3),
      width,
      height: bottom - top,
    };
    const output = await runOcrModel(detector, strip);
    probabilities.set(output.subarray((firstRow - top) * width), firstRow * width);
  }
  return probabilities;
}

export async function detectLines(frame: Frame): Promise<LineBox[]> {
  const scale = Math.max(
    Math.min(Math.sqrt(DETECTION_AREA / (frame.width * frame.height)), MAX_ENLARGEMENT),
    Math.min(MIN_DETECTION_WIDTH / frame.width, 1),
  );
  const [width, height] = [Math.ceil(frame.width * scale), Math.ceil(frame.height * scale)];
  const input = await renderFrame(
    openFrame(frame)
      .resize(width, height, { fit: 'fill' })
      .extend({ right: getPadding(width), bottom: getPadding(height), extendWith: 'copy' }),
  );
  return findLineBoxes(await computeTextProbabilities(input), input.width).map((box) => ({
    centerX: box.centerX / scale,
    centerY: box.centerY / scale,
    width: box.width / scale,
    height: box.height / scale,
    angle: box.angle,
  }));
}

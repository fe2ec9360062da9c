import type { PictureEvidence, PictureInput } from './evidence';
import { recognizeFormat } from './formats/recognizeFormat';
import { extractFrames, sampleEvenly } from './frames';
import { describeSubjects } from './subjects/describeSubjects';
import { readText } from './text/readText';

export type { PictureEvidence };

const MIN_TEXT_FRAME_COUNT = 3;
/** A subtitle stays on screen for about this long. */
const TEXT_FRAME_INTERVAL_MS = 1500;
const FORMAT_FRAME_COUNT = 2;

export async function analyzePicture(input: PictureInput): Promise<PictureEvidence> {
  const frames = await extractFrames(input);
  const textFrameCount = Math.max(
    MIN_TEXT_FRAME_COUNT,
    Math.ceil((input.durationMs ?? 0) / TEXT_FRAME_INTERVAL_MS),
  );
  const [subjects, text, format] = await Promise.all([
    describeSubjects(frames),
    readText(sampleEvenly(frames, textFrameCount)),
    recognizeFormat(sampleEvenly(frames, FORMAT_FRAME_COUNT)),
  ]);
  return { text, format, ...subjects };
}

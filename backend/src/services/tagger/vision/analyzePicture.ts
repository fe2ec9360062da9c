import type { PictureEvidence, PictureInput } from './evidence';
import { recognizeFormat } from './formats/recognizeFormat';
import { extractFrames, sampleEvenly } from './frames';
import { readText } from './text/readText';

export type { PictureEvidence };

export async function analyzePicture(input: PictureInput): Promise<PictureEvidence> {
  const frames = await extractFrames(input);
  const text = await readText(sampleEvenly(frames, 4));
  const format = await recognizeFormat(sampleEvenly(frames, 2));
  return { text, format, objects: [], expressions: [], actions: [] };
}

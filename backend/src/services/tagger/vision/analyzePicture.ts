import { getInputArguments, runFfmpeg } from '../../media/ffmpeg';
import { recognizeText } from '../recognizeText';
import type { PictureEvidence, PictureInput } from './evidence';

export type { PictureEvidence };

async function getStillPath({ path, mediaType }: PictureInput): Promise<string> {
  if (mediaType !== 'video') return path;
  await runFfmpeg([...getInputArguments(path), '-frames:v', '1', `${path}.png`]);
  return `${path}.png`;
}

export async function analyzePicture(input: PictureInput): Promise<PictureEvidence> {
  const text = await recognizeText(await getStillPath(input));
  return { text, format: null, objects: [], expressions: [], actions: [] };
}

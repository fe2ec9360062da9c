import type { Meme } from '@quipstash/core/models/meme';

import { interpretMeme, type MemeFacts, type MemeInterpretation } from './interpretMeme';
import { analyzePicture } from './vision/analyzePicture';
import type { PictureInput } from './vision/evidence';

/** Increment when a model or the vocabulary changes, so that the memes tagged earlier can be found. */
const TAGGER_VERSION = 1;

export type MemeInput = MemeFacts & PictureInput;

export interface MemeAnalysis extends MemeInterpretation, Pick<Meme, 'text'> {
  taggerVersion: number;
}

export async function analyzeMeme(input: MemeInput): Promise<MemeAnalysis> {
  const picture = await analyzePicture(input);
  return { ...(await interpretMeme(input, picture)), text: picture.text, taggerVersion: TAGGER_VERSION };
}

import type { Meme, Tag } from '@quipstash/core/models/meme';
import { clamp, once } from 'es-toolkit';

import type { Embedding } from '../../models/embeddings';
import { getInputArguments, runFfmpeg } from '../media/ffmpeg';
import { computeSimilarity, embedTexts } from './embedding';
import { recognizeText } from './recognizeText';
import { VOCABULARY } from './vocabulary';

const TAGGER_VERSION = 1;
const MIN_TAG_COUNT = 3;
const MAX_TAG_COUNT = 12;
const MIN_CONFIDENCE = 0.5;

export interface MemeInput extends Pick<Meme, 'mediaType' | 'durationMs' | 'title' | 'rejectedLabels'> {
  /** A normalized media file, in a temporary directory that the tagger may write to. */
  path: string;
  /** The captions of a made meme. */
  captionText: string;
}

export interface MemeAnalysis extends Pick<Meme, 'tags' | 'text' | 'relatedWords'> {
  taggerVersion: number;
  embedding: Embedding;
}

const embedVocabulary = once(async () => {
  const entries = (['mood', 'situation', 'topic'] as const).flatMap((category) =>
    Object.entries(VOCABULARY[category]).map(([label, example]) => ({ label, category, example })),
  );
  const vectors = await embedTexts(entries.map(({ label, example }) => `${label}. ${example}`));
  return entries.map(({ label, category }, index) => ({ label, category, vector: vectors[index] ?? [] }));
});

async function getStillPath({ path, mediaType }: MemeInput): Promise<string> {
  if (mediaType !== 'video') return path;
  await runFfmpeg([...getInputArguments(path), '-frames:v', '1', `${path}.png`]);
  return `${path}.png`;
}

export async function analyzeMeme(input: MemeInput): Promise<MemeAnalysis> {
  const text = await recognizeText(await getStillPath(input));
  const textIndexed = `${input.title ?? ''} ${text}`.replace(/\s+/g, ' ').trim() || 'reaction';
  const [vector = []] = await embedTexts([textIndexed]);
  const tags: Tag[] = (await embedVocabulary())
    .filter(({ label }) => !input.rejectedLabels.includes(label))
    .map((entry) => ({
      label: entry.label,
      category: entry.category,
      confidence: clamp(computeSimilarity(vector, entry.vector), 0, 1),
    }))
    .sort((first, second) => second.confidence - first.confidence)
    .filter((tag, index) => index < MIN_TAG_COUNT || tag.confidence >= MIN_CONFIDENCE)
    .slice(0, MAX_TAG_COUNT);
  return { tags, text, relatedWords: [], taggerVersion: TAGGER_VERSION, embedding: { vector, textIndexed } };
}

import type { Meme, Tag } from '@quipstash/core/models/meme';
import { compact } from 'es-toolkit';

import type { Embedding } from '../../models/embeddings';
import { analyzeText } from './analyzeText';
import { findRelatedWords } from './findRelatedWords';
import { combineEvidence, selectTags } from './mergeTags';
import { findConceptTags } from './sources/findConceptTags';
import { findImpliedTags } from './sources/findImpliedTags';
import { findMoodTags } from './sources/findMoodTags';
import { findPictureTags } from './sources/findPictureTags';
import { getPlainTags } from './sources/getPlainTags';
import type { KnownFormat, PictureEvidence } from './vision/evidence';

const MIN_DESCRIBED_CONFIDENCE = 0.3;

export interface MemeFacts extends Pick<Meme, 'mediaType' | 'title' | 'rejectedLabels'> {
  /** The captions of a made meme. */
  captionText: string;
}

export interface MemeInterpretation extends Pick<Meme, 'tags' | 'relatedWords'> {
  embedding: Embedding;
}

function buildDescription(wording: string, format: KnownFormat | null, tags: Tag[]): string {
  const labels = tags.filter((tag) => tag.confidence >= MIN_DESCRIBED_CONFIDENCE).map((tag) => tag.label);
  return compact([wording, format?.usedFor, format?.shows, labels.join(', ')]).join('. ');
}

/** Turns what is known about a meme into its tags, related words and vector. */
export async function interpretMeme(meme: MemeFacts, picture: PictureEvidence): Promise<MemeInterpretation> {
  const isAllowed = (tag: Tag) => !meme.rejectedLabels.includes(tag.label);
  const wording = await analyzeText(compact([meme.title, meme.captionText, picture.text]).join('\n'));
  const directTags = combineEvidence([
    ...findConceptTags(wording),
    ...findMoodTags(wording),
    ...findPictureTags(picture),
  ]).filter(isAllowed);
  const candidateTags = combineEvidence([...directTags, ...findImpliedTags(directTags)]).filter(isAllowed);
  const tags = selectTags(candidateTags, getPlainTags(meme.mediaType, picture.text !== '').filter(isAllowed));

  const description = await analyzeText(buildDescription(wording.text, picture.format, tags));
  const relatedWords = findRelatedWords(
    { description, candidateTags, format: picture.format },
    [picture.text, ...tags.map((tag) => tag.label), ...meme.rejectedLabels].join(' '),
  );
  return {
    tags,
    relatedWords,
    embedding: { vector: description.sentenceVector, textIndexed: description.text },
  };
}

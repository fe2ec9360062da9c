import type { Meme, Tag } from '@quipstash/core/models/meme';
import { compact } from 'es-toolkit';

import type { Embedding } from '../../models/embeddings';
import { analyzeText } from './analyzeText';
import { findRelatedWords } from './findRelatedWords';
import { countKnownWords } from './lexicon';
import { combineEvidence, selectTags } from './mergeTags';
import { findCatchphraseTags } from './sources/findCatchphraseTags';
import { findConceptTags } from './sources/findConceptTags';
import { findImpliedTags } from './sources/findImpliedTags';
import { findMoodTags } from './sources/findMoodTags';
import { findPictureTags } from './sources/findPictureTags';
import { getPlainTags } from './sources/getPlainTags';
import type { KnownFormat, PictureEvidence } from './vision/evidence';

const MIN_DESCRIBED_CONFIDENCE = 0.3;
/** Letters of a script such as Chinese. */
const CASELESS_WORD = /\p{Lo}{3}/u;

export interface MemeFacts extends Pick<Meme, 'mediaType' | 'title' | 'rejectedLabels'> {
  /** The captions of a made meme. */
  captionText: string;
}

export interface MemeInterpretation extends Pick<Meme, 'tags' | 'relatedWords'> {
  embedding: Embedding;
}

/** Stands in for the caption of a meme that has none. */
function describePicture(format: KnownFormat | null, tags: Tag[]): string {
  const labels = tags.filter((tag) => tag.confidence >= MIN_DESCRIBED_CONFIDENCE).map((tag) => tag.label);
  return compact([format?.shows, ...labels]).join(', ');
}

/** Turns what is known about a meme into its tags, related words and vector. */
export async function interpretMeme(meme: MemeFacts, picture: PictureEvidence): Promise<MemeInterpretation> {
  const isAllowed = (tag: Tag) => !meme.rejectedLabels.includes(tag.label);
  const hasCaption = countKnownWords(picture.text) > 0 || CASELESS_WORD.test(picture.text);
  const wording = await analyzeText(compact([meme.title, meme.captionText, picture.text]).join('\n'));
  const directTags = combineEvidence([
    ...findConceptTags(wording),
    ...findMoodTags(wording),
    ...findCatchphraseTags(wording),
    ...findPictureTags(picture, hasCaption),
  ]).filter(isAllowed);
  const candidateTags = combineEvidence([...directTags, ...findImpliedTags(directTags)]).filter(isAllowed);
  const tags = selectTags(candidateTags, getPlainTags(meme.mediaType, picture, hasCaption).filter(isAllowed));

  const description = await analyzeText(
    compact([
      wording.text,
      picture.format?.usedFor,
      !hasCaption && describePicture(picture.format, tags),
    ]).join('. '),
  );
  const relatedWords = findRelatedWords(
    { description, candidateTags, picture },
    [picture.text, ...tags.map((tag) => tag.label), ...meme.rejectedLabels].join(' '),
  );
  return {
    tags,
    relatedWords,
    embedding: { vector: description.sentenceVector, textIndexed: description.text },
  };
}

import type { Meme } from '@quipstash/core/models/meme';

export interface PictureInput extends Pick<Meme, 'mediaType' | 'durationMs'> {
  /** A normalized JPEG, PNG, GIF or MP4 file, in a temporary directory that the tagger may write to. */
  path: string;
}

/** A well-known meme format. The descriptions are model-labelled. */
export interface KnownFormat {
  name: string;
  /** What the picture shows. */
  shows: string;
  /** What people say with it. */
  usedFor: string;
  topics: string[];
  moods: string[];
  situations: string[];
}

export interface ScoredLabel {
  /** Lower case, in the words that people search with. */
  label: string;
  /** From 0 to 1: a rough probability that the label is true. Below 0.5 it is only a hint for search. */
  confidence: number;
}

/** What the pixels of a meme say. Every list is sorted by descending confidence. */
export interface PictureEvidence {
  /** The lines of text in reading order, separated by line feeds. */
  text: string;
  format: KnownFormat | null;
  /** Who and what is in the picture, such as "cat" or "woman". */
  objects: ScoredLabel[];
  /** The moods that faces express, such as "happy". */
  expressions: ScoredLabel[];
  /** What people visibly do, such as "smiling" or "yelling". */
  actions: ScoredLabel[];
}

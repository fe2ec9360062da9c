import type { MediaType } from '@quipstash/core/models/meme';

import type { MediaFile, Size } from './mediaFile';
import type { SampledFrame } from './sampleFrames';

/** `width` and `height` are the displayed size. */
export interface ConvertedMedia extends Size {
  mediaType: MediaType;
  /** JPEG, PNG, GIF or H.264 MP4: displayed upright and without metadata. */
  file: MediaFile;
  /** A smaller copy with the same mime type, when `file` exceeds `MAX_SEND_BYTES`. */
  sendCopy: MediaFile | null;
  /** Null for a still image. */
  durationMs: number | null;
  frames: SampledFrame[];
}

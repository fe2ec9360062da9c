import type { ObjectResult, ObjectType } from '@vladmandic/human';

import type { ScoredLabel } from '../evidence';

const DEFAULT_MIN_SCORE = 0.5;
/** The detector is right about these classes at lower scores. */
const MIN_SCORE_BY_CLASS: Partial<Record<ObjectType, number>> = { cat: 0.3, tie: 0.4 };
/** The confidence of a detection at its minimum score. The detector's scores are lower than its precision. */
const BASE_CONFIDENCE = 0.6;
const MAX_CONFIDENCE = 0.95;

/** The detector gives these classes to the round and flat shapes of cartoons. */
const UNRELIABLE_CLASSES: ObjectType[] = [
  'bowl',
  'clock',
  'frisbee',
  'kite',
  'mouse',
  'sports ball',
  'stop sign',
  'surfboard',
  'teddy bear',
  'traffic light',
  'vase',
];

const LABEL_BY_CLASS: Partial<Record<ObjectType, string>> = {
  'cell phone': 'phone',
  'dining table': 'table',
  'potted plant': 'plant',
};

export function labelObject({ label, score }: Pick<ObjectResult, 'label' | 'score'>): ScoredLabel[] {
  const margin = score - (MIN_SCORE_BY_CLASS[label] ?? DEFAULT_MIN_SCORE);
  if (margin < 0 || UNRELIABLE_CLASSES.includes(label)) return [];
  return [
    { label: LABEL_BY_CLASS[label] ?? label, confidence: Math.min(BASE_CONFIDENCE + margin, MAX_CONFIDENCE) },
  ];
}

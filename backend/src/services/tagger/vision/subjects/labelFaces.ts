import type { Emotion } from '@vladmandic/human';

import type { ScoredLabel } from '../evidence';
import type { Expression, Face } from './runHuman';

/** face-api's classifier is the more accurate. Human's tempers its confident mistakes. */
const FACE_API_WEIGHT = 0.7;
const MIN_GENDER_SCORE = 0.5;
const MAX_BABY_AGE = 3;
const MAX_KID_AGE = 12;
const AGE_CONFIDENCE = 0.7;
const GENDER_CONFIDENCE = 0.85;
/** The gap between the lips, as a fraction of the height of the face. */
const OPEN_MOUTH_GAP = 0.05;
const WIDE_OPEN_MOUTH_GAP = 0.1;
/** Indexes into MediaPipe's face mesh. */
const LANDMARKS = { upperLip: 13, lowerLip: 14, forehead: 10, chin: 152 };

const CLASSES_BY_MOOD = {
  happy: { faceApi: 'happy', human: 'happy' },
  sad: { faceApi: 'sad', human: 'sad' },
  angry: { faceApi: 'angry', human: 'angry' },
  scared: { faceApi: 'fearful', human: 'fear' },
  disgusted: { faceApi: 'disgusted', human: 'disgust' },
  shocked: { faceApi: 'surprised', human: 'surprise' },
} satisfies Record<string, { faceApi: Expression; human: Emotion }>;

type FacialMood = keyof typeof CLASSES_BY_MOOD;

/** Scales the classifiers' probabilities, which are overconfident, to about each label's measured precision. */
const RELIABILITY_BY_LABEL = {
  happy: 0.85,
  shocked: 0.9,
  angry: 0.7,
  scared: 0.7,
  sad: 0.55,
  disgusted: 0.55,
  excited: 0.5,
  smiling: 0.85,
  laughing: 0.45,
  yelling: 0.55,
};

function scoreLabel(label: keyof typeof RELIABILITY_BY_LABEL, probability: number): ScoredLabel {
  return { label, confidence: RELIABILITY_BY_LABEL[label] * probability };
}

function getMoodProbability(face: Face, mood: FacialMood): number {
  const { faceApi, human } = CLASSES_BY_MOOD[mood];
  const humanScore = face.emotion?.find(({ emotion }) => emotion === human)?.score ?? 0;
  return FACE_API_WEIGHT * face.expression[faceApi] + (1 - FACE_API_WEIGHT) * humanScore;
}

function measureDistance({ mesh }: Face, firstIndex: number, secondIndex: number): number {
  const [firstX, firstY] = mesh[firstIndex] ?? [0, 0];
  const [secondX, secondY] = mesh[secondIndex] ?? [0, 0];
  return Math.hypot(firstX - secondX, firstY - secondY);
}

function hasMouthGap(face: Face, minGap: number): boolean {
  const faceHeight = measureDistance(face, LANDMARKS.forehead, LANDMARKS.chin);
  return measureDistance(face, LANDMARKS.upperLip, LANDMARKS.lowerLip) >= minGap * faceHeight;
}

export function labelPerson({ age, gender, genderScore = 0 }: Face): ScoredLabel[] {
  if (age === undefined) return [];
  if (age <= MAX_BABY_AGE) return [{ label: 'baby', confidence: AGE_CONFIDENCE }];
  if (age <= MAX_KID_AGE) return [{ label: 'kid', confidence: AGE_CONFIDENCE }];
  if (genderScore < MIN_GENDER_SCORE) return [];
  return [{ label: gender === 'female' ? 'woman' : 'man', confidence: GENDER_CONFIDENCE }];
}

export function labelMoods(face: Face): ScoredLabel[] {
  const moods = Object.keys(CLASSES_BY_MOOD) as FacialMood[];
  const labels = moods.map((mood) => scoreLabel(mood, getMoodProbability(face, mood)));
  if (hasMouthGap(face, OPEN_MOUTH_GAP))
    labels.push(scoreLabel('excited', getMoodProbability(face, 'happy')));
  return labels;
}

export function labelActions(face: Face): ScoredLabel[] {
  const happiness = getMoodProbability(face, 'happy');
  const labels = [scoreLabel('smiling', happiness)];
  if (hasMouthGap(face, OPEN_MOUTH_GAP)) labels.push(scoreLabel('laughing', happiness));
  if (hasMouthGap(face, WIDE_OPEN_MOUTH_GAP)) labels.push(scoreLabel('yelling', 1 - happiness));
  return labels;
}

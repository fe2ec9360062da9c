import { groupBy, orderBy, round, sumBy } from 'es-toolkit';

import type { PictureEvidence, ScoredLabel } from '../evidence';
import { type Frame, sampleEvenly } from '../frames';
import { isCartoon } from './isCartoon';
import { labelActions, labelMoods, labelPerson } from './labelFaces';
import { labelObject } from './labelObjects';
import { type Detections, runHuman } from './runHuman';

const KEY_FRAME_COUNT = 2;
const MIN_CONFIDENCE = 0.3;
/** A reaction peaks in a part of a clip, but one frame alone may be a blink or a spoken vowel. */
const PEAK_FRAME_SHARE = 1 / 3;
const CARTOON_LABEL: ScoredLabel = { label: 'cartoon', confidence: 0.7 };

type SubjectEvidence = Pick<PictureEvidence, 'objects' | 'expressions' | 'actions'>;

function sortByConfidence(labels: ScoredLabel[]): ScoredLabel[] {
  return orderBy(labels, ['confidence'], ['desc']);
}

/** Gives each label the mean of its `peakCount` highest confidences. A missing one counts as 0. */
function poolLabels(labels: ScoredLabel[], peakCount: number): ScoredLabel[] {
  const pooledLabels = Object.entries(groupBy(sortByConfidence(labels), ({ label }) => label)).map(
    ([label, group]) => ({
      label,
      confidence: round(sumBy(group.slice(0, peakCount), ({ confidence }) => confidence) / peakCount, 2),
    }),
  );
  return sortByConfidence(pooledLabels).filter(({ confidence }) => confidence >= MIN_CONFIDENCE);
}

export function summarizeDetections(detectionsByFrame: Detections[]): SubjectEvidence {
  const faces = detectionsByFrame.flatMap((detections) => detections.faces);
  const objects = detectionsByFrame.flatMap((detections) => detections.objects);
  const peakCount = Math.ceil(PEAK_FRAME_SHARE * detectionsByFrame.length);
  return {
    objects: poolLabels([...faces.flatMap(labelPerson), ...objects.flatMap(labelObject)], 1),
    expressions: poolLabels(faces.flatMap(labelMoods), peakCount),
    actions: poolLabels(faces.flatMap(labelActions), peakCount),
  };
}

export async function describeSubjects(frames: Frame[]): Promise<SubjectEvidence> {
  const keyFrames = sampleEvenly(frames, KEY_FRAME_COUNT);
  const [detectionsByFrame, cartoonFlags] = await Promise.all([
    Promise.all(frames.map((frame) => runHuman(frame, keyFrames.includes(frame)))),
    Promise.all(keyFrames.map(isCartoon)),
  ]);
  const evidence = summarizeDetections(detectionsByFrame);
  if (cartoonFlags.includes(false)) return evidence;
  return { ...evidence, objects: sortByConfidence([...evidence.objects, CARTOON_LABEL]) };
}

import { once as waitForEvent } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { Config, FaceResult, ObjectResult } from '@vladmandic/human';
import { Mutex } from 'es-toolkit';

import { type Frame, openFrame, renderFrame } from '../frames';

const INPUT_SIDE = 512;

const BASE_CONFIG: Partial<Config> = {
  // Consecutive inputs are unrelated pictures, so no result may be reused.
  cacheSensitivity: 0,
  filter: { enabled: false },
  gesture: { enabled: false },
  body: { enabled: false },
  hand: { enabled: false },
  face: {
    // Below this confidence, most faces are drawings or animals, whose expressions the models misread.
    detector: { maxDetected: 3, minConfidence: 0.75 },
    iris: { enabled: false },
    emotion: { minConfidence: 0 },
  },
  object: { enabled: true, minConfidence: 0.3 },
};

export type Expression = 'neutral' | 'happy' | 'sad' | 'angry' | 'fearful' | 'disgusted' | 'surprised';

export interface Face extends FaceResult {
  /** The probabilities from face-api's classifier. */
  expression: Record<Expression, number>;
}

export interface Detections {
  faces: Face[];
  objects: ObjectResult[];
}

const mutex = new Mutex();
let worker: Worker | undefined;

/**
 * Detects the faces in `frame` with their expressions. `isKeyFrame` adds the slower models: age, gender and objects.
 *
 * The Human library has its own thread, which uses the second CPU. It also cannot share globals with the embedding
 * model: that brings an older TensorFlow.js, whose backend lacks a kernel of the object detector.
 */
export async function runHuman(frame: Frame, isKeyFrame: boolean): Promise<Detections> {
  // The object detector would stretch any other shape.
  const square = await renderFrame(openFrame(frame).resize(INPUT_SIDE, INPUT_SIDE, { fit: 'contain' }));
  const config: Partial<Config> = {
    face: { description: { enabled: isKeyFrame } },
    object: { enabled: isKeyFrame },
  };
  await mutex.acquire();
  try {
    worker ??= new Worker(new URL('humanWorker.js', import.meta.url), { workerData: BASE_CONFIG });
    worker.ref();
    worker.postMessage({ frame: square, config });
    const [detections] = await waitForEvent(worker, 'message');
    return detections;
  } catch (error) {
    // An error ends the thread, so the next call starts another.
    worker = undefined;
    throw error;
  } finally {
    worker?.unref();
    mutex.release();
  }
}

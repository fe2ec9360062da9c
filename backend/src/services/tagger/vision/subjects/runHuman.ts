import { once as waitForEvent } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { Config, Result } from '@vladmandic/human';
import { Mutex } from 'es-toolkit';

import { type Frame, openFrame, renderFrame } from '../frames';

const INPUT_SIDE = 512;

const BASE_CONFIG: Partial<Config> = {
  // Consecutive inputs are unrelated pictures, so no result may be reused.
  cacheSensitivity: 0,
  filter: { enabled: false },
  gesture: { enabled: false },
  body: { enabled: false },
  face: {
    detector: { maxDetected: 3, minConfidence: 0.3 },
    iris: { enabled: false },
    emotion: { minConfidence: 0 },
  },
  hand: { maxDetected: 2, minConfidence: 0.2 },
  object: { enabled: true, minConfidence: 0.3 },
};

export type Detector = 'face' | 'emotion' | 'description' | 'hand' | 'object';
export type Detections = Pick<Result, 'face' | 'hand' | 'object'>;

const mutex = new Mutex();
let worker: Worker | undefined;

/**
 * Runs `detectors` of the Human library on `frame`, padded to a square so that nothing is stretched.
 *
 * Human has its own thread, which uses the second CPU. It also cannot share globals with the embedding
 * model: that brings an older TensorFlow.js, whose backend lacks a kernel of the object detector.
 */
export async function runHuman(frame: Frame, detectors: Detector[]): Promise<Detections> {
  const square = await renderFrame(openFrame(frame).resize(INPUT_SIDE, INPUT_SIDE, { fit: 'contain' }));
  const getSwitch = (detector: Detector) => ({ enabled: detectors.includes(detector) });
  const config: Partial<Config> = {
    face: { ...getSwitch('face'), emotion: getSwitch('emotion'), description: getSwitch('description') },
    hand: getSwitch('hand'),
    object: getSwitch('object'),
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

// The worker thread of runHuman.ts. It is JavaScript because Node loads it without a compiler in tests.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, sep } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parentPort, workerData } from 'node:worker_threads';

import { io, tensor3d } from '@tensorflow/tfjs-core';

async function readModel(url) {
  const model = JSON.parse(await readFile(new URL(url), 'utf8'));
  const weights = new Uint8Array(await readFile(new URL(model.weightsManifest[0].paths[0], url)));
  return io.getModelArtifactsForJSONSync(model, io.getWeightSpecs(model.weightsManifest), weights.buffer);
}

// Human's default build needs TensorFlow's native addon, and its export map omits the WebAssembly build.
const require = createRequire(import.meta.url);
const buildDirectory = dirname(require.resolve('@vladmandic/human'));
const { Human } = require(join(buildDirectory, 'human.node-wasm.js'));

// Without that addon, TensorFlow.js has no loader for file: URLs.
io.registerLoadRouter((url) => ({ load: () => readModel(url) }));

const human = new Human({
  ...workerData,
  backend: 'wasm',
  wasmPath: dirname(require.resolve('@tensorflow/tfjs-backend-wasm')) + sep,
  modelBasePath: pathToFileURL(join(buildDirectory, '../models/')).href,
});
await human.load();

parentPort.on('message', async ({ frame, config }) => {
  const input = tensor3d(new Float32Array(frame.pixels), [frame.height, frame.width, 3]);
  const { face, hand, object, error } = await human.detect(input, config);
  input.dispose();
  if (error) throw new Error(`Human.detect failed: ${error}`);
  parentPort.postMessage({ face, hand, object });
});

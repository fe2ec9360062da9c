// The worker thread of runHuman.ts. It is JavaScript because Node loads it without a compiler in tests.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, sep } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parentPort, workerData } from 'node:worker_threads';

import { expandDims, image, io, tensor3d, tidy } from '@tensorflow/tfjs-core';
import faceApi from '@vladmandic/face-api/dist/face-api.node-wasm.js';

const EXPRESSION_INPUT_SIZE = [112, 112];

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
await faceApi.nets.faceExpressionNet.loadFromDisk(
  join(require.resolve('@vladmandic/face-api'), '../../model'),
);

/** face-api expects a crop from the eyebrows to below the chin, and the mesh starts at the hairline. */
function getExpressionCrop(mesh) {
  const [xs, ys] = [mesh.map(([x]) => x), mesh.map(([, y]) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
  return new faceApi.Rect(left - 0.08 * width, top + 0.05 * height, 1.16 * width, 1.03 * height);
}

async function classifyExpression(input, mesh) {
  const { top, left, bottom, right } = getExpressionCrop(mesh);
  const [height, width] = input.shape;
  const box = [top / height, left / width, bottom / height, right / width];
  const crop = tidy(() => image.cropAndResize(expandDims(input), [box], [0], EXPRESSION_INPUT_SIZE));
  const probabilities = await faceApi.nets.faceExpressionNet.predictExpressions(crop);
  crop.dispose();
  return probabilities;
}

parentPort.on('message', async ({ frame, config }) => {
  const input = tensor3d(new Float32Array(frame.pixels), [frame.height, frame.width, 3]);
  const { face: faces, object: objects, error } = await human.detect(input, config);
  if (error) throw new Error(`Human.detect failed: ${error}`);
  for (const face of faces) face.expression = await classifyExpression(input, face.mesh);
  input.dispose();
  parentPort.postMessage({ faces, objects });
});

import { range } from 'es-toolkit';

import {
  addScaledVector,
  computeDotProduct,
  normalizeVector,
  projectVector,
  type Vector,
} from '../../src/services/tagger/vectorMath';

const ITERATION_COUNT = 12;

function orthonormalize(vectors: Vector[]): Vector[] {
  const basis: Vector[] = [];
  for (const vector of vectors) {
    const residual = vector.slice();
    for (const axis of basis) addScaledVector(residual, axis, -computeDotProduct(residual, axis));
    basis.push(normalizeVector(residual));
  }
  return basis;
}

/** An orthonormal basis of the subspace in which the centered `samples` vary most, by subspace iteration. */
export function computePrincipalBasis(samples: Vector[], axisCount: number): Vector[] {
  const columns = range(samples[0]?.length ?? 0).map((index) =>
    Float32Array.from(samples, (sample) => sample[index] ?? 0),
  );
  const covariance = columns.map((column) => projectVector(column, columns));
  let basis = orthonormalize(covariance.slice(-axisCount));
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++)
    basis = orthonormalize(basis.map((axis) => projectVector(axis, covariance)));
  return basis;
}

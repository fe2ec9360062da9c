export type Vector = Float32Array;

const INT8_MAX = 127;

/** Over the dimensions of `first`. */
export function computeDotProduct(first: Vector, second: Vector | Int8Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += (first[index] ?? 0) * (second[index] ?? 0);
  return sum;
}

/** Adds `factor` times `addend` to `target` in place. */
export function addScaledVector(target: Vector, addend: Vector, factor: number): void {
  for (let index = 0; index < target.length; index++)
    target[index] = (target[index] ?? 0) + factor * (addend[index] ?? 0);
}

/** Scales `vector` to length 1. A zero vector stays zero. */
export function normalizeVector(vector: Vector): Vector {
  const factor = 1 / (Math.sqrt(computeDotProduct(vector, vector)) || 1);
  return vector.map((value) => value * factor);
}

/** The unit vector from `mean` to `vector`: what sets a text apart from texts in general. */
export function centerVector(vector: Vector, mean: Vector): Vector {
  return normalizeVector(vector.map((value, index) => value - (mean[index] ?? 0)));
}

/** Keeps the direction of `vector` in one byte per dimension. */
export function quantizeVector(vector: Vector): Int8Array {
  const maxMagnitude = vector.reduce((max, value) => Math.max(max, Math.abs(value)), Number.EPSILON);
  return Int8Array.from(vector, (value) => Math.round((value * INT8_MAX) / maxMagnitude));
}

/** The coordinates of `vector` along each axis of `basis`. */
export function projectVector(vector: Vector, basis: Vector[]): Vector {
  return Float32Array.from(basis, (axis) => computeDotProduct(vector, axis));
}

/** Joins the directions of `first` and `second` in one vector, to which each contributes half. */
export function joinVectors(first: Vector, second: Vector): Vector {
  return normalizeVector(Float32Array.of(...normalizeVector(first), ...normalizeVector(second)));
}

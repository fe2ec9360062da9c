import { expect, test } from 'vitest';

import { clampFrame, findFrameIndex, snapFrame } from './geometry';

const CANVAS = { width: 360, height: 200 };
const createFrame = (x, y, width = 100, height = 40) => ({ x, y, width, height });

test('clampFrame stops a frame at the edges', () => {
  expect(clampFrame(createFrame(-30, 500), CANVAS)).toEqual(createFrame(50, 180));
});

test('snapFrame centers only the axis that is near the middle', () => {
  expect(snapFrame(createFrame(175, 60), CANVAS, 7)).toEqual(createFrame(180, 60));
});

test('findFrameIndex prefers a small frame to the large one that covers it', () => {
  expect(
    findFrameIndex([createFrame(100, 100), createFrame(100, 100, 300, 200)], { x: 100, y: 100 }, 10),
  ).toBe(0);
});

test('findFrameIndex accepts a point just outside a frame', () => {
  expect(findFrameIndex([createFrame(100, 100)], { x: 100, y: 128 }, 10)).toBe(0);
});

test('findFrameIndex returns -1 for a point far from every frame', () => {
  expect(findFrameIndex([createFrame(100, 100)], { x: 100, y: 131 }, 10)).toBe(-1);
});

import { stat } from 'node:fs/promises';

import { MAX_SEND_BYTES } from '@quipstash/core/limits';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { generateMedia, transcodeMedia } from '../../support/mediaFixtures';
import { generateAnimatedAvif } from './heifFixtures';
import { normalizeBytes, readPixel } from './normalizeBytes';

const DELAYS_MS = [100, 300, 200];

/** A red square that moves from left to right over a transparent 60 × 20 canvas. */
async function generateMovingSquare(format: 'gif' | 'webp') {
  const squares = DELAYS_MS.map(
    (_, index) => `<rect x="${20 * index}" y="${20 * index}" width="20" height="20" fill="red"/>`,
  );
  const pixels = await sharp(Buffer.from(`<svg width="60" height="60">${squares.join('')}</svg>`))
    .raw()
    .toBuffer();
  return sharp(pixels, { raw: { width: 60, height: 60, channels: 4, pageHeight: 20 } })
    .toFormat(format, { delay: DELAYS_MS })
    .toBuffer();
}

describe.each([
  ['GIF', () => generateMovingSquare('gif')],
  ['WebP', () => generateMovingSquare('webp')],
  [
    'APNG',
    async () =>
      transcodeMedia(await generateMovingSquare('gif'), 'apng', {
        enc_time_base: 0.01,
        final_delay: 0.2,
        plays: 0,
      }),
  ],
])('an animated %s', (_, generateInput) => {
  test('becomes a looping GIF with the same frame delays', async () => {
    const media = await normalizeBytes(await generateInput());

    expect(media).toMatchObject({ mediaType: 'gif', width: 60, height: 20, file: { mime: 'image/gif' } });
    expect(await sharp(media.storedBytes).metadata()).toMatchObject({
      format: 'gif',
      loop: 0,
      delay: DELAYS_MS,
    });
  });

  test('keeps its transparency, without remains of earlier frames', async () => {
    const { storedBytes } = await normalizeBytes(await generateInput());

    expect(await readPixel(storedBytes, 50, 10, 2)).toEqual([1, 0, 0, 1]);
    expect((await readPixel(storedBytes, 10, 10, 2))[3]).toBe(0);
  });
});

test('an animated AVIF keeps its frames and its alpha stream', async () => {
  const { storedBytes } = await normalizeBytes(await generateAnimatedAvif());

  expect(await sharp(storedBytes).metadata()).toMatchObject({ format: 'gif', pages: 5 });
  expect((await readPixel(storedBytes, 10, 30, 3))[3]).toBe(0);
  expect((await readPixel(storedBytes, 50, 30, 3))[3]).toBe(1);
});

test('a GIF loses its comment and is otherwise unchanged', async () => {
  const gif = await generateMovingSquare('gif');
  const input = Buffer.concat([gif.subarray(0, -1), Buffer.from('\x21\xfe\x06Secret\x00\x3b', 'latin1')]);

  expect((await normalizeBytes(input)).storedBytes).toEqual(gif);
});

test('a GIF without a trailer is accepted', async () => {
  const gif = await generateMovingSquare('gif');

  expect((await normalizeBytes(gif.subarray(0, -1))).storedBytes).toEqual(gif);
});

test('a GIF over 10 MB gets a send copy with every frame', async () => {
  const input = await generateMedia('color=gray:s=800x600:r=10:d=4.5,noise=alls=100:allf=t', 'gif');

  const { sendCopy } = await normalizeBytes(input);

  expect(await sharp(sendCopy.path).metadata()).toMatchObject({ format: 'gif', pages: 45 });
  expect((await stat(sendCopy.path)).size).toBeLessThanOrEqual(MAX_SEND_BYTES);
});

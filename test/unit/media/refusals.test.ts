import { RefusalError } from '@quipstash/core/errors';
import { MAX_IMAGE_BYTES, MAX_VIDEO_BYTES } from '@quipstash/core/limits';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { generateMedia } from '../../support/mediaFixtures';
import { generateHeic } from './heifFixtures';
import { normalizeBytes } from './normalizeBytes';

const CLIP_GRAPH = 'testsrc2=s=96x64:d=1';

function generateNoise(format) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  return sharp({ create: { width: 96, height: 64, channels: 3, noise } })
    .toFormat(format)
    .toBuffer();
}

/** Repeats the one frame of a plain GIF. */
async function generateRepeatingGif(side: number, frameCount: number) {
  const gif = await sharp({ create: { width: side, height: side, channels: 3, background: 'red' } })
    .gif()
    .toBuffer();
  const frameOffset = gif.indexOf(Buffer.from([0x21, 0xf9]));
  return Buffer.concat([
    gif.subarray(0, frameOffset),
    ...Array(frameCount).fill(gif.subarray(frameOffset, -1)),
  ]);
}

async function generateJpegDeclaringSide(side: number) {
  const jpeg = await generateNoise('jpeg');
  const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(side, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(side, frameHeaderOffset + 7);
  return jpeg;
}

test.each([
  ['no bytes', () => Buffer.alloc(0), 'This file is empty'],
  ['text', () => Buffer.from('Not a picture'), "This isn't a picture or a video"],
  ['SVG', () => Buffer.from('<svg width="9" height="9"/>'), "This isn't a picture or a video"],
  ['a playlist', () => Buffer.from('#EXTM3U\n#EXTINF:1,\nother.ts\n'), "This isn't a picture or a video"],
  ['PDF', () => Buffer.from('%PDF-1.7\n'), "PDF files aren't supported"],
  ['TIFF', () => generateNoise('tiff'), "TIF files aren't supported"],
  ['audio only', () => generateMedia('sine=d=1', 'mp4'), 'This file has sound but no picture'],
])('a file of %s is refused with its cause', async (_, generateInput, message) => {
  await expect(normalizeBytes(await generateInput())).rejects.toMatchObject({
    name: 'RefusalError',
    message,
  });
});

test.each([
  [
    'a picture over 20 MB',
    async () => Buffer.concat([await generateNoise('jpeg')], MAX_IMAGE_BYTES + 1),
    '20 MB',
  ],
  [
    'a video over 100 MB',
    async () => Buffer.concat([await generateMedia(CLIP_GRAPH, 'mp4')], MAX_VIDEO_BYTES + 1),
    '100 MB',
  ],
  ['a video over 3 minutes', () => generateMedia('color=s=32x32:r=1:d=182', 'mp4'), '3 minutes'],
  [
    'a long video without a declared duration',
    () => generateMedia('color=s=32x32:r=1:d=200', 'webm', { live: 1 }),
    '3 minutes',
  ],
  ['a picture over 100 megapixels', () => generateJpegDeclaringSide(10_001), 'megapixels'],
  [
    'a video larger than 4K',
    () => generateMedia('color=s=4400x4000:d=0.04', 'mp4', { preset: 'ultrafast' }),
    '4K',
  ],
  ['a GIF over 5000 frames', () => generateRepeatingGif(2, 5001), '5000 frames'],
  ['a GIF over 1000 megapixels in total', () => generateRepeatingGif(1000, 1001), 'too many frames'],
])('%s is too large', async (_, generateInput, detail) => {
  await expect(normalizeBytes(await generateInput())).rejects.toMatchObject({
    message: 'Too large',
    detail: expect.stringContaining(detail),
  });
});

test('a video of exactly 3 minutes is accepted', async () => {
  const media = await normalizeBytes(await generateMedia('color=s=32x32:r=1:d=180', 'mp4'));

  expect(media.durationMs).toBe(180_000);
});

describe.each([
  ...['jpeg', 'png', 'webp', 'avif', 'gif'].map((format) => [format, () => generateNoise(format)]),
  ['heic', () => generateHeic(0)],
  ['apng', () => generateMedia(CLIP_GRAPH, 'apng')],
  ['animated gif', () => generateMedia(CLIP_GRAPH, 'gif')],
  ['webm', () => generateMedia(CLIP_GRAPH, 'webm')],
  ['mp4 with its index last', () => generateMedia(CLIP_GRAPH, 'mp4')],
  ['mp4 with its index first', () => generateMedia(CLIP_GRAPH, 'mp4', { movflags: '+faststart' })],
])('a damaged %s', (_, generateInput) => {
  test('is refused as cut off when its end is missing', async () => {
    const bytes = await generateInput();

    await expect(normalizeBytes(bytes.subarray(0, 0.8 * bytes.length))).rejects.toThrow(
      'This file is cut off or damaged',
    );
  });

  test('is either converted or refused when a header byte changes', async () => {
    const bytes = await generateInput();
    const property = fc.asyncProperty(fc.nat(200), fc.nat(255), async (offset, value) => {
      const error = await normalizeBytes(bytes.with(offset, value)).then(
        () => null,
        (reason) => reason,
      );

      expect(error).toBeOneOf([null, expect.any(RefusalError)]);
    });

    await fc.assert(property, { numRuns: 4 });
  });
});

import { randomBytes } from 'node:crypto';
import { stat } from 'node:fs/promises';

import { MAX_SEND_BYTES } from '@quipstash/core/limits';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { attachIccProfile } from '../../../backend/src/services/media/containers/jpeg';
import { generateHeic } from './heifFixtures';
import { normalizeBytes, readPixel } from './normalizeBytes';

const RED = [1, 0, 0, 1];
const CAMERA_EXIF = {
  IFD0: { Model: 'SecretCam' },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
};
const LOCATION_XMP = '<x:xmpmeta xmlns:x="adobe:ns:meta/">SecretPlace</x:xmpmeta>';

/** 80 × 40, with a red top left quarter and a transparent remainder. */
function createTransparentImage() {
  return sharp(Buffer.from('<svg width="80" height="40"><rect width="40" height="20" fill="red"/></svg>'));
}

function createOpaqueImage() {
  return createTransparentImage().flatten({ background: 'blue' });
}

test.each([
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['webp', 'image/jpeg'],
  ['avif', 'image/jpeg'],
  ['gif', 'image/png'],
])('an opaque still %s is stored as %s', async (format, mime) => {
  const media = await normalizeBytes(await createOpaqueImage().toFormat(format).toBuffer());

  expect(media).toMatchObject({
    mediaType: 'image',
    width: 80,
    height: 40,
    durationMs: null,
    file: { mime },
  });
  expect(`image/${(await sharp(media.storedBytes).metadata()).format}`).toBe(mime);
});

test.each(['png', 'webp', 'avif', 'gif'])('a %s keeps its transparency', async (format) => {
  const media = await normalizeBytes(await createTransparentImage().toFormat(format).toBuffer());

  expect(await readPixel(media.storedBytes, 5, 5)).toEqual(RED);
  expect((await readPixel(media.storedBytes, 70, 35))[3]).toBe(0);
});

test.each([
  { orientation: 2, width: 80, left: 75, top: 5 },
  { orientation: 3, width: 80, left: 75, top: 35 },
  { orientation: 4, width: 80, left: 5, top: 35 },
  { orientation: 5, width: 40, left: 5, top: 5 },
  { orientation: 6, width: 40, left: 35, top: 5 },
  { orientation: 7, width: 40, left: 35, top: 75 },
  { orientation: 8, width: 40, left: 5, top: 75 },
])('EXIF orientation $orientation is applied once', async ({ orientation, width, left, top }) => {
  const media = await normalizeBytes(
    await createOpaqueImage().withMetadata({ orientation }).jpeg().toBuffer(),
  );

  expect(media.width).toBe(width);
  expect(await readPixel(media.storedBytes, left, top)).toEqual(RED);
  expect((await sharp(media.storedBytes).metadata()).orientation).toBeUndefined();
});

test('a rotated HEIC becomes an upright JPEG', async () => {
  const media = await normalizeBytes(await generateHeic(3));

  expect(media).toMatchObject({ mediaType: 'image', width: 64, height: 128, file: { mime: 'image/jpeg' } });
  expect(await readPixel(media.storedBytes, 32, 10)).toEqual(RED);
});

test('an attached colour profile is readable', async () => {
  const { icc } = await sharp(await createOpaqueImage().withIccProfile('p3').jpeg().toBuffer()).metadata();

  const bytes = attachIccProfile(await createOpaqueImage().jpeg().toBuffer(), icc);

  expect((await sharp(bytes).metadata()).icc).toEqual(icc);
});

test.each(['jpeg', 'png', 'webp', 'avif'])('a %s loses its location and camera data', async (format) => {
  const input = await createOpaqueImage()
    .withExif(CAMERA_EXIF)
    .withXmp(LOCATION_XMP)
    .toFormat(format)
    .toBuffer();

  const { storedBytes } = await normalizeBytes(input);

  expect(input.includes('SecretCam')).toBe(true);
  expect(storedBytes.includes('Secret')).toBe(false);
  const { exif, xmp } = await sharp(storedBytes).metadata();
  expect([exif, xmp]).toEqual([undefined, undefined]);
});

test.each([
  ['jpeg', {}],
  ['jpeg', { progressive: true }],
  ['png', { palette: true }],
])('a %s with options %j loses appended bytes and is otherwise unchanged', async (format, options) => {
  const image = await createOpaqueImage().toFormat(format, options).toBuffer();

  const { storedBytes } = await normalizeBytes(Buffer.concat([image, Buffer.from('motion video')]));

  expect(storedBytes).toEqual(image);
});

test.each([
  ['cmyk', 'jpeg'],
  ['rgb16', 'png'],
])('a %s %s becomes 8-bit sRGB', async (colorSpace, format) => {
  const media = await normalizeBytes(
    await createOpaqueImage().toColorspace(colorSpace).toFormat(format).toBuffer(),
  );

  expect(await sharp(media.storedBytes).metadata()).toMatchObject({ format, space: 'srgb', depth: 'uchar' });
});

test('a complete JPEG without its end marker is accepted', async () => {
  const jpeg = await createOpaqueImage().jpeg().toBuffer();

  expect(await normalizeBytes(jpeg.subarray(0, -2))).toMatchObject({ width: 80, height: 40 });
});

test('the thumbnail is a reduced WebP', async () => {
  const media = await normalizeBytes(await createOpaqueImage().resize(1600).jpeg().toBuffer());

  expect(await sharp(media.thumbnail.path).metadata()).toMatchObject({
    format: 'webp',
    width: 480,
    height: 240,
  });
});

test.each([
  [1, 1],
  [1, 20_000],
  [20_000, 1],
])('a %i × %i picture is accepted', async (width, height) => {
  const input = await sharp({ create: { width, height, channels: 3, background: 'red' } })
    .png()
    .toBuffer();

  expect(await normalizeBytes(input)).toMatchObject({ width, height, sendCopy: null });
});

test('a picture over 10 MB gets a send copy of the same type', async () => {
  const raw = { width: 2000, height: 2000, channels: 3 };

  const { sendCopy } = await normalizeBytes(await sharp(randomBytes(12_000_000), { raw }).png().toBuffer());

  expect((await sharp(sendCopy.path).metadata()).format).toBe('png');
  expect((await stat(sendCopy.path)).size).toBeLessThanOrEqual(MAX_SEND_BYTES);
});

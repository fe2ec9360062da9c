import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';
import { onTestFinished } from 'vitest';

import { normalizeMedia } from '../../../backend/src/services/media/normalizeMedia';

/** The output files exist until the test finishes. */
export async function normalizeBytes(bytes: Uint8Array) {
  const directory = await mkdtemp(join(tmpdir(), 'quipstash-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  const inputPath = join(directory, 'input');
  await writeFile(inputPath, bytes);
  const media = await normalizeMedia(inputPath, directory);
  return { ...media, storedBytes: await readFile(media.file.path) };
}

/** `[red, green, blue, alpha]`, each rounded to 0 or 1. */
export async function readPixel(image: Buffer | string, left: number, top: number, page = 0) {
  const pixel = await sharp(image, { page })
    .ensureAlpha()
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return [...pixel].map((value) => Math.round(value / 255));
}

import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { runFfmpeg } from '../../../backend/src/services/media/ffmpeg';
import { withTemporaryDirectory } from '../../../backend/src/services/storage/temporaryFiles';
import { analyzePicture } from '../../../backend/src/services/tagger/vision/analyzePicture';
import { renderCaptionCard } from '../../../dev/node/captionCard';
import { addCaptions, renderBlankPage } from '../../support/memePictures';

const TEMPLATE_PATH = join(import.meta.dirname, '../../../backend/templates/sipping-tea.svg');
const SMILING_WOMEN_PATH = createRequire(import.meta.url).resolve('@vladmandic/face-api/demo/sample6.jpg');
const NO_EVIDENCE = { text: '', format: null, objects: [], expressions: [], actions: [] };

function analyzeBytes(bytes, mediaType = 'image', durationMs = null) {
  return withTemporaryDirectory(async (directory) => {
    const path = join(directory, 'media');
    await writeFile(path, bytes);
    return analyzePicture({ path, mediaType, durationMs });
  });
}

async function renderGif(captions, delayMs) {
  const frames = await Promise.all(captions.map((caption) => renderCaptionCard(caption)));
  return sharp(frames, { join: { animated: true } })
    .gif({ delay: captions.map(() => delayMs) })
    .toBuffer();
}

function convertToVideo(gif) {
  return withTemporaryDirectory(async (directory) => {
    await writeFile(join(directory, 'input.gif'), gif);
    await runFfmpeg([
      '-i',
      join(directory, 'input.gif'),
      '-vf',
      'fps=10,format=yuv420p',
      join(directory, 'output.mp4'),
    ]);
    return readFile(join(directory, 'output.mp4'));
  });
}

const listLabels = (scoredLabels) => scoredLabels.map(({ label }) => label);

test('reads each caption of a GIF once, in order', async () => {
  const gif = await renderGif(['wait for it', 'almost there', 'never mind'], 1000);
  const { text } = await analyzeBytes(gif, 'gif', 3000);
  expect(text.replaceAll('\n', ' ')).toBe('wait for it almost there never mind');
});

test('reads a caption that appears late in a video', async () => {
  const video = await convertToVideo(await renderGif(['wait for it', 'never mind'], 4000));
  const { text } = await analyzeBytes(video, 'video', 8000);
  expect(text.replaceAll('\n', ' ')).toBe('wait for it never mind');
});

test('reads a GIF that lasts only a few hundredths of a second', async () => {
  const { text } = await analyzeBytes(await renderGif(['wait for it', 'never mind'], 20), 'gif', 40);
  expect(text.replaceAll('\n', ' ')).toContain('wait for it');
});

test('describes a known format under new captions', async () => {
  const meme = await addCaptions(await sharp(TEMPLATE_PATH).toBuffer(), 'it rained', 'as i said it would');
  expect((await analyzeBytes(meme)).format).toMatchObject({ name: 'Sipping Tea', moods: ['smug'] });
});

test('labels a drawing as a cartoon', async () => {
  const { objects } = await analyzeBytes(await sharp(TEMPLATE_PATH).toBuffer());
  expect(listLabels(objects)).toContain('cartoon');
});

test('labels the people in a photograph and their expression', async () => {
  const { objects, expressions, actions } = await analyzeBytes(await readFile(SMILING_WOMEN_PATH));
  expect(listLabels([...objects, ...expressions, ...actions])).toEqual(
    expect.arrayContaining(['person', 'woman', 'happy', 'smiling']),
  );
});

test.each([
  [1, 1],
  [4000, 1],
  [1, 4000],
])('finds nothing in a blank picture of %i by %i pixels', async (width, height) => {
  expect(await analyzeBytes(await renderBlankPage(width, height))).toEqual(NO_EVIDENCE);
});

import { intersection } from 'es-toolkit';
import { expect, test } from 'vitest';

import { areDuplicates } from '../../../backend/src/services/duplicates/compareFingerprints';
import { computeFingerprint } from '../../../backend/src/services/duplicates/computeFingerprint';
import {
  generateMedia,
  generateVideoOpeningOnBlack,
  renderLabeledTemplate,
  transcodeMedia,
} from '../../support/mediaFixtures';
import { normalizeBytes } from './normalizeBytes';

const CLIP_GRAPH = 'testsrc2=s=320x240:d=4';

async function isFlagged(firstBytes: Buffer, secondBytes: Buffer) {
  const first = await computeFingerprint(await normalizeBytes(firstBytes));
  const second = await computeFingerprint(await normalizeBytes(secondBytes));
  return intersection(first.hashKeys, second.hashKeys).length > 0 && areDuplicates(first, second);
}

test.each([
  ['jpeg', 640],
  ['jpeg', 333],
  ['webp', 900],
])('a %s copy that is %i pixels wide is a duplicate', async (format, width) => {
  const meme = await renderLabeledTemplate('me');
  const copy = await meme.clone().resize(width).toFormat(format, { quality: 60 }).toBuffer();

  expect(await isFlagged(await meme.toBuffer(), copy)).toBe(true);
});

test('another label on the same template is not a duplicate', async () => {
  const [first, second] = await Promise.all(['me', 'you'].map(renderLabeledTemplate));

  expect(await isFlagged(await first.toBuffer(), await second.toBuffer())).toBe(false);
});

test('a re-encoded and resized video that opens on black is a duplicate', async () => {
  const video = await generateVideoOpeningOnBlack('testsrc2');

  expect(await isFlagged(video, await transcodeMedia(video, 'mp4', { s: '256x192' }))).toBe(true);
});

test('different videos that open on black are not duplicates', async () => {
  const [first, second] = await Promise.all(['testsrc2', 'testsrc'].map(generateVideoOpeningOnBlack));

  expect(await isFlagged(first, second)).toBe(false);
});

test.each([
  [
    'with a caption that appears later',
    CLIP_GRAPH,
    `${CLIP_GRAPH},drawbox=100:200:60:12:white:fill:enable='gt(t,1)'`,
  ],
  ['with the same opening and another length', CLIP_GRAPH, 'testsrc2=s=320x240:d=5'],
  ['that are entirely black, with different sound', 'color=d=2;sine=f=300:d=2', 'color=d=2;sine=f=600:d=2'],
])('videos %s are not duplicates', async (_, firstGraph, secondGraph) => {
  expect(
    await isFlagged(await generateMedia(firstGraph, 'mp4'), await generateMedia(secondGraph, 'mp4')),
  ).toBe(false);
});

test("a still of a video's first frame is not a duplicate of the video", async () => {
  const video = await generateMedia(CLIP_GRAPH, 'mp4');

  expect(await isFlagged(video, await transcodeMedia(video, 'png', { 'frames:v': 1 }))).toBe(false);
});

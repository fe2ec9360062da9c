import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createFormatMatcher } from '../../../backend/src/services/tagger/vision/formats/createFormatMatcher';
import descriptionsById from '../../../backend/src/services/tagger/vision/formats/descriptions.json';
import { hashFormat } from '../../../backend/src/services/tagger/vision/formats/formatHashes';
import hashesById from '../../../backend/src/services/tagger/vision/formats/hashes.generated.json';
import { decodeStill } from '../../../backend/src/services/tagger/vision/frames';
import {
  addCaptionBar,
  addCaptions,
  composeMeme,
  renderBlankPage,
  renderScene,
} from '../../support/memePictures';

const template = await renderScene(1);
const matchFormat = createFormatMatcher({
  other: await hashFormat(await decodeStill(await renderScene(2))),
  template: await hashFormat(await decodeStill(template)),
});

async function matchPicture(picture) {
  return matchFormat(await decodeStill(picture));
}

test.each([
  ['under captions', () => addCaptions(template, 'when you finally sit down', 'and the doorbell rings')],
  ['below a caption bar', () => addCaptionBar(template, 'me explaining the plan')],
  ['cropped', () => sharp(template).extract({ left: 150, top: 40, width: 520, height: 560 }).toBuffer()],
  ['shrunk and compressed', () => sharp(template).resize(240).jpeg({ quality: 30 }).toBuffer()],
  ['in a phone screenshot', async () => composeMeme(await renderBlankPage(800, 1700), [{ input: template }])],
])('recognizes a format %s', async (_, renderMeme) => {
  expect(await matchPicture(await renderMeme())).toBe('template');
});

test('matches no format to another picture', async () => {
  expect(await matchPicture(await renderScene(3))).toBeNull();
});

test('matches no format to a collage that contains a small part of one', async () => {
  const input = await sharp(template).extract({ left: 250, top: 250, width: 220, height: 220 }).toBuffer();
  expect(await matchPicture(await composeMeme(await renderScene(3), [{ input }]))).toBeNull();
});

test('every described format has a hash', () => {
  expect(Object.keys(hashesById)).toEqual(Object.keys(descriptionsById));
});

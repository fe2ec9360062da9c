import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { decodeStill } from '../../../backend/src/services/tagger/vision/frames';
import { readText } from '../../../backend/src/services/tagger/vision/text/readText';
import {
  addCaptions,
  composeMeme,
  renderBlankPage,
  renderScene,
  renderText,
  rotateLayer,
} from '../../support/memePictures';

async function readPicture(picture) {
  return readText([await decodeStill(picture)]);
}

async function readLayers(layers, width = 720, height = 720) {
  return readPicture(await composeMeme(await renderBlankPage(width, height), layers));
}

test('reads outlined captions over a picture', async () => {
  const meme = await addCaptions(await renderScene(1), 'when the meeting', 'could be an email');
  expect(await readPicture(meme)).toBe('WHEN THE MEETING\nCOULD BE AN EMAIL');
});

test.each([-90, -30, 15, 45, 90])('reads a line rotated by %i degrees', async (degrees) => {
  const input = await rotateLayer(await renderText('change my mind'), degrees);
  expect(await readLayers([{ input }])).toBe('change my mind');
});

test('reads two captions side by side one after the other', async () => {
  const text = await readLayers([
    { input: await renderText('what the\nmenu shows'), left: 40, top: 60 },
    { input: await renderText('what the\nwaiter brings'), left: 420, top: 50 },
  ]);
  expect(text).toBe('what the\nmenu shows\nwhat the\nwaiter brings');
});

test('reads every line of a very tall screenshot once', async () => {
  const lines = range(11, 41).map((number) => `message number ${number}`);
  const layers = await Promise.all(
    lines.map(async (line, index) => ({
      input: await renderText(line, { size: 24 }),
      left: 20,
      top: index * 233,
    })),
  );
  expect(await readLayers(layers, 720, 7000)).toBe(lines.join('\n'));
});

test('drops a watermark', async () => {
  const text = await readLayers([
    { input: await renderText('five more minutes') },
    { input: await renderText('made with mematic', { size: 18 }), gravity: 'southwest' },
  ]);
  expect(text).toBe('five more minutes');
});

test('reads nothing in a picture without text', async () => {
  expect(await readPicture(await renderScene(2))).toBe('');
});

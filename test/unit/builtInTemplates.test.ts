import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { readManifest } from '../../backend/src/services/templates/manifest';
import { BUILT_IN_TEMPLATES_DIRECTORY } from '../../dev/node/builtInTemplates';

/** Black text on this grey level has a contrast above 12. */
const MIN_LIGHT_GREY_LEVEL = 200;

const entries = await readManifest(BUILT_IN_TEMPLATES_DIRECTORY);

async function getDarkestGreyLevel(path, { x, y, w, h }) {
  const { width, height } = await sharp(path).metadata();
  const region = {
    left: Math.ceil(x * width),
    top: Math.ceil(y * height),
    width: Math.floor(w * width),
    height: Math.floor(h * height),
  };
  const pixels = await sharp(path).extract(region).greyscale().raw().toBuffer();
  return pixels.reduce((darkest, level) => Math.min(darkest, level));
}

function areOverlapping(first, second) {
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

test('the manifest lists every drawing', async () => {
  const fileNames = (await readdir(BUILT_IN_TEMPLATES_DIRECTORY)).filter((name) => name.endsWith('.svg'));

  expect(entries.map(({ file }) => file).sort()).toEqual(fileNames.sort());
});

describe.each(entries)('$id', ({ file, defaultBoxes }) => {
  const path = join(BUILT_IN_TEMPLATES_DIRECTORY, file);

  test('needs no font and no other file', async () => {
    expect(await readFile(path, 'utf8')).not.toMatch(/<(text|image)\b/);
  });

  test('has no overlapping boxes', () => {
    const overlapping = defaultBoxes.filter((box) =>
      defaultBoxes.some((other) => other !== box && areOverlapping(box, other)),
    );

    expect(overlapping).toEqual([]);
  });

  test.each(defaultBoxes.filter((box) => box.isOnLightPanel))(
    'is light under the box at $x, $y',
    async (box) => {
      expect(await getDarkestGreyLevel(path, box)).toBeGreaterThanOrEqual(MIN_LIGHT_GREY_LEVEL);
    },
  );
});

import { join } from 'node:path';

import { expect, test } from 'vitest';

import { readManifest } from '../../backend/src/services/templates/manifest';
import { buildManifestEntry, writeTemplateDirectory } from '../support/templateDirectory';

const BOX = { x: 0, y: 0, w: 1, h: 0.2 };

async function readEntry(overrides) {
  const [entry] = await readManifest(await writeTemplateDirectory([buildManifestEntry('cat', overrides)]));
  return entry;
}

async function readManifestContent(content) {
  return readManifest(await writeTemplateDirectory(null, { 'templates.json': content }));
}

test('keywords and isOnLightPanel are optional', async () => {
  expect(await readEntry({})).toMatchObject({ keywords: [], defaultBoxes: [{ isOnLightPanel: false }] });
});

test('whitespace in a name is normalized', async () => {
  expect((await readEntry({ name: ' Office\u00a0 cat ' })).name).toBe('Office cat');
});

test('a box that crosses an edge is clipped to the picture', async () => {
  const { defaultBoxes } = await readEntry({ defaultBoxes: [{ x: -0.1, y: 0.8, w: 0.5, h: 0.4 }] });

  expect(defaultBoxes).toMatchObject([{ x: 0, y: 0.8, w: 0.4, h: 0.2 }]);
});

test('a byte order mark is ignored', async () => {
  const entries = await readManifestContent(`\ufeff${JSON.stringify([buildManifestEntry('cat')])}`);

  expect(entries).toMatchObject([{ id: 'cat' }]);
});

test.each([
  ['a missing name', { name: undefined }, /^Entry 1 \("cat"\): name: .*expected string/],
  ['a NUL in a name', { name: 'Cat\0' }, /name: Expected text without control characters/],
  ['a missing id', { id: undefined }, /^Entry 1: id: .*expected string/],
  ['an id with a slash', { id: 'a/b' }, /^Entry 1 \("a\/b"\): id: Expected 1 to 64/],
  ['a file in the parent directory', { file: '../cat.jpg' }, /file: Expected a relative path inside/],
  ['an absolute file path', { file: '/cat.jpg' }, /file: Expected a relative path inside/],
  ['a box in pixels', { defaultBoxes: [{ ...BOX, w: 300 }] }, /defaultBoxes\[0\]\.w: .*fraction.*300/],
  ['a box outside the picture', { defaultBoxes: [{ ...BOX, x: 1 }] }, /defaultBoxes\[0\]: .*no part/],
  ['seven boxes', { defaultBoxes: Array(7).fill(BOX) }, /defaultBoxes: .*6 items/],
])('%s is refused with the entry and the cause', async (_description, overrides, expectedMessage) => {
  await expect(readEntry(overrides)).rejects.toThrow(expectedMessage);
});

test.each([
  ['malformed JSON', '[{"id": ', /templates\.json as UTF-8 JSON/],
  ['Latin-1 text', Buffer.from('["café"]', 'latin1'), /templates\.json as UTF-8 JSON/],
  ['an object', '{}', /^templates\.json: .*expected array/],
  ['an empty array', '[]', /^templates\.json: The array has no entries/],
  ['a null entry', '[null]', /^Entry 1: .*expected object/],
])('a manifest that holds %s is refused', async (_description, content, expectedMessage) => {
  await expect(readManifestContent(content)).rejects.toThrow(expectedMessage);
});

test('a missing directory is refused with its path', async () => {
  const directory = join(await writeTemplateDirectory([]), 'missing');

  await expect(readManifest(directory)).rejects.toThrow(directory);
});

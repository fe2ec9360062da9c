// These tests inspect the output of `npm run build`.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { globSync } from 'tinyglobby';
import { describe, expect, test } from 'vitest';

import { DEMO_ADDRESS, PROJECT_ID } from '../../dev/shared/addresses';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
/** Each occurs in the dev entries' bundles. */
const DEV_MARKERS = [
  DEMO_ADDRESS,
  PROJECT_ID,
  'createLoginToken',
  'setClockOffset',
  'signing-secret-for-the-emulator',
  'inbox.jsonl',
  'Open dev drawer',
  'Practice chat',
  'simulated network',
];

function readBundle(directory) {
  const paths = globSync('**', {
    cwd: join(ROOT_DIRECTORY, directory),
    ignore: 'node_modules',
    absolute: true,
  });
  return Buffer.concat(paths.map((path) => readFileSync(path)));
}

describe.each([
  ['the iOS app', 'frontend/dist/_expo/static/js/ios', 'No memes yet'],
  ['the Android app', 'frontend/dist/_expo/static/js/android', 'No memes yet'],
  ['the functions', 'backend/dist/functions', 'is your Quipstash code'],
  ['the Chrome extension', 'extension/.output/chrome-mv3', 'Save to Quipstash'],
])('the bundle of %s', (_name, directory, productText) => {
  test('holds the product as searchable text', () => {
    expect(readBundle(directory).includes(productText)).toBe(true);
  });

  test('holds no stand-in and no test login', () => {
    const bundle = readBundle(directory);

    expect(DEV_MARKERS.filter((marker) => bundle.includes(marker))).toEqual([]);
  });
});

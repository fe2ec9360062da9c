import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';
import { onTestFinished } from 'vitest';

export function buildManifestEntry(id: string, overrides: object = {}) {
  return {
    id,
    name: `Name of ${id}`,
    file: 'picture.jpg',
    defaultBoxes: [{ x: 0, y: 0, w: 1, h: 0.2 }],
    ...overrides,
  };
}

export function createPlainImage({ width = 60, height = 40, background = 'red' } = {}) {
  return sharp({ create: { width, height, background, channels: 4 } });
}

/** Holds templates.json, picture.jpg and `contentByFileName`. Removed when the test finishes. */
export async function writeTemplateDirectory(
  manifest: unknown,
  contentByFileName: Record<string, Buffer | string> = {},
): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'quipstash-templates-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const files = {
    'templates.json': JSON.stringify(manifest),
    'picture.jpg': await createPlainImage().jpeg().toBuffer(),
    ...contentByFileName,
  };
  for (const [fileName, content] of Object.entries(files))
    await writeFile(join(directory, fileName), content);
  return directory;
}

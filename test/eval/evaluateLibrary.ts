import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { semanticSearchEndpoint } from '@quipstash/core/api/search';
import { HOUR_MS } from '@quipstash/core/clock';
import { packSchema, searchPack } from '@quipstash/core/keyboard/pack';
import type { Meme } from '@quipstash/core/models/meme';
import { execa } from 'execa';
import readExif from 'exif-reader';
import sharp from 'sharp';

import { NO_FILTERS } from '@/services/database/memeReads';
import { PACK_INDEX_PATH } from '@/services/keyboard/packPaths';
import { editMemes } from '@/services/outbox/edits';

import { HeadlessDevice } from '../../dev/node/headlessDevice';
import { createAddress, grantPro } from '../support/backend';
import startBackend from '../support/startBackend';
import { ports } from '../support/testSettings';
import { readJsonLines } from './readJsonLines';

const RESULT_COUNT = 50;

/** Returns each file's name without its extension, by meme id. */
async function importDirectory(device: HeadlessDevice, directory: string): Promise<Map<string, string>> {
  const namesById = new Map<string, string>();
  for (const fileName of await readdir(directory)) {
    namesById.set(await device.saveBytes(await readFile(join(directory, fileName))), parse(fileName).name);
  }
  await device.waitUntilSettled(HOUR_MS);
  const duplicates = (await device.listMemes()).filter((meme) => meme.duplicateOfId !== null);
  await editMemes(
    device.library,
    duplicates.map((meme) => meme.id),
    { type: 'keepDuplicate' },
  );
  await device.waitUntilSettled(HOUR_MS);
  for (const { request, state } of await device.listPendingSaves())
    console.error(`Not imported: ${namesById.get(request.id)}`, state);
  return namesById;
}

async function hasLocationData(device: HeadlessDevice, meme: Meme): Promise<boolean> {
  const path = join(device.directory, await device.library.mediaCache.getLocalPath(meme.mediaKey));
  if (meme.mediaType === 'video') {
    const { stdout } = await execa('ffprobe', ['-show_entries', 'format_tags:stream_tags', path]);
    return /location|xyz/i.test(stdout);
  }
  const { exif, xmp } = await sharp(path).metadata();
  return (exif !== undefined && readExif(exif).GPSInfo !== undefined) || (xmp?.includes('GPS') ?? false);
}

async function runQueries(device: HeadlessDevice, queriesPath: string, namesById: Map<string, string>) {
  const toNames = (memes: { id: string }[]) =>
    memes.slice(0, RESULT_COUNT).map(({ id }) => namesById.get(id));
  await device.library.keyboard.runNow();
  const pack = packSchema.parse(JSON.parse(await device.platform.files.readText(PACK_INDEX_PATH)));
  const online: Record<string, unknown> = {};
  const keyboard: Record<string, unknown> = {};
  for (const { id, query } of await readJsonLines<{ id: string; query: string }>(queriesPath)) {
    const { hits: semanticHits } = await device.platform.server.api.call(semanticSearchEndpoint, { query });
    online[id] = toNames(
      await device.library.searchMemes({ query, filters: NO_FILTERS, limit: RESULT_COUNT, semanticHits }),
    );
    keyboard[id] = toNames(searchPack(pack, query));
  }
  return { online, keyboard };
}

/** Imports and tags `media/` as one Pro user, then answers `queries.jsonl` if the set has it. */
export async function evaluateLibrary(setDirectory: string) {
  const stopBackend = await startBackend();
  const device = new HeadlessDevice(ports);
  try {
    await device.signIn(createAddress());
    await grantPro(device.library.userId);
    const namesById = await importDirectory(device, join(setDirectory, 'media'));
    const memes: Record<string, unknown> = {};
    for (const meme of await device.listMemes()) {
      const { id, kind, width, height, durationMs, text, tags } = meme;
      memes[namesById.get(id) ?? id] = {
        kind,
        width,
        height,
        durationMs,
        text,
        tags,
        hasGps: await hasLocationData(device, meme),
      };
    }
    const queriesPath = join(setDirectory, 'queries.jsonl');
    return { memes, ...(existsSync(queriesPath) && (await runQueries(device, queriesPath, namesById))) };
  } finally {
    await device.dispose();
    await stopBackend();
  }
}

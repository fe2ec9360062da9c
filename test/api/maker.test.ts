import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { searchPack } from '@quipstash/core/keyboard/pack';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { getMeme } from '@/services/database/memeReads';
import { PACK_INDEX_PATH, PACK_MEDIA_DIRECTORY } from '@/services/keyboard/packPaths';
import { findBasePicture, readStillBytes } from '@/services/maker/basePicture';
import { openEditorSession } from '@/services/maker/openEditorSession';
import { saveMadeMeme } from '@/services/maker/saveMadeMeme';
import { editMemes } from '@/services/outbox/edits';
import { refreshTemplates } from '@/services/templates/templateCatalogue';

import { burnInCaptions } from '../../backend/src/services/maker/burnInCaptions';
import { createDevice, saveCard } from '../support/api';
import { getBackendContext } from '../support/backend';
import { createLayer, findColor, OVERLAY_COLOR, renderOverlay } from '../support/captionFixtures';
import { extractFrame, readMemeFile, renderClip } from '../support/madeMemes';
import { loadBuiltInTemplates } from '../support/templates';

const SIZE = { width: 320, height: 240 };

async function saveClip(device, extension) {
  const id = await device.saveBytes(await renderClip(extension), { shouldAutoTag: false });
  await device.waitUntilSettled();
  return id;
}

async function saveExport(device, baseId, imageFields) {
  const image = {
    ...SIZE,
    bytes: await renderOverlay(SIZE),
    mime: 'image/png',
    extension: 'png',
    ...imageFields,
  };
  return saveMadeMeme(
    device.library,
    { baseKind: 'meme', baseId, layers: [createLayer({ text: 'Zeppelin' })] },
    image,
  );
}

async function waitForFailureMessages(device) {
  await device.waitUntilSettled();
  return (await device.listPendingSaves()).map(({ state }) => state.failure.message);
}

describe('burn-in', () => {
  test.each([
    ['gif', 'gif'],
    ['mp4', 'video'],
  ])('a captioned %s is a made meme of media type %s', async (extension, mediaType) => {
    const device = await createDevice();

    const id = await saveExport(device, await saveClip(device, extension), { isCaptionOverlay: true });
    await device.waitUntilSettled();

    const meme = await getMeme(device.library.database, id);
    expect(meme).toMatchObject({ ...SIZE, kind: 'made', mediaType, isFirstFrameFallback: false });
    const caption = await findColor(await extractFrame(await readMemeFile(meme), 1.5), OVERLAY_COLOR);
    expect(caption.bottom).toBeCloseTo(0.25, 1);
  });

  test('a render that times out gives the captioned first frame', async () => {
    const device = await createDevice();
    const { directory, library } = device;
    const overlayPath = join(directory, 'overlay');
    await writeFile(overlayPath, await renderOverlay(SIZE));
    const request = {
      userId: library.userId,
      baseMemeId: await saveClip(device, 'mp4'),
      overlayPath,
      directory,
    };

    const { path, isFirstFrameFallback } = await burnInCaptions(getBackendContext(), {
      ...request,
      timeoutMs: 1,
    });

    const still = await readFile(path);
    expect(isFirstFrameFallback).toBe(true);
    expect((await findColor(still, OVERLAY_COLOR)).bottom).toBeCloseTo(0.25, 1);
    expect((await findColor(still, '#FFFFFF')).left).toBe(0);
  });

  test("another user's video cannot be the base", async () => {
    const baseId = await saveClip(await createDevice(), 'mp4');
    const stranger = await createDevice();

    await saveExport(stranger, baseId, { isCaptionOverlay: true });

    expect(await waitForFailureMessages(stranger)).toEqual([
      expect.stringContaining('no longer in your library'),
    ]);
  });

  test('an overlay that is not a PNG is refused', async () => {
    const device = await createDevice();
    const bytes = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>');

    await saveExport(device, await saveClip(device, 'gif'), { isCaptionOverlay: true, bytes });

    expect(await waitForFailureMessages(device)).toEqual(["These captions can't be read"]);
  });
});

describe('offline', () => {
  test('every template opens after a restart and a purge of the cache', async () => {
    const templates = await loadBuiltInTemplates();
    const device = await createDevice();
    await refreshTemplates(device.library, device.library.mediaCache);

    device.setNetworkState({ isOnline: false });
    await device.platform.files.removePath('cache/media');
    await device.restart();

    for (const { id, width, height } of templates) {
      const base = await findBasePicture(device.library, { baseKind: 'template', baseId: id });
      expect(await sharp(await readStillBytes(device.library, base)).metadata()).toMatchObject({
        width,
        height,
      });
    }
  });

  test('the keyboard finds a made still by its caption and has its file', async () => {
    const device = await createDevice();
    const base = await saveCard(device, 'Base picture');
    const { files } = device.platform;
    device.setNetworkState({ isOnline: false });

    const id = await saveExport(device, base.id, { isCaptionOverlay: false });
    await device.library.flushPendingWork();

    const hits = searchPack(JSON.parse(await files.readText(PACK_INDEX_PATH)), 'zeppelin');
    expect(hits).toMatchObject([{ id }]);
    expect(await files.getFileSize(`${PACK_MEDIA_DIRECTORY}/${hits[0].sendFile}`)).toBeGreaterThan(0);
  });
});

test('a made meme whose base is deleted opens as a plain picture', async () => {
  const device = await createDevice();
  const base = await saveCard(device, 'Base picture');
  const memeId = await saveExport(device, base.id, { isCaptionOverlay: false });
  await editMemes(device.library, [base.id], { type: 'delete' });

  const session = await openEditorSession(device.library, { memeId });

  expect(session).toMatchObject({
    isFlattened: true,
    composition: { baseId: memeId, layers: [{ text: '' }, { text: '' }] },
  });
});

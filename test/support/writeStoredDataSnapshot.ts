// Usage: npm run snapshot -- NAME. Records today's stored formats in test/fixtures/stored-data/NAME.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Composition } from '@quipstash/core/models/draft';

import { PACK_ACCESS_PATH } from '@/services/keyboard/packPaths';
import { saveMadeMeme } from '@/services/maker/saveMadeMeme';
import { createCollection, editMemes } from '@/services/outbox/edits';

import { renderCaptionCard } from '../../dev/node/captionCard';
import { HeadlessDevice } from '../../dev/node/headlessDevice';
import { exportDocuments } from './firestoreSnapshot';
import { renderPattern } from './patternImage';
import startBackend from './startBackend';
import { ports } from './testSettings';

function buildComposition(baseId: string, text: string): Composition {
  const style = { font: 'anton', fill: '#FFFFFF', stroke: '#000000', size: 36, isSizeFixed: false } as const;
  return { baseKind: 'meme', baseId, layers: [{ ...style, text, x: 0.5, y: 0.1, w: 0.9, h: 0.2 }] };
}

/** Returns the id of the tagged meme. */
async function addSyncedData(device: HeadlessDevice): Promise<string> {
  const { library } = device;
  const collectionId = await createCollection(library, 'Work');
  const memeId = await device.saveBytes(
    await renderCaptionCard('Another pointless meeting', { width: 400, height: 300 }),
    { collectionId },
  );
  await device.waitUntilSettled();
  await editMemes(library, [memeId], { type: 'addUserTag', label: 'standup' });
  await library.drafts.saveDraft(randomUUID(), buildComposition(memeId, 'Synced draft'));
  await library.flushPendingWork();
  await library.keyboard.downloads.runNow();
  return memeId;
}

async function addUnsentData(device: HeadlessDevice, memeId: string): Promise<void> {
  const { library } = device;
  device.setNetworkState({ isOnline: false });
  await editMemes(library, [memeId], { type: 'setTitle', title: 'Unsent title' });
  await device.saveBytes(await renderPattern('unsent'), { title: 'Unsent save' });
  const image = {
    bytes: await renderPattern('made'),
    mime: 'image/png',
    extension: 'png',
    width: 96,
    height: 96,
  };
  await saveMadeMeme(library, buildComposition(memeId, 'Made offline'), {
    ...image,
    isCaptionOverlay: false,
  });
  await library.drafts.saveDraft(randomUUID(), buildComposition(memeId, 'Unsent draft'));
  await library.flushPendingWork();
}

const name = process.argv[2] ?? '';
const outputDirectory = join(import.meta.dirname, '../fixtures/stored-data', name);
if (!/^[\w-]+$/.test(name) || existsSync(outputDirectory))
  throw new Error(`NAME must be a new directory name, but it is "${name}"`);

const stopBackend = await startBackend();
const device = new HeadlessDevice(ports);
await device.signIn(`stored-data-${name}@example.com`);
const { userId } = device.library;
await addUnsentData(device, await addSyncedData(device));
await device.quit();
// The keyboard's token is a credential, and the app replaces a missing one.
await device.platform.files.removePath(PACK_ACCESS_PATH);
await cp(device.directory, join(outputDirectory, 'device'), { recursive: true });
await writeFile(join(outputDirectory, 'firestore.json'), await exportDocuments(`users/${userId}`));
await device.dispose();
await stopBackend();
// The Admin SDK keeps its connections open.
process.exit();

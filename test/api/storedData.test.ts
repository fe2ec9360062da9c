// Each snapshot holds what a released version stored. Every later version must pass these tests on all of them.
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { semanticSearchEndpoint } from '@quipstash/core/api/search';
import { parsePack, searchPack } from '@quipstash/core/keyboard/pack';
import { describeMeme } from '@quipstash/core/models/meme';
import { getFirestore } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, test } from 'vitest';

import { listCollectionSummaries } from '@/services/database/entityRows';
import { getMeme, NO_FILTERS } from '@/services/database/memeReads';
import { listDrafts } from '@/services/drafts/draftRows';
import { PACK_INDEX_PATH } from '@/services/keyboard/packPaths';

import { callDevTools } from '../../dev/shared/devTools';
import { createDevice, createSignedOutDevice } from '../support/api';
import { getBackendContext } from '../support/backend';
import { importDocuments } from '../support/firestoreSnapshot';
import { ports } from '../support/testSettings';

const SNAPSHOTS_DIRECTORY = join(import.meta.dirname, '../fixtures/stored-data');

const listDraftTexts = async ({ library }) =>
  (await listDrafts(library.database)).map((draft) => draft.layers[0].text);
const listLabels = async (device) => (await device.listMemes()).map(describeMeme);

describe.each(readdirSync(SNAPSHOTS_DIRECTORY))('the %s snapshot', (name) => {
  const address = `stored-data-${name}@example.com`;
  const deviceDirectory = join(SNAPSHOTS_DIRECTORY, name, 'device');

  async function openStoredDeviceOffline() {
    const device = createSignedOutDevice();
    cpSync(deviceDirectory, device.directory, { recursive: true });
    device.setNetworkState({ isOnline: false });
    await device.platform.server.auth.signInWithToken(await callDevTools(ports, 'createLoginToken', address));
    await device.session.restoreSession();
    return device;
  }

  beforeEach(async () => {
    const json = readFileSync(join(SNAPSHOTS_DIRECTORY, name, 'firestore.json'), 'utf8');
    const [userPath] = Object.keys(JSON.parse(json));
    getBackendContext();
    await getFirestore().recursiveDelete(getFirestore().doc(userPath));
    await importDocuments(json);
  });

  test('SQLite opens offline with its memes, collections, saves and drafts', async () => {
    const device = await openStoredDeviceOffline();
    const { database, userId } = device.library;

    expect(await listLabels(device)).toEqual(['Made offline', 'Unsent title']);
    expect(await listCollectionSummaries(database, userId)).toMatchObject([{ name: 'Work', memeCount: 1 }]);
    expect(await device.listPendingSaves()).toMatchObject([{ request: { title: 'Unsent save' } }]);
    expect(await listDraftTexts(device)).toEqual(['Unsent draft', 'Synced draft']);
  });

  test('the local index answers a search', async () => {
    const { library } = await openStoredDeviceOffline();

    expect(await library.searchMemes({ query: 'standup', filters: NO_FILTERS, limit: 5 })).toMatchObject([
      { label: 'Unsent title' },
    ]);
  });

  test('the keyboard reads the pack before the app has republished it', () => {
    const { pack } = parsePack(readFileSync(join(deviceDirectory, PACK_INDEX_PATH), 'utf8'));

    expect(searchPack(pack, 'standup')).toMatchObject([{ label: 'Unsent title' }]);
  });

  test('the outbox and the unsent draft reach another device', async () => {
    const device = await openStoredDeviceOffline();

    device.setNetworkState({ isOnline: true });
    await device.library.flushPendingWork();
    await device.waitUntilSettled();

    const otherDevice = await createDevice(address);
    expect(await listLabels(otherDevice)).toEqual(['Made offline', 'Unsent save', 'Unsent title']);
    await expect.poll(() => listDraftTexts(otherDevice)).toEqual(['Unsent draft', 'Synced draft']);
  });

  test('the stored vector answers a semantic search', async () => {
    const device = await createDevice(address);
    const [meme] = await device.listMemes();

    const { hits } = await device.platform.server.api.call(semanticSearchEndpoint, {
      query: 'another pointless meeting',
    });

    expect(hits).toMatchObject([{ memeId: meme.id }]);
  });

  test('the stored media downloads and matches its stored fingerprint', async () => {
    const device = await createDevice(address);
    const [meme] = await device.listMemes();
    const bytes = readFileSync(
      join(device.directory, await device.library.mediaCache.getLocalPath(meme.mediaKey)),
    );

    const copyId = await device.saveBytes(bytes);
    await device.waitUntilSettled();

    expect(await getMeme(device.library.database, copyId)).toMatchObject({ duplicateOfId: meme.id });
  });
});

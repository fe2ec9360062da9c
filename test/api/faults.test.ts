import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { MINUTE_MS } from '@quipstash/core/clock';
import { getTagLabels } from '@quipstash/core/models/meme';
import { delay, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { countUnsentItems } from '@/services/outbox/countUnsentItems';
import { getProperty } from '@/services/database/properties';
import { editMemes } from '@/services/outbox/edits';
import { queuePickedFiles } from '@/services/outbox/pickedFiles';

import { callDevTools } from '../../dev/shared/devTools';
import { toPickedFile } from '../../dev/node/headlessDevice';
import { createDevice, setClockOffset } from '../support/api';
import { createAddress } from '../support/backend';
import { createFaultyNetwork } from '../support/faultyNetwork';
import { importWithKilledWorker } from '../support/killedWorker';
import { renderPattern } from '../support/patternImage';
import { createRandom } from '../support/random';
import { ports } from '../support/testSettings';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const FILE_COUNT = Number(process.env.FAULT_FILE_COUNT ?? 40);
const TIMEOUT_MS = 5 * MINUTE_MS + FILE_COUNT * 2000;

const passThrough = (_name, sendRequest) => sendRequest();
const sortNumbers = (numbers) => numbers.toSorted((first, second) => first - second);

test(
  `under network faults and restarts, each of ${FILE_COUNT} files ends as one meme or one failure`,
  { timeout: TIMEOUT_MS },
  async () => {
    const random = createRandom(SEED);
    const device = await createDevice();
    const isCorrupt = (index) => index % 10 === 9;
    const files = [];
    for (const index of range(FILE_COUNT)) {
      const path = join(device.directory, String(index));
      await writeFile(
        path,
        isCorrupt(index) ? `corrupt file ${index}` : await renderPattern(index, { width: 100 + index }),
      );
      files.push(await toPickedFile(path));
    }
    device.intercept = createFaultyNetwork(random);

    await queuePickedFiles(device.library, { files, origin: 'file', collectionId: null, autoTagCount: 0 });
    while ((await countUnsentItems(device.library)) > 0) {
      await delay(500 + random.nextInteger(2500));
      await device.restart();
    }
    device.intercept = passThrough;
    await device.waitUntilSettled(TIMEOUT_MS);

    const savedIndexes = (await device.listMemes()).map((meme) => meme.width - 100);
    const failedIndexes = (await device.listPendingSaves()).map((save) => Number(save.fileName));
    expect(savedIndexes).toEqual(range(FILE_COUNT).filter((index) => !isCorrupt(index)));
    expect(sortNumbers(failedIndexes)).toEqual(range(FILE_COUNT).filter(isCorrupt));
  },
);

/** Performs random actions on `devices` and returns the user tags that each surviving meme must end with. */
async function performRandomActions(devices, random, deletableIds) {
  const expectedTagsById = new Map(deletableIds.map((id) => [id, []]));
  for (const step of range(60)) {
    const device = random.pickItem(devices);
    const meme = random.pickItem(await device.listMemes());
    const action = random.pickItem([
      'save',
      'tag',
      'tag',
      'tag',
      'retitle',
      'delete',
      'toggleNetwork',
      'toggleNetwork',
      'restart',
    ]);
    if (action === 'save')
      expectedTagsById.set(await device.saveBytes(await renderPattern(`step ${step}`)), []);
    if (action === 'retitle')
      await editMemes(device.library, [meme.id], { type: 'setTitle', title: `title ${step}` });
    if (action === 'toggleNetwork')
      device.setNetworkState({ isOnline: !device.platform.network.getState().isOnline });
    if (action === 'restart') await device.restart();
    if (action === 'tag') {
      await editMemes(device.library, [meme.id], { type: 'addUserTag', label: `tag ${step}` });
      expectedTagsById.get(meme.id)?.push(`tag ${step}`);
    }
    // The first meme is never deleted, so that there is always one to edit.
    if (action === 'delete' && deletableIds.indexOf(meme.id) > 0) {
      await editMemes(device.library, [meme.id], { type: 'delete' });
      expectedTagsById.delete(meme.id);
    }
    await delay(random.nextInteger(200));
  }
  return expectedTagsById;
}

test(
  'two devices converge with an exact quota after offline edits, network faults and killed workers',
  { timeout: TIMEOUT_MS },
  async () => {
    const random = createRandom(SEED);
    const address = createAddress();
    const phone = await createDevice(address);
    const initialIds = await Promise.all(
      range(5).map(async (seed) => phone.saveBytes(await renderPattern(seed))),
    );
    await phone.waitUntilSettled();
    const devices = [phone, await createDevice(address)];
    for (const device of devices) device.intercept = createFaultyNetwork(random);

    const expectedTagsById = await performRandomActions(devices, random, initialIds);
    for (const killPoint of ['storingMedia', 'enqueueingTagging']) {
      expectedTagsById.set(
        await importWithKilledWorker(phone.library.userId, await renderPattern(killPoint), killPoint),
        [],
      );
    }
    for (const device of devices) {
      device.intercept = passThrough;
      device.setNetworkState({ isOnline: true });
    }
    await setClockOffset(11 * MINUTE_MS);
    await callDevTools(ports, 'runSweep');
    for (const device of [...devices, ...devices]) await device.waitUntilSettled();

    const memes = await phone.listMemes();
    const deletedCount = initialIds.filter((id) => !expectedTagsById.has(id)).length;
    expect(await devices[1].listMemes()).toEqual(expect.arrayContaining(memes));
    expect(await devices[1].listMemes()).toHaveLength(memes.length);
    expect(new Map(memes.map((meme) => [meme.id, getTagLabels(meme, 'user').sort()]))).toEqual(
      new Map([...expectedTagsById].map(([id, labels]) => [id, labels.sort()])),
    );
    expect(memes.filter((meme) => meme.tagStatus !== 'tagged')).toEqual([]);
    expect((await getProperty(phone.library.database, 'user')).tagQuota.used).toBe(
      memes.length + deletedCount,
    );
  },
);

test('20 users import at once without an error', { timeout: TIMEOUT_MS }, async () => {
  const devices = await Promise.all(range(20).map(() => createDevice()));

  await Promise.all(devices.map(async (device, seed) => device.saveBytes(await renderPattern(seed))));
  await Promise.all(devices.map((device) => device.waitUntilSettled(TIMEOUT_MS)));

  for (const device of devices) expect(await device.listMemes()).toMatchObject([{ tagStatus: 'tagged' }]);
  expect(devices.flatMap((device) => device.loggedErrors)).toEqual([]);
});

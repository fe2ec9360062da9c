import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@quipstash/core/clock';
import { expect, test } from 'vitest';

import { listDrafts } from '@/services/drafts/draftRows';
import { countUnsentItems } from '@/services/outbox/countUnsentItems';

import { createDevice } from '../support/api';
import { createAddress } from '../support/backend';
import { createLayer } from '../support/captionFixtures';

const DRAFT_ID = randomUUID();

function saveText(device, text) {
  return device.library.drafts.saveDraft(DRAFT_ID, {
    baseKind: 'template',
    baseId: 'quip-no-yes',
    layers: [createLayer({ text })],
  });
}

async function listTexts(device) {
  return (await listDrafts(device.library.database)).map((draft) => draft.layers[0].text);
}

async function syncDevices(...devices) {
  for (const device of devices) {
    device.setNetworkState({ isOnline: true });
    await device.library.drafts.runNow();
  }
}

async function createDevicesWithDraft() {
  const address = createAddress();
  const phone = await createDevice(address);
  const tablet = await createDevice(address);
  await saveText(phone, 'Original');
  await syncDevices(phone, tablet);
  return { phone, tablet };
}

test('a draft is sent by itself and comes back on a new device', async () => {
  const address = createAddress();
  const phone = await createDevice(address);

  await saveText(phone, 'Half an idea 😅');
  await expect.poll(() => countUnsentItems(phone.library)).toBe(0);

  const tablet = await createDevice(address);
  await expect.poll(() => listTexts(tablet)).toEqual(['Half an idea 😅']);
});

test('an offline edit survives a restart and is sent later', async () => {
  const { phone, tablet } = await createDevicesWithDraft();
  phone.setNetworkState({ isOnline: false });

  await saveText(phone, 'Written offline');
  await phone.restart();
  await syncDevices(phone, tablet);

  expect(await listTexts(tablet)).toEqual(['Written offline']);
});

test('a deletion reaches the other device', async () => {
  const { phone, tablet } = await createDevicesWithDraft();

  await phone.library.drafts.deleteDraft(DRAFT_ID);
  await syncDevices(phone, tablet);

  expect([await listTexts(phone), await listTexts(tablet)]).toEqual([[], []]);
});

test('clearing all text deletes the draft', async () => {
  const { phone } = await createDevicesWithDraft();

  await saveText(phone, ' \n');

  expect(await listTexts(phone)).toEqual([]);
});

test('the later edit wins although the earlier one is sent last', async () => {
  const { phone, tablet } = await createDevicesWithDraft();
  phone.setNetworkState({ isOnline: false });
  tablet.platform.clock = { now: () => Date.now() + HOUR_MS };

  await saveText(phone, 'Earlier');
  await saveText(tablet, 'Later');
  await syncDevices(tablet, phone, tablet);

  expect([await listTexts(phone), await listTexts(tablet)]).toEqual([['Later'], ['Later']]);
});

test('an edit on a device with a slow clock is kept', async () => {
  const { phone, tablet } = await createDevicesWithDraft();
  tablet.platform.clock = { now: () => Date.now() - HOUR_MS };

  await saveText(tablet, 'Edited');
  await syncDevices(tablet, phone);

  expect(await listTexts(phone)).toEqual(['Edited']);
});

test('an edit made while the draft is being sent is not lost', async () => {
  const { phone, tablet } = await createDevicesWithDraft();
  const { documents } = phone.platform.server;
  const { setDocument } = documents;
  documents.setDocument = async (path, data) => {
    documents.setDocument = setDocument;
    await saveText(phone, 'Typed meanwhile');
    await setDocument(path, data);
  };

  await saveText(phone, 'Being sent');
  await syncDevices(phone, phone, tablet);

  expect(await listTexts(tablet)).toEqual(['Typed meanwhile']);
});

import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { FONT_IDS, MAX_CAPTION_LENGTH } from '@quipstash/core/models/draft';
import { omit } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeEach, describe, test } from 'vitest';

import { HOST, PROJECT_ID } from '../../dev/shared/addresses';
import { createLayer } from '../support/captionFixtures';
import { ports } from '../support/testSettings';

const OWNER_ID = 'draft-owner';
const STRANGER_ID = 'draft-stranger';
const DRAFT = {
  formatVersion: 1,
  id: randomUUID(),
  baseKind: 'template',
  baseId: 'quip-no-yes',
  layers: [createLayer()],
  updatedAt: 1_800_000_000_000,
};
const DRAFT_PATH = `users/${OWNER_ID}/drafts/${DRAFT.id}`;

setLogLevel('silent');
const environment = await initializeTestEnvironment({
  projectId: PROJECT_ID,
  firestore: { host: HOST, port: ports.firestore },
});
const ownerDraft = environment.authenticatedContext(OWNER_ID).firestore().doc(DRAFT_PATH);

function changeAsServer(path, change) {
  return environment.withSecurityRulesDisabled((context) => change(context.firestore().doc(path)));
}

beforeEach(async () => {
  for (const userId of [OWNER_ID, STRANGER_ID])
    await changeAsServer(`users/${userId}`, (user) => user.set({ status: 'active' }));
  await changeAsServer(DRAFT_PATH, (draft) => draft.set(DRAFT));
});

afterAll(async () => {
  for (const path of [DRAFT_PATH, `users/${OWNER_ID}`, `users/${STRANGER_ID}`])
    await changeAsServer(path, (document) => document.delete());
  await environment.cleanup();
});

describe('the owner', () => {
  test('can delete and create a draft', async () => {
    await assertSucceeds(ownerDraft.delete());
    await assertSucceeds(ownerDraft.set(DRAFT));
  });

  test.each(['x', 'я', '😂'])('can write six layers of the longest text of "%s"', async (character) => {
    const text = character.repeat(MAX_CAPTION_LENGTH / character.length);

    await assertSucceeds(
      ownerDraft.set({ ...DRAFT, layers: FONT_IDS.map((font) => createLayer({ font, text })) }),
    );
  });

  test('can write a layer without an outline', async () => {
    await assertSucceeds(ownerDraft.set({ ...DRAFT, layers: [createLayer({ stroke: null })] }));
  });

  test.each([
    ['an unknown field', { ...DRAFT, plan: 'pro' }],
    ['an unknown field in place of a required one', { ...omit(DRAFT, ['updatedAt']), plan: 'pro' }],
    ['another format version', { ...DRAFT, formatVersion: 2 }],
    ['another id', { ...DRAFT, id: randomUUID() }],
    ['an unknown baseKind', { ...DRAFT, baseKind: 'url' }],
    ['a path as baseId', { ...DRAFT, baseId: '../other' }],
    ['seven layers', { ...DRAFT, layers: Array(7).fill(createLayer()) }],
    ['a string as layers', { ...DRAFT, layers: '' }],
  ])('cannot write a draft with %s', async (_, draft) => {
    await assertFails(ownerDraft.set(draft));
  });

  test.each([
    ['text', 'x'.repeat(MAX_CAPTION_LENGTH + 1)],
    ['text', ['a list']],
    ['font', 'antonia'],
    ['fill', 'red'],
    ['stroke', '#0000000'],
    ['size', 11],
    ['size', '40'],
    ['isSizeFixed', 1],
    ['x', 1.5],
    ['h', -0.1],
    ['rotation', 45],
  ])('cannot write a sixth layer with an invalid %s', async (field, value) => {
    const layers = [...Array(5).fill(createLayer()), createLayer({ [field]: value })];

    await assertFails(ownerDraft.set({ ...DRAFT, layers }));
  });

  test('cannot write once the account is closing', async () => {
    await changeAsServer(`users/${OWNER_ID}`, (user) => user.set({ status: 'closing' }));

    await assertFails(ownerDraft.set(DRAFT));
  });
});

describe.each([
  ['another user', environment.authenticatedContext(STRANGER_ID)],
  ['a signed-out caller', environment.unauthenticatedContext()],
])('%s', (_, context) => {
  const draft = context.firestore().doc(DRAFT_PATH);

  test('cannot read the draft', () => assertFails(draft.get()));
  test('cannot update the draft', () => assertFails(draft.set(DRAFT)));
  test('cannot delete the draft', () => assertFails(draft.delete()));

  test("cannot create a draft in the owner's account", async () => {
    await ownerDraft.delete();

    await assertFails(draft.set(DRAFT));
  });
});

import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, describe, test } from 'vitest';

import { HOST, PROJECT_ID } from '../../dev/shared/addresses';
import { ports } from '../support/testSettings';

const USER_PATH = 'users/rules-owner';
const CLOSING_USER_PATH = 'users/rules-closing';
const OWNER_READABLE_PATHS = [
  USER_PATH,
  ...['memes', 'collections', 'importJobs', 'entitlements', 'drafts'].map(
    (name) => `${USER_PATH}/${name}/example`,
  ),
];
const CLOSED_PATHS = [
  ...[
    'appliedEdits',
    'embeddings',
    'fingerprints',
    'scopedTokens',
    'purchaseBindings',
    'vectorShards',
    'pairingCodes',
    'media',
    'media/example/chunks',
    'roles',
  ].map((name) => `${USER_PATH}/${name}/example`),
  ...['signInCodes', 'rateLimits', 'templates', 'templates/example/media', 'roles'].map(
    (name) => `${name}/example`,
  ),
];
const ALL_PATHS = [...OWNER_READABLE_PATHS, ...CLOSED_PATHS];

let environment;
let clients;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: HOST, port: ports.firestore },
  });
  clients = {
    owner: environment.authenticatedContext('rules-owner').firestore(),
    stranger: environment.authenticatedContext('rules-stranger').firestore(),
    'signed-out caller': environment.unauthenticatedContext().firestore(),
  };
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    for (const path of [...ALL_PATHS, 'users/rules-stranger'])
      await firestore.doc(path).set({ status: 'active' });
    await firestore.doc(CLOSING_USER_PATH).set({ status: 'closing' });
  });
});

afterAll(async () => {
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    for (const path of [...ALL_PATHS, 'users/rules-stranger', CLOSING_USER_PATH])
      await firestore.doc(path).delete();
  });
  await environment.cleanup();
});

test.each(OWNER_READABLE_PATHS)('the owner can read %s', async (path) => {
  await assertSucceeds(clients.owner.doc(path).get());
});

test.each(CLOSED_PATHS)('the owner cannot read %s', async (path) => {
  await assertFails(clients.owner.doc(path).get());
});

describe.each(['stranger', 'signed-out caller'])('a %s', (role) => {
  test.each(ALL_PATHS)('cannot read %s or list its collection', async (path) => {
    await assertFails(clients[role].doc(path).get());
    await assertFails(clients[role].doc(path).parent.get());
  });
});

describe.each(['owner', 'stranger', 'signed-out caller'])('the %s', (role) => {
  test.each(ALL_PATHS)('cannot update %s or create an arbitrary sibling', async (path) => {
    await assertFails(clients[role].doc(path).update({ status: 'changed' }));
    await assertFails(clients[role].doc(path).parent.add({ status: 'active' }));
  });

  test.each(ALL_PATHS.filter((path) => !path.includes('/drafts/')))('cannot delete %s', async (path) => {
    await assertFails(clients[role].doc(path).delete());
  });
});

test.each([{ plan: 'pro' }, { proExpiresAt: 9_999_999_999_999 }, { 'tagQuota.used': 0 }, { role: 'admin' }])(
  'the owner cannot write %j to their user document',
  async (fields) => {
    await assertFails(clients.owner.doc(USER_PATH).update(fields));
  },
);

test('the owner cannot write an entitlement', async () => {
  const entitlement = {
    platform: 'ios',
    productId: 'pro',
    purchaseToken: 'token',
    status: 'active',
    expiresAt: 9_999_999_999_999,
  };
  await assertFails(clients.owner.doc(`${USER_PATH}/entitlements/forged`).set(entitlement));
});

test('the owner cannot write auto tags', async () => {
  await assertFails(
    clients.owner
      .doc(`${USER_PATH}/memes/example`)
      .update({ tags: [{ label: 'smug', category: 'mood', confidence: 1 }] }),
  );
});

test('a new user cannot create their own user document', async () => {
  const firestore = environment.authenticatedContext('rules-newcomer').firestore();
  await assertFails(firestore.doc('users/rules-newcomer').set({ status: 'active', plan: 'pro' }));
});

test('the owner cannot query the memes of all users', async () => {
  await assertFails(clients.owner.collectionGroup('memes').get());
});

test('the owner of a closing account can read nothing', async () => {
  const firestore = environment.authenticatedContext('rules-closing').firestore();
  await assertFails(firestore.doc(CLOSING_USER_PATH).get());
  await assertFails(firestore.collection(`${CLOSING_USER_PATH}/memes`).get());
});

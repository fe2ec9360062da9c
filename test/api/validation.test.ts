import { randomUUID } from 'node:crypto';

import { MAX_ACCOUNT_BYTES, MAX_VIDEO_BYTES } from '@quipstash/core/limits';
import { expect, test } from 'vitest';

import { commitChanges } from '../../backend/src/models/changeSet';
import { renderCaptionCard } from '../../dev/node/captionCard';
import { callRawEndpoint, createDevice } from '../support/api';
import { getBackendContext } from '../support/backend';

const apiModules = import.meta.glob(['../../core/src/api/*.ts', '!**/*.test.ts'], { eager: true });
const endpoints = Object.values(apiModules)
  .flatMap(Object.values)
  .filter((exported) => exported.callable);

test.each(endpoints)('$name refuses malformed input', async ({ name, callable }) => {
  const response = await callRawEndpoint(name, [{ unexpected: true }], { callable });

  expect(response.error.status).toBe('INVALID_ARGUMENT');
});

test.each(['api', 'search'])('the %s function refuses an oversized request', async (callable) => {
  const response = await callRawEndpoint('any', 'x'.repeat(300_000), { callable });

  expect(response.error.message).toBe('The request body exceeds 262144 bytes');
});

test('an unknown endpoint is refused', async () => {
  expect((await callRawEndpoint('constructor', null)).error.message).toBe(
    'data.endpoint does not name an endpoint',
  );
});

test('a refusal names the invalid field', async () => {
  expect((await callRawEndpoint('sync.pullChanges', { cursor: -1 })).error.message).toBe(
    'Invalid value for input.cursor',
  );
});

test('an upload above 100 MB is refused before any byte is sent', async () => {
  const request = { id: randomUUID(), origin: 'file', sizeBytes: MAX_VIDEO_BYTES + 1, createdAt: 0 };

  expect((await callRawEndpoint('imports.submit', request)).error.message).toBe('Too large');
});

test('a full account refuses a save and says how to continue', async () => {
  getBackendContext();
  const device = await createDevice();
  await commitChanges(device.library.userId, (changes) =>
    changes.updateUser({ storageBytes: MAX_ACCOUNT_BYTES }),
  );

  await device.saveBytes(await renderCaptionCard('One too many'));
  await device.waitUntilSettled();

  expect(await device.listPendingSaves()).toMatchObject([
    { state: { step: 'failed', failure: { message: 'Your library is full' }, canRetry: true } },
  ]);
});

import { randomUUID } from 'node:crypto';

import type { CodeAttempt } from '@quipstash/core/api/accounts';
import type { Meme } from '@quipstash/core/models/meme';
import { onTestFinished } from 'vitest';

import { getMeme } from '@/services/database/memeReads';
import type { SaveRequest } from '@/services/outbox/saves';

import { renderCaptionCard } from '../../dev/node/captionCard';
import { HeadlessDevice } from '../../dev/node/headlessDevice';
import { getFunctionsUrl } from '../../dev/shared/addresses';
import { callDevTools } from '../../dev/shared/devTools';
import { createAddress, readSignInCode } from './backend';
import { ports } from './testSettings';

/** Disposed when the test finishes. */
export function createSignedOutDevice(): HeadlessDevice {
  const device = new HeadlessDevice(ports);
  onTestFinished(() => device.dispose());
  return device;
}

export async function createDevice(address = createAddress()): Promise<HeadlessDevice> {
  const device = createSignedOutDevice();
  await device.signIn(address);
  return device;
}

/** Saves a caption card through the whole pipeline. It is not tagged unless `request.shouldAutoTag` is set. */
export async function saveCard(
  device: HeadlessDevice,
  caption: string,
  request: Partial<SaveRequest> = {},
): Promise<Meme> {
  const id = await device.saveBytes(await renderCaptionCard(caption), { shouldAutoTag: false, ...request });
  await device.waitUntilSettled();
  const meme = await getMeme(device.library.database, id);
  if (!meme)
    throw new Error(`Save ${id} created no meme: ${JSON.stringify(await device.listPendingSaves())}`);
  return meme;
}

/** Moves the backend's clock until the test finishes. */
export async function setClockOffset(offsetMs: number): Promise<void> {
  onTestFinished(() => callDevTools(ports, 'setClockOffset', 0));
  await callDevTools(ports, 'setClockOffset', offsetMs);
}

export interface RawResponse {
  result?: unknown;
  error?: { status: string; message: string };
}

/** Calls an endpoint without the client's validation. Each call is a new caller unless `callerName` is given. */
export async function callRawEndpoint(
  endpoint: string,
  input: unknown,
  {
    idToken,
    callerName = randomUUID(),
    callable = 'api',
  }: { idToken?: string; callerName?: string; callable?: string } = {},
): Promise<RawResponse> {
  const response = await fetch(`${getFunctionsUrl(ports)}/${callable}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Forwarded-For': callerName,
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data: { endpoint, input } }),
  });
  return (await response.json()) as RawResponse;
}

export async function requestSignInCode(address: string): Promise<CodeAttempt> {
  await callRawEndpoint('accounts.requestCode', { address });
  return { address, code: await readSignInCode(address) };
}

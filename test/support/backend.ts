import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@quipstash/core/clock';
import { getPeriodStart } from '@quipstash/core/quota';
import { once } from 'es-toolkit';

import type { BackendContext } from '../../backend/src/context';
import { commitChanges } from '../../backend/src/models/changeSet';
import { connectToEmulators } from '../../dev/node/connectToEmulators';
import { callDevTools } from '../../dev/shared/devTools';
import { ports, stateDirectory } from './testSettings';

/** Connects this process's Admin SDK to the test emulators, to arrange state or to call a service directly. */
export const getBackendContext = once(() => connectToEmulators({ ports, stateDirectory }));

export function createAddress(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export async function readSignInCode(address: string): Promise<string> {
  const message = (await callDevTools(ports, 'listInbox')).find(({ to }) => to === address);
  const code = message?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`The inbox has no code for address ${address}`);
  return code;
}

export async function setUsedTagCount(userId: string, used: number): Promise<void> {
  const periodStart = getPeriodStart(getBackendContext().clock.now());
  await commitChanges(userId, (changes) => changes.updateUser({ tagQuota: { periodStart, used } }));
}

export async function grantPro(userId: string, durationMs = 30 * DAY_MS): Promise<void> {
  const proExpiresAt = getBackendContext().clock.now() + durationMs;
  await commitChanges(userId, (changes) => changes.updateUser({ plan: 'pro', proExpiresAt }));
}

/** A context whose task queue drops every task. */
export function getContextWithLostTasks(): BackendContext {
  return { ...getBackendContext(), taskQueue: { enqueueTask: () => Promise.resolve() } };
}

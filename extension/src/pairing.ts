import {
  checkPairingEndpoint,
  pairBrowserEndpoint,
  unpairBrowserEndpoint,
} from '@quipstash/core/api/extension';
import { RefusalError } from '@quipstash/core/errors';
import { browser } from 'wxt/browser';

import { api } from './api';
import { recentSavesItem, tokenItem } from './storage';

const SYSTEM_NAMES: Record<string, string> = { mac: 'Mac', win: 'Windows', linux: 'Linux', cros: 'ChromeOS' };

function createUnpairedError(): RefusalError {
  return new RefusalError(
    'unauthenticated',
    "This browser isn't paired",
    'Click the Quipstash button in the toolbar to pair it.',
  );
}

async function getBrowserLabel(): Promise<string> {
  const { os } = await browser.runtime.getPlatformInfo();
  return `${import.meta.env.FIREFOX ? 'Firefox' : 'Chrome'} on ${SYSTEM_NAMES[os] ?? os}`;
}

/** Runs `work` with the stored token, and removes the token when the server no longer accepts it. */
export async function runWithToken<T>(work: (token: string) => Promise<T>): Promise<T> {
  const token = await tokenItem.getValue();
  if (token === null) throw createUnpairedError();
  try {
    return await work(token);
  } catch (error) {
    if (!(error instanceof RefusalError && error.code === 'unauthenticated')) throw error;
    // The user may have paired again while `work` ran.
    if ((await tokenItem.getValue()) === token) await tokenItem.removeValue();
    throw createUnpairedError();
  }
}

export async function pairBrowser(code: string): Promise<void> {
  const { token } = await api.call(pairBrowserEndpoint, { code, label: await getBrowserLabel() });
  await recentSavesItem.removeValue();
  await tokenItem.setValue(token);
}

export async function checkPairing(): Promise<void> {
  await runWithToken((token) => api.call(checkPairingEndpoint, { token }));
}

export async function unpairBrowser(): Promise<void> {
  await runWithToken((token) => api.call(unpairBrowserEndpoint, { token }));
  await Promise.all([tokenItem.removeValue(), recentSavesItem.removeValue()]);
}

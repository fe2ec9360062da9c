import { browser } from 'wxt/browser';

import { describeError } from './messages';
import { showPageToast } from './pageToast';
import { runWithToken } from './pairing';
import { putSaveRecord, recentSavesItem, type SaveRecord, type SaveState } from './storage';
import { submitSave, waitForSaveResult, type ClickedMedia } from './submitSave';

/** Chrome stops a service worker that has called no extension API for 30 seconds. */
const KEEP_ALIVE_INTERVAL_MS = 20_000;

const INTERRUPTED_STATE: SaveState = {
  status: 'failed',
  message: 'This save was interrupted',
  detail: 'Save it again.',
};

async function recordState(record: Omit<SaveRecord, 'state'>, state: SaveState): Promise<void> {
  await putSaveRecord({ ...record, state });
  // The badge outlasts the page's toast, and opening the popup clears it.
  if (state.status === 'failed') await browser.action.setBadgeText({ text: '!' });
}

/** Keeps the worker alive during `work`, and turns its error into a `failed` state. */
async function runToFinalState(work: (token: string) => Promise<SaveState>): Promise<SaveState> {
  const keepAliveTimer = setInterval(() => void browser.runtime.getPlatformInfo(), KEEP_ALIVE_INTERVAL_MS);
  try {
    return await runWithToken(work);
  } catch (error) {
    console.warn(error);
    return { status: 'failed', ...describeError(error) };
  } finally {
    clearInterval(keepAliveTimer);
  }
}

export async function runSave(media: ClickedMedia, siteName: string): Promise<void> {
  const record = { id: crypto.randomUUID(), siteName, createdAt: Date.now() };

  async function reportState(state: SaveState): Promise<void> {
    await recordState(record, state);
    showPageToast(media.tabId, state);
  }

  await reportState({ status: 'uploading' });
  const finalState = await runToFinalState(async (token) => {
    await submitSave(token, record.id, media);
    await recordState(record, { status: 'processing' });
    return waitForSaveResult(token, record.id);
  });
  await reportState(finalState);
}

async function settleInterruptedSave(record: SaveRecord): Promise<void> {
  if (record.state.status === 'uploading') await recordState(record, INTERRUPTED_STATE);
  if (record.state.status === 'processing')
    await recordState(record, await runToFinalState((token) => waitForSaveResult(token, record.id)));
}

/** Gives a final state to the saves that were running when the browser stopped the worker. */
export async function settleInterruptedSaves(): Promise<void> {
  await Promise.all((await recentSavesItem.getValue()).map(settleInterruptedSave));
}

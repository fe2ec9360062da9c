import { getSaveStateEndpoint, submitSaveEndpoint } from '@quipstash/core/api/extension';
import type { UploadPart } from '@quipstash/core/api/imports';
import { MINUTE_MS } from '@quipstash/core/clock';
import { RefusalError } from '@quipstash/core/errors';
import { findLimitViolation } from '@quipstash/core/mediaLimits';
import { httpUrlSchema } from '@quipstash/core/models/importJob';
import { delay, retry } from 'es-toolkit';

import { api } from './api';
import { readMedia } from './readMedia';
import type { SaveState } from './storage';

const MAX_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 500;
const PART_TIMEOUT_MS = 3 * MINUTE_MS;
const POLL_INTERVAL_MS = 1000;
const POLL_TIMEOUT_MS = 2 * MINUTE_MS;

/** The picture or video that was right-clicked. */
export interface ClickedMedia {
  tabId: number;
  frameId?: number;
  srcUrl?: string;
  linkUrl?: string;
  frameUrl?: string;
  pageUrl?: string;
}

function findHttpUrl(...candidates: (string | undefined)[]): string | null {
  return candidates.find((url) => httpUrlSchema.safeParse(url).success) ?? null;
}

function retryUnlessRefused<T>(sendRequest: () => Promise<T>): Promise<T> {
  return retry(sendRequest, {
    retries: MAX_RETRY_COUNT,
    delay: (attemptIndex) => FIRST_RETRY_DELAY_MS * 2 ** attemptIndex,
    shouldRetry: (error) => !(error instanceof RefusalError),
  });
}

async function uploadPart(blob: Blob, { url, offset, length }: UploadPart): Promise<void> {
  const response = await fetch(url, {
    method: 'PUT',
    body: blob.slice(offset, offset + length, 'application/octet-stream'),
    signal: AbortSignal.timeout(PART_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`The upload at offset ${offset} failed with status ${response.status}`);
}

async function uploadBlob(token: string, id: string, blob: Blob, pageUrl: string | null): Promise<void> {
  const isImage = blob.type.startsWith('image/');
  const violation = findLimitViolation({ sizeBytes: blob.size, isImage, durationMs: null });
  if (violation) throw violation;

  const save = { id, url: pageUrl, sizeBytes: blob.size };
  let missingParts: UploadPart[];
  do {
    ({ missingParts } = await retryUnlessRefused(() => api.call(submitSaveEndpoint, { token, save })));
    for (const part of missingParts) await retryUnlessRefused(() => uploadPart(blob, part));
  } while (missingParts.length > 0);
}

/** Uploads the media's bytes where they can be read, and otherwise sends a link for the server to fetch. */
export async function submitSave(token: string, id: string, media: ClickedMedia): Promise<void> {
  const { tabId, frameId = 0, srcUrl, linkUrl, frameUrl, pageUrl } = media;
  const blob = srcUrl ? await readMedia(srcUrl, { tabId, frameIds: [frameId] }) : null;
  if (blob) return uploadBlob(token, id, blob, findHttpUrl(pageUrl));

  // A streamed video has no URL of its own, so the server looks for it in its post.
  const url = findHttpUrl(srcUrl, linkUrl, frameUrl, pageUrl);
  if (url === null)
    throw new RefusalError('not-found', "Can't read this file", 'Add it from the Quipstash app instead.');
  await retryUnlessRefused(() => api.call(submitSaveEndpoint, { token, save: { id, url, sizeBytes: null } }));
}

export async function waitForSaveResult(token: string, saveId: string): Promise<SaveState> {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    await delay(POLL_INTERVAL_MS);
    try {
      const state = await api.call(getSaveStateEndpoint, { token, saveId });
      if (state.status !== 'processing') return state;
    } catch (error) {
      // The server has the save, so a lost connection is not a failure.
      if (error instanceof RefusalError) throw error;
    }
  }
  return { status: 'submitted' };
}

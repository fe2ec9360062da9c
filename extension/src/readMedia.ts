import { MINUTE_MS } from '@quipstash/core/clock';
import { MAX_VIDEO_BYTES, MEGABYTE } from '@quipstash/core/limits';
import { browser, type Browser } from 'wxt/browser';

const DOWNLOAD_TIMEOUT_MS = 4 * MINUTE_MS;
/** A script's result travels as base64 in a message, which Chrome limits to 64 MB. */
const MAX_FRAME_READ_BYTES = 32 * MEGABYTE;

/** Ends the stream once it exceeds `maxBytes`, which is enough to refuse the file as too large. */
function createSizeLimiter(maxBytes: number): TransformStream<Uint8Array, Uint8Array> {
  let byteCount = 0;
  return new TransformStream({
    transform(chunk, controller) {
      controller.enqueue(chunk);
      byteCount += chunk.length;
      if (byteCount > maxBytes) controller.terminate();
    },
  });
}

/** Reads data: URLs, sites that the extension has access to, and servers that allow any origin. */
async function readInBackground(url: string): Promise<Blob | null> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok || !response.body) return null;
  const body = response.body.pipeThrough(createSizeLimiter(MAX_VIDEO_BYTES));
  return new Response(body, { headers: response.headers }).blob();
}

/** Runs in the page, so it can use nothing but its parameters. */
async function fetchAsDataUrl(url: string, maxBytes: number, timeoutMs: number): Promise<string | null> {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) }).catch(() => null);
  const blob = response?.ok ? await response.blob() : null;
  if (!blob || blob.size > maxBytes) return null;
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onloadend = () => resolve(reader.result as string | null);
    reader.readAsDataURL(blob);
  });
}

/** Reads blob: URLs, and media that is served only to its own page. */
async function readInFrame(url: string, target: Browser.scripting.InjectionTarget): Promise<Blob | null> {
  const [injection] = await browser.scripting.executeScript({
    target,
    injectImmediately: true,
    func: fetchAsDataUrl,
    args: [url, MAX_FRAME_READ_BYTES, DOWNLOAD_TIMEOUT_MS],
  });
  return injection?.result?.startsWith('data:') ? readInBackground(injection.result) : null;
}

/** Resolves to null when the browser does not let the extension read the media at `url`. */
export async function readMedia(url: string, frame: Browser.scripting.InjectionTarget): Promise<Blob | null> {
  for (const readBlob of [readInBackground, readInFrame]) {
    const blob = await readBlob(url, frame).catch(() => null);
    // A site may answer a request from outside its page with a sign-in page.
    if (blob && !blob.type.startsWith('text/html')) return blob;
  }
  return null;
}

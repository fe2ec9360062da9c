import { writeFile } from 'node:fs/promises';

import { assertDuration } from '../media/mediaRefusals';
import { readImageHeader } from '../media/openImage';
import { detectContent } from './detectContent';
import { downloadPlaylist } from './downloadPlaylist';
import { NoMediaError, tryInOrder } from './linkRefusals';
import { MIN_PREVIEW_SIDE } from './pages/pageMetadata';
import { isPlaceholder } from './placeholders';
import type { MediaSource } from './post';
import { requireSuccess, type FetchResource } from './resource';

const MAX_RENDITION_COUNT = 4;

/** Throws the `RefusalError` that is known without a request: a withheld file, or a video over the duration limit. */
export function assertSourceIsUsable({ urls, durationMs }: MediaSource): void {
  if (urls.length === 0) throw new NoMediaError('noFile');
  assertDuration(durationMs ?? null);
}

async function isIconSized(imageBytes: Buffer): Promise<boolean> {
  const { width, height } = await readImageHeader(imageBytes);
  return Math.max(width, height) < MIN_PREVIEW_SIDE;
}

async function downloadRendition(
  source: MediaSource,
  url: string,
  path: string,
  fetchResource: FetchResource,
): Promise<void> {
  const fetchMedia: FetchResource = (mediaUrl, headers) =>
    fetchResource(mediaUrl, { ...source.headers, ...headers });
  const resource = source.resource ?? requireSuccess(await fetchMedia(url));
  const content = await detectContent(resource);
  if (content === 'playlist') return downloadPlaylist(resource, path, fetchMedia);
  // A platform that answers its own media URL with a page is refusing the server.
  if (content === 'other')
    throw new NoMediaError(source.isPagePreview || isPlaceholder(resource) ? 'absent' : 'blocked');
  if (content === 'image' && source.isPagePreview && (await isIconSized(resource.body)))
    throw new NoMediaError('absent');
  await writeFile(path, resource.body);
}

/** Writes the best rendition that is available and within the limits to `path`. */
export async function downloadSource(
  source: MediaSource,
  path: string,
  fetchResource: FetchResource,
): Promise<void> {
  assertSourceIsUsable(source);
  const urls = source.urls.slice(0, MAX_RENDITION_COUNT);
  await tryInOrder(urls.map((url) => () => downloadRendition(source, url, path, fetchResource)));
}

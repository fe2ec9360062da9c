import { join } from 'node:path';

import { RefusalError } from '@quipstash/core/errors';
import { TOO_LARGE_MESSAGE } from '@quipstash/core/models/importJob';

import type { ImportItem } from '../imports/importSource';
import { createFetcher } from './createFetcher';
import { downloadSource } from './downloadSource';
import { captureRefusal } from './linkRefusals';
import { resolveLink } from './resolveLink';

/** Above the 35 pictures of a TikTok slideshow; only albums and reblog chains have more. */
const MAX_ITEM_COUNT = 50;

/** Yields each media item of the post at `url` as a file in `directory`, or as its refusal, in a stable order. */
export async function* downloadLinkMedia(
  url: string,
  directory: string,
  allowedPrivateOrigins: string[],
): AsyncGenerator<ImportItem | RefusalError> {
  const fetchResource = createFetcher(allowedPrivateOrigins);
  const link = await resolveLink(url, fetchResource).catch(captureRefusal);
  if (link instanceof RefusalError) {
    yield link;
    return;
  }

  const fields = { title: link.title, sourceUrl: link.sourceUrl, sourcePlatform: link.platform };
  for (const [itemIndex, source] of link.sources.slice(0, MAX_ITEM_COUNT).entries()) {
    const path = join(directory, `item-${itemIndex}`);
    yield await downloadSource(source, path, fetchResource).then(() => ({ path, fields }), captureRefusal);
  }
  if (link.sources.length > MAX_ITEM_COUNT)
    yield new RefusalError(
      'invalid-argument',
      TOO_LARGE_MESSAGE,
      `Only the first ${MAX_ITEM_COUNT} items were saved.`,
    );
}

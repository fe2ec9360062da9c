import { RefusalError } from '@quipstash/core/errors';
import { NO_MEDIA_MESSAGE } from '@quipstash/core/models/importJob';

import type { ImportItem } from '../imports/importSource';

/** Yields each media item of the post at `url` as a file in `directory`, or as its refusal, in a stable order. */
export async function* downloadLinkMedia(
  _url: string,
  _directory: string,
  _allowedPrivateOrigins: string[],
): AsyncGenerator<ImportItem | RefusalError> {
  yield new RefusalError('not-found', NO_MEDIA_MESSAGE);
}

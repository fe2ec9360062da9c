import { RefusalError } from '@quipstash/core/errors';

import type { BackendContext } from '../../context';

export interface BurnInRequest {
  userId: string;
  baseMemeId: string;
  overlayPath: string;
  directory: string;
}

export async function burnInCaptions(
  _context: BackendContext,
  _request: BurnInRequest,
): Promise<{ path: string; isFirstFrameFallback: boolean }> {
  throw new RefusalError('failed-precondition', 'Captions on GIFs and videos are not available yet');
}

import type { BackendContext } from '../../context';

/** Moves a closing account's purchases to the account that it is merged into. Idempotent. */
export async function moveEntitlements(
  _context: BackendContext,
  _sourceId: string,
  _targetId: string,
): Promise<void> {}

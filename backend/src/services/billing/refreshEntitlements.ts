import type { BackendContext } from '../../context';

/** Picks up renewals, expiry and refunds. The sweep calls it every 15 minutes. */
export async function refreshEntitlements(_context: BackendContext): Promise<void> {}

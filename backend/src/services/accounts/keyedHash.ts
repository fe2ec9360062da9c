import { createHmac } from 'node:crypto';

/** An HMAC, so that a leaked database does not allow a brute-force search of short codes or addresses. */
export function computeKeyedHash(signingSecret: string, ...parts: string[]): string {
  return createHmac('sha256', signingSecret).update(JSON.stringify(parts)).digest('hex');
}

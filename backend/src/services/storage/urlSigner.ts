import { createHmac, timingSafeEqual } from 'node:crypto';

import type { Clock } from '@quipstash/core/clock';
import { MediaStoreError } from '@quipstash/core/errors';

export interface MediaGrant {
  method: 'GET' | 'PUT';
  key: string;
  /** The exact request body size: 0 for GET. */
  bodyBytes: number;
}

export interface UrlSigner {
  signUrl(grant: MediaGrant, ttlSeconds: number): string;
  /** Throws a `MediaStoreError` unless `signature` covers `grant` and has not expired. */
  verifySignature(grant: MediaGrant, expiresAt: string, signature: string): void;
}

export function createUrlSigner(options: {
  functionsUrl: string;
  signingSecret: string;
  clock: Clock;
}): UrlSigner {
  const { functionsUrl, signingSecret, clock } = options;

  function computeSignature({ method, key, bodyBytes }: MediaGrant, expiresAt: string): string {
    return createHmac('sha256', signingSecret)
      .update(JSON.stringify(['media', method, key, bodyBytes, expiresAt]))
      .digest('hex');
  }

  return {
    signUrl(grant, ttlSeconds) {
      const expiresAt = String(clock.now() + ttlSeconds * 1000);
      return `${functionsUrl}/media/${grant.key}?expires=${expiresAt}&signature=${computeSignature(grant, expiresAt)}`;
    },

    verifySignature(grant, expiresAt, signature) {
      const expected = Buffer.from(computeSignature(grant, expiresAt));
      const actual = Buffer.from(signature);
      if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
        throw new MediaStoreError('refused', 'The signature does not match the request');
      }
      if (Number(expiresAt) <= clock.now())
        throw new MediaStoreError('expired', `The URL expired at ${expiresAt}`);
    },
  };
}

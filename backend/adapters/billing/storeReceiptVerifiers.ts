import type { SecretParam } from 'firebase-functions/params';

import type { ReceiptVerifiers } from '../../src/services/billing/receiptVerifier';

export const storeSecrets: SecretParam[] = [];

export function createStoreReceiptVerifiers(): ReceiptVerifiers {
  return {};
}

import type { Clock } from '@quipstash/core/clock';

import type { ReceiptVerifiers } from '../../backend/src/services/billing/receiptVerifier';

export function createFakeReceiptVerifiers(_stateDirectory: string, _clock: Clock): ReceiptVerifiers {
  return {};
}

export function createFakeStoreCommands(_stateDirectory: string, _clock: Clock) {
  return {};
}

// Stands in for both app stores. The emulator runs functions in many processes, so each purchase is a file.
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { PurchaseStatus } from '@quipstash/core/api/billing';
import { DAY_MS, type Clock } from '@quipstash/core/clock';
import { idSchema } from '@quipstash/core/models/fields';

import type { ReceiptVerifier, ReceiptVerifiers } from '../../backend/src/services/billing/receiptVerifier';
import type { FakePurchaseState, FakeStoreCommands } from '../shared/fakeStoreCommands';

export const FAKE_PERIOD_MS = 30 * DAY_MS;

interface FakePurchase {
  billingAccountId: string | null;
  state: FakePurchaseState;
  createdAt: number;
  stateChangedAt: number;
}

function createPurchaseFiles(stateDirectory: string) {
  const directory = join(stateDirectory, 'purchases');
  return {
    readPurchase(purchaseToken: string): FakePurchase | null {
      const path = join(directory, purchaseToken);
      if (!idSchema.safeParse(purchaseToken).success || !existsSync(path)) return null;
      return JSON.parse(readFileSync(path, 'utf8')) as FakePurchase;
    },
    writePurchase(purchaseToken: string, purchase: FakePurchase): void {
      const path = join(directory, purchaseToken);
      mkdirSync(directory, { recursive: true });
      writeFileSync(`${path}.partial`, JSON.stringify(purchase));
      renameSync(`${path}.partial`, path);
    },
  };
}

function getExpiryTime({ state, createdAt, stateChangedAt }: FakePurchase, now: number): number {
  const renewingUntil = state === 'renewing' ? now : stateChangedAt;
  const renewalCount = Math.floor((renewingUntil - createdAt) / FAKE_PERIOD_MS);
  return createdAt + (renewalCount + 1) * FAKE_PERIOD_MS;
}

function getPurchaseStatus(purchase: FakePurchase, now: number): PurchaseStatus {
  if (purchase.state === 'pending' || purchase.state === 'refunded') return purchase.state;
  return getExpiryTime(purchase, now) > now ? 'active' : 'expired';
}

export function createFakeReceiptVerifiers(stateDirectory: string, clock: Clock): ReceiptVerifiers {
  const { readPurchase } = createPurchaseFiles(stateDirectory);
  const verifier: ReceiptVerifier = {
    async verifyReceipt(purchaseToken) {
      const purchase = readPurchase(purchaseToken);
      if (!purchase) return null;
      return {
        subscriptionId: purchaseToken,
        purchaseToken,
        billingAccountId: purchase.billingAccountId,
        status: getPurchaseStatus(purchase, clock.now()),
        expiresAt: getExpiryTime(purchase, clock.now()),
      };
    },
  };
  return { ios: verifier, android: verifier };
}

export function createFakeStoreCommands(stateDirectory: string, clock: Clock): FakeStoreCommands {
  const { readPurchase, writePurchase } = createPurchaseFiles(stateDirectory);
  return {
    createFakePurchase(billingAccountId, state) {
      const purchaseToken = randomUUID();
      const now = clock.now();
      writePurchase(purchaseToken, { billingAccountId, state, createdAt: now, stateChangedAt: now });
      return purchaseToken;
    },
    setFakePurchaseState(purchaseToken, state) {
      const purchase = readPurchase(purchaseToken);
      if (!purchase) throw new Error(`The fake store has no purchaseToken ${purchaseToken}`);
      writePurchase(purchaseToken, { ...purchase, state, stateChangedAt: clock.now() });
    },
    isFakePurchaseActive(purchaseToken) {
      const purchase = readPurchase(purchaseToken);
      return purchase !== null && getPurchaseStatus(purchase, clock.now()) === 'active';
    },
  };
}

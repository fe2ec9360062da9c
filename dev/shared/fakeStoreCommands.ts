/** A `cancelled` subscription stays active until the end of its current period. */
export type FakePurchaseState = 'pending' | 'renewing' | 'cancelled' | 'refunded';

export interface FakeStoreCommands {
  /** Returns the purchase token. */
  createFakePurchase(billingAccountId: string | null, state: FakePurchaseState): string;
  setFakePurchaseState(purchaseToken: string, state: FakePurchaseState): void;
  /** Whether a phone's store would list the purchase as paid and current. */
  isFakePurchaseActive(purchaseToken: string): boolean;
}

export type PurchaseResult =
  | { status: 'active'; purchaseToken: string }
  | { status: 'pending' | 'cancelled' }
  | { status: 'error'; message: string };

export interface Billing {
  getProduct(): Promise<{ productId: string; displayPrice: string }>;
  purchase(billingAccountId: string): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
}

export interface VerifiedSubscription {
  productId: string;
  status: 'active' | 'expired' | 'refunded';
  expiresAt: number;
}

export interface ReceiptVerifier {
  verifyReceipt(purchaseToken: string): Promise<VerifiedSubscription>;
}

/** A store without credentials has no verifier, and its receipts are refused. */
export type ReceiptVerifiers = Partial<Record<'ios' | 'android', ReceiptVerifier>>;

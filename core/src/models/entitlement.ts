import { z } from 'zod';

import { timestampSchema } from './fields';

/** The id of the auto-renewing subscription in both stores. */
export const PRO_PRODUCT_ID = 'quipstash.pro';

/** An App Store transaction carries its certificate chain, which takes about 6 KB. */
const MAX_PURCHASE_TOKEN_LENGTH = 32_000;

export const entitlementSchema = z.object({
  userId: z.string(),
  platform: z.enum(['ios', 'android']),
  productId: z.string(),
  purchaseToken: z.string().min(1).max(MAX_PURCHASE_TOKEN_LENGTH),
  status: z.enum(['active', 'expired', 'refunded']),
  expiresAt: timestampSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;
export type StorePlatform = Entitlement['platform'];

/** Worded for the middle of a sentence. */
export const STORE_NAMES: Record<StorePlatform, string> = { ios: 'the App Store', android: 'Google Play' };

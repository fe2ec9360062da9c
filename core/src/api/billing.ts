import { z } from 'zod';

import { entitlementSchema } from '../models/entitlement';
import { idSchema } from '../models/fields';
import { defineEndpoint } from './endpoint';

const receiptSchema = entitlementSchema.pick({ platform: true, purchaseToken: true });
export type Receipt = z.infer<typeof receiptSchema>;

/** A `pending` purchase is not paid yet and has no entitlement. */
const purchaseStatusSchema = z.enum([...entitlementSchema.shape.status.options, 'pending']);
export type PurchaseStatus = z.infer<typeof purchaseStatusSchema>;

/** Called before the store charges. Refuses a purchase that the server could not verify or the user already has. */
export const preparePurchaseEndpoint = defineEndpoint('billing.preparePurchase', {
  input: entitlementSchema.pick({ platform: true }),
  output: z.object({ billingAccountId: idSchema }),
});

/** Idempotent. Asks the store for the subscription's current state and writes the entitlement. */
export const verifyPurchaseEndpoint = defineEndpoint('billing.verifyPurchase', {
  input: receiptSchema,
  output: z.object({ status: purchaseStatusSchema }),
});

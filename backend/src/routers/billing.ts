import { preparePurchaseEndpoint, verifyPurchaseEndpoint } from '@quipstash/core/api/billing';

import { preparePurchase, verifyPurchase } from '../services/billing/purchases';
import { defineUserRoute } from './route';

export const billingRoutes = [
  defineUserRoute(preparePurchaseEndpoint, async ({ context, user, input }) => ({
    billingAccountId: preparePurchase(context, user, input.platform),
  })),
  defineUserRoute(verifyPurchaseEndpoint, async ({ context, user, input }) => ({
    status: await verifyPurchase(context, user.id, input),
  })),
];

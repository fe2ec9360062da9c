import type { Billing } from '@/services/platform/billing';

export function createFakeBilling(): Billing {
  return {
    getProduct: async () => ({ productId: 'pro', displayPrice: '$2.99' }),
    purchase: async () => ({ status: 'cancelled' }),
    restore: async () => ({ status: 'cancelled' }),
  };
}

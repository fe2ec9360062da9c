import type { Billing } from '@/services/platform/billing';

const UNAVAILABLE = { status: 'error', message: 'Pro is not on sale yet' } as const;

export function createStoreBilling(): Billing {
  return {
    getProduct: () => Promise.reject(new Error('No store product is configured')),
    purchase: async () => UNAVAILABLE,
    restore: async () => UNAVAILABLE,
  };
}

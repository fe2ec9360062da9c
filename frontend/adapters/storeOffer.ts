import { PRO_PRODUCT_ID } from '@quipstash/core/models/entitlement';
import {
  fetchProducts,
  initConnection,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
} from 'expo-iap';

import type { StoreProduct } from '@/services/platform/billing';
import { formatCount } from '@/utils/format';

export interface ProOffer extends StoreProduct {
  /** Selects the base plan on Google Play. */
  offerToken?: string | null;
}

const ISO_PERIOD_UNITS: Record<string, string> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

function formatPeriod(count: number, unit: string): string {
  return count === 1 ? unit : formatCount(count, unit);
}

function toAppStoreOffer(product: ProductSubscriptionIOS): ProOffer | null {
  const { displayPrice, subscriptionPeriodNumberIOS: count, subscriptionPeriodUnitIOS: unit } = product;
  return count && unit ? { displayPrice, period: formatPeriod(Number(count), unit) } : null;
}

function toGooglePlayOffer({ subscriptionOffers }: ProductSubscriptionAndroid): ProOffer | null {
  // The base plan has one pricing phase; a trial or discount offer has more.
  const basePlan = subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  // `billingPeriod` is an ISO 8601 duration such as P1M.
  const unit = phase && ISO_PERIOD_UNITS[phase.billingPeriod.slice(-1)];
  if (!basePlan || !phase || !unit) return null;
  return {
    displayPrice: phase.formattedPrice,
    period: formatPeriod(Number(phase.billingPeriod.slice(1, -1)), unit),
    offerToken: basePlan.offerTokenAndroid,
  };
}

/** Resolves to null when the store does not sell Pro. */
export async function fetchProOffer(): Promise<ProOffer | null> {
  await initConnection();
  const [product] = (await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'subs' })) ?? [];
  if (product?.type !== 'subs') return null;
  return product.platform === 'ios' ? toAppStoreOffer(product) : toGooglePlayOffer(product);
}

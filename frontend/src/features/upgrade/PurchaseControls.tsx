import { STORE_NAMES } from '@quipstash/core/models/entitlement';
import { useMutation, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ErrorText } from '@/components/ErrorText';
import { Spinner } from '@/components/Spinner';
import { purchasePro, restorePro, type PurchaseOutcome } from '@/services/billing/purchaseFlow';
import { useLibrary, usePlatform } from '@/services/hooks/contexts';
import { describeError } from '@/utils/describeError';

import { RenewalTerms } from './RenewalTerms';

const FLOWS = { purchase: purchasePro, restore: restorePro };

const OUTCOME_NOTICES: Partial<Record<PurchaseOutcome, string>> = {
  pending: 'Your payment is waiting for approval. Pro turns on by itself once it goes through.',
  unconfirmed:
    "Your purchase is safe. Pro turns on as soon as we can confirm it, so there's no need to buy again.",
  inactive: 'No active subscription was found for the store account on this phone.',
};

export function PurchaseControls() {
  const platform = usePlatform();
  const { sync } = useLibrary();
  const product = useQuery({ queryKey: ['storeProduct'], queryFn: platform.billing.getProduct, gcTime: 0 });
  const flow = useMutation({
    mutationFn: (name: keyof typeof FLOWS) => FLOWS[name](platform, sync),
    meta: { hasInlineError: true },
  });
  const runningFlow = flow.isPending ? flow.variables : null;
  const notice = flow.data && OUTCOME_NOTICES[flow.data];

  return (
    <View className="gap-2">
      <View aria-live="polite">{notice && <Banner icon="info-outline" message={notice} className="" />}</View>
      {product.data && (
        <AppText variant="heading" className="text-center">
          {product.data.displayPrice} every {product.data.period}
        </AppText>
      )}
      {product.isPending && <Spinner />}
      {!product.data && !product.isPending && (
        <Banner
          icon="error-outline"
          message={`Can't get the price from ${STORE_NAMES[platform.billing.platform]} right now.`}
          action={{ label: 'Try again', onPress: product.refetch, isBusy: product.isFetching }}
          className=""
        />
      )}
      <View className="items-center">
        <ErrorText message={flow.error ? describeError(flow.error) : undefined} />
      </View>
      <ActionButton
        label="Subscribe"
        isBusy={runningFlow === 'purchase'}
        isDisabled={!product.data || runningFlow === 'restore'}
        onPress={() => flow.mutate('purchase')}
      />
      <ActionButton
        variant="text"
        label="Restore purchase"
        isBusy={runningFlow === 'restore'}
        isDisabled={runningFlow === 'purchase'}
        onPress={() => flow.mutate('restore')}
      />
      {product.data && <RenewalTerms product={product.data} />}
    </View>
  );
}

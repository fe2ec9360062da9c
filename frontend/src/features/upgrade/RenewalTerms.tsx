import type { StorePlatform } from '@quipstash/core/models/entitlement';
import { useMutation } from '@tanstack/react-query';
import { Linking, Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { usePlatform } from '@/services/hooks/contexts';
import type { StoreProduct } from '@/services/platform/billing';

const STORE_TERMS: Record<StorePlatform, string> = {
  ios: 'Payment is charged to your Apple Account. Cancel in your App Store settings at least 24 hours before the next renewal.',
  android:
    'Payment is charged to your Google Play account. Cancel at any time under Subscriptions in Google Play.',
};

function LegalLink({ label, url }: { label: string; url: string }) {
  const opening = useMutation({ mutationFn: () => Linking.openURL(url) });
  return (
    <Pressable
      role="link"
      onPress={() => opening.mutate()}
      className="min-h-11 justify-center px-3 active:opacity-60"
    >
      <AppText variant="smallStrong" tone="link">
        {label}
      </AppText>
    </Pressable>
  );
}

export function RenewalTerms({ product }: { product: StoreProduct }) {
  const { platform, legalLinks } = usePlatform().billing;
  return (
    <View>
      <AppText variant="small" tone="quiet" className="text-center">
        Renews automatically at {product.displayPrice} every {product.period} until you cancel.{' '}
        {STORE_TERMS[platform]}
      </AppText>
      <View className="flex-row flex-wrap justify-center">
        {legalLinks.termsUrl ? <LegalLink label="Terms of Use" url={legalLinks.termsUrl} /> : null}
        {legalLinks.privacyPolicyUrl ? (
          <LegalLink label="Privacy Policy" url={legalLinks.privacyPolicyUrl} />
        ) : null}
      </View>
    </View>
  );
}

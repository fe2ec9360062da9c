import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { PurchaseStatus } from '@quipstash/core/api/billing';
import { PRO_PRODUCT_ID } from '@quipstash/core/models/entitlement';
import { z } from 'zod';

import type { ReceiptVerifier } from '../../src/services/billing/receiptVerifier';

type GooglePlayClient = androidpublisher_v3.Androidpublisher;
type PlaySubscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

const REQUEST_TIMEOUT_MS = 15_000;
/** The token is a URL path segment, where a leading dot would select another resource. */
const PURCHASE_TOKEN_PATTERN = /^[^.]/;
/** A cancelled subscription stays paid until its expiry time. */
const PAID_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
/** The responses to a malformed, unknown and long-expired token. */
const invalidTokenErrorSchema = z.object({ status: z.literal([400, 404, 410]) });

/** Authenticates as the functions' service account, which needs access to the app in the Play Console. */
export function createGooglePlayClient(): GooglePlayClient {
  return androidpublisher({
    version: 'v3',
    auth: new auth.GoogleAuth({ scopes: ['https://www.googleapis.com/auth/androidpublisher'] }),
    timeout: REQUEST_TIMEOUT_MS,
  });
}

async function fetchSubscription(
  client: GooglePlayClient,
  packageName: string,
  token: string,
): Promise<PlaySubscription | null> {
  if (!PURCHASE_TOKEN_PATTERN.test(token)) return null;
  try {
    return (await client.purchases.subscriptionsv2.get({ packageName, token })).data;
  } catch (error) {
    if (invalidTokenErrorSchema.safeParse(error).success) return null;
    throw error;
  }
}

function getPurchaseStatus({ subscriptionState, canceledStateContext }: PlaySubscription): PurchaseStatus {
  if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING') return 'pending';
  // The remaining time of a replaced subscription belongs to the token that replaced it.
  if (canceledStateContext?.replacementCancellation) return 'expired';
  return PAID_STATES.includes(subscriptionState ?? '') ? 'active' : 'expired';
}

export function createGooglePlayVerifier(client: GooglePlayClient, packageName: string): ReceiptVerifier {
  return {
    async verifyReceipt(token) {
      const subscription = await fetchSubscription(client, packageName, token);
      const lineItem = subscription?.lineItems?.find(({ productId }) => productId === PRO_PRODUCT_ID);
      if (!subscription || !lineItem) return null;

      const { externalAccountIdentifiers, outOfAppPurchaseContext, acknowledgementState } = subscription;
      // A resubscription in the Play Store names its previous account, and keeps it only if the acknowledgement does.
      const previousAccountId =
        outOfAppPurchaseContext?.expiredExternalAccountIdentifiers?.obfuscatedExternalAccountId;
      // Google refunds a purchase that is not acknowledged within three days.
      const acknowledgePurchase = () =>
        client.purchases.subscriptions.acknowledge({
          packageName,
          subscriptionId: PRO_PRODUCT_ID,
          token,
          requestBody: previousAccountId
            ? { externalAccountIds: { obfuscatedAccountId: previousAccountId } }
            : {},
        });
      return {
        subscriptionId: token,
        purchaseToken: token,
        billingAccountId:
          externalAccountIdentifiers?.obfuscatedExternalAccountId ?? previousAccountId ?? null,
        status: getPurchaseStatus(subscription),
        expiresAt: lineItem.expiryTime ? Date.parse(lineItem.expiryTime) : 0,
        ...(acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && { acknowledgePurchase }),
      };
    },
  };
}

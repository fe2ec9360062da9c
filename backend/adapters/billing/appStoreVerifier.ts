import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import type { PurchaseStatus } from '@quipstash/core/api/billing';
import { PRO_PRODUCT_ID } from '@quipstash/core/models/entitlement';

import type { ReceiptVerifier, VerifiedSubscription } from '../../src/services/billing/receiptVerifier';
import type { AppStoreSettings } from './storeSettings';

// App Review and TestFlight buy in the sandbox. The library's other environments skip signature checks.
const TRUSTED_ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];
const ENABLE_REVOCATION_CHECKS = true;

/** Apple's two clients for one environment. */
export interface AppStoreClient {
  dataVerifier: SignedDataVerifier;
  api: AppStoreServerAPIClient;
}

export function createAppStoreClients(settings: AppStoreSettings): AppStoreClient[] {
  const { bundleId, appAppleId, issuerId, keyId, privateKey } = settings;
  const roots = settings.rootCertificates.map((certificate) => Buffer.from(certificate, 'base64'));
  return TRUSTED_ENVIRONMENTS.map((environment) => ({
    dataVerifier: new SignedDataVerifier(roots, ENABLE_REVOCATION_CHECKS, environment, bundleId, appAppleId),
    api: new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, environment),
  }));
}

/** Resolves to null unless Apple signed the transaction for this app in the client's environment. */
async function decodeTransaction(
  { dataVerifier }: AppStoreClient,
  signedTransaction: string,
): Promise<JWSTransactionDecodedPayload | null> {
  try {
    return await dataVerifier.verifyAndDecodeTransaction(signedTransaction);
  } catch (error) {
    const isInvalid =
      error instanceof VerificationException &&
      error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
    if (isInvalid) return null;
    throw error;
  }
}

function toPurchaseStatus(status: number | undefined): PurchaseStatus {
  if (status === Status.ACTIVE || status === Status.BILLING_GRACE_PERIOD) return 'active';
  return status === Status.REVOKED ? 'refunded' : 'expired';
}

async function fetchSubscription(
  { api, dataVerifier }: AppStoreClient,
  originalTransactionId: string,
): Promise<VerifiedSubscription | null> {
  const { data: groups = [] } = await api.getAllSubscriptionStatuses(originalTransactionId);
  const latest = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!latest?.signedTransactionInfo) return null;
  const transaction = await dataVerifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
  if (transaction.productId !== PRO_PRODUCT_ID) return null;

  const graceRenewal =
    latest.status === Status.BILLING_GRACE_PERIOD && latest.signedRenewalInfo
      ? await dataVerifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo)
      : null;
  return {
    subscriptionId: `${transaction.environment}:${originalTransactionId}`,
    // The certificate of the first transaction expires while the subscription still renews.
    purchaseToken: latest.signedTransactionInfo,
    billingAccountId: transaction.appAccountToken?.toLowerCase() || null,
    status: toPurchaseStatus(latest.status),
    expiresAt: graceRenewal?.gracePeriodExpiresDate ?? transaction.expiresDate ?? 0,
  };
}

export function createAppStoreVerifier(clients: AppStoreClient[]): ReceiptVerifier {
  return {
    async verifyReceipt(signedTransaction) {
      for (const client of clients) {
        const transaction = await decodeTransaction(client, signedTransaction);
        // A signature stays valid after a refund, so the transaction only identifies the subscription.
        if (transaction?.originalTransactionId)
          return fetchSubscription(client, transaction.originalTransactionId);
      }
      return null;
    },
  };
}

import { once } from 'es-toolkit';

import type { ReceiptVerifier, ReceiptVerifiers } from '../../src/services/billing/receiptVerifier';
import {
  readStoreSettings,
  storeSettingsSecret,
  type AppStoreSettings,
  type GooglePlaySettings,
} from './storeSettings';

export const storeSecrets = [storeSettingsSecret];

async function loadAppStoreVerifier(settings: AppStoreSettings): Promise<ReceiptVerifier> {
  const { createAppStoreClients, createAppStoreVerifier } = await import('./appStoreVerifier');
  return createAppStoreVerifier(createAppStoreClients(settings));
}

async function loadGooglePlayVerifier({ packageName }: GooglePlaySettings): Promise<ReceiptVerifier> {
  const { createGooglePlayClient, createGooglePlayVerifier } = await import('./googlePlayVerifier');
  return createGooglePlayVerifier(createGooglePlayClient(), packageName);
}

/** Loads a store's library with its first receipt, so that functions start without it. */
function createLazyVerifier(loadVerifier: () => Promise<ReceiptVerifier>): ReceiptVerifier {
  const getVerifier = once(loadVerifier);
  return { verifyReceipt: async (purchaseToken) => (await getVerifier()).verifyReceipt(purchaseToken) };
}

export function createStoreReceiptVerifiers(): ReceiptVerifiers {
  const { appStore, googlePlay } = readStoreSettings();
  return {
    ios: appStore && createLazyVerifier(() => loadAppStoreVerifier(appStore)),
    android: googlePlay && createLazyVerifier(() => loadGooglePlayVerifier(googlePlay)),
  };
}

import { systemClock as clock } from '@quipstash/core/clock';
import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';

import { createStoreReceiptVerifiers, storeSecrets } from './adapters/billing/storeReceiptVerifiers';
import { cloudTaskQueue } from './adapters/cloudTaskQueue';
import { createFirestoreMediaStore } from './adapters/firestoreMediaStore';
import { createSmtpMailSender } from './adapters/smtpMailSender';
import { readSettings, requiredSecrets } from './settings';
import type { BackendContext } from './src/context';
import { createFunctions } from './src/functions';
import { createUrlSigner } from './src/services/storage/urlSigner';

function createProductionContext(): BackendContext {
  const { signingSecret, smtpUrl, mailFrom, functionsUrl } = readSettings();
  initializeApp();
  const urlSigner = createUrlSigner({ functionsUrl, signingSecret, clock });
  return {
    clock,
    signingSecret,
    functionsUrl,
    urlSigner,
    mediaStore: createFirestoreMediaStore(urlSigner),
    taskQueue: cloudTaskQueue,
    mailSender: createSmtpMailSender(smtpUrl, mailFrom),
    smsSender: null,
    receiptVerifiers: createStoreReceiptVerifiers(),
    allowedPrivateOrigins: [],
  };
}

setGlobalOptions({ secrets: [...requiredSecrets, ...storeSecrets] });

export const { api, search, media, runImport, tagMeme, closeAccount, sweep } =
  createFunctions(createProductionContext);

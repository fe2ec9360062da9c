import { initializeApp } from 'firebase-admin/app';

import { cloudTaskQueue } from '../../backend/adapters/cloudTaskQueue';
import { createFirestoreMediaStore } from '../../backend/adapters/firestoreMediaStore';
import type { BackendContext } from '../../backend/src/context';
import { createUrlSigner } from '../../backend/src/services/storage/urlSigner';
import { getFunctionsUrl, getOrigin, PROJECT_ID } from '../shared/addresses';
import { readEnvironment } from './environment';
import { createFakeReceiptVerifiers } from './fakeStore';
import { createStateFiles } from './stateFiles';

const signingSecret = 'signing-secret-for-the-emulator-only';

export function createDevContext(): BackendContext {
  const { ports, stateDirectory } = readEnvironment();
  // Without a service account id, enqueuing a task asks the cloud metadata server for one.
  initializeApp({ projectId: PROJECT_ID, serviceAccountId: `emulator@${PROJECT_ID}.invalid` });
  const stateFiles = createStateFiles(stateDirectory);
  const clock = { now: () => Date.now() + stateFiles.getClockOffset() };
  const functionsUrl = getFunctionsUrl(ports);
  const urlSigner = createUrlSigner({ functionsUrl, signingSecret, clock });
  return {
    clock,
    signingSecret,
    functionsUrl,
    urlSigner,
    mediaStore: createFirestoreMediaStore(urlSigner),
    taskQueue: cloudTaskQueue,
    mailSender: { sendMail: stateFiles.appendToInbox },
    smsSender: { sendSms: stateFiles.appendToInbox },
    receiptVerifiers: createFakeReceiptVerifiers(stateDirectory, clock),
    allowedPrivateOrigins: [getOrigin(ports.sampleSite)],
  };
}

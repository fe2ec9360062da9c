import { randomUUID } from 'node:crypto';

import { systemClock } from '@quipstash/core/clock';
import { initializeApp } from 'firebase-admin/app';

import { createFirestoreMediaStore } from '../adapters/firestoreMediaStore';
import { createUrlSigner } from '../src/services/storage/urlSigner';
import { exitWithError, readDirectoryArgument, runAddTemplates } from './addTemplatesCommand';

const directory = readDirectoryArgument('templates:add');
// Required, so that the command never writes to whichever project the credentials default to.
const projectId =
  process.env.GOOGLE_CLOUD_PROJECT ||
  exitWithError('Set GOOGLE_CLOUD_PROJECT to the id of the Firebase project.');

initializeApp({ projectId });
// The command signs no URL, so it does not need the deployment's secret.
const urlSigner = createUrlSigner({ functionsUrl: '', signingSecret: randomUUID(), clock: systemClock });
await runAddTemplates(createFirestoreMediaStore(urlSigner), directory);

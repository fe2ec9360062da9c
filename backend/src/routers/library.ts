import { submitImportEndpoint } from '@quipstash/core/api/imports';
import { signMediaUrlsEndpoint } from '@quipstash/core/api/media';
import { pullChangesEndpoint, pushEditsEndpoint } from '@quipstash/core/api/sync';
import { tagSkippedEndpoint } from '@quipstash/core/api/tagging';

import { submitImport } from '../services/imports/submitImport';
import { signMediaUrls } from '../services/storage/signMediaUrls';
import { pullChanges } from '../services/sync/pullChanges';
import { pushEdits } from '../services/sync/pushEdits';
import { tagSkippedMemes } from '../services/tagging/tagSkippedMemes';
import { defineUserRoute } from './route';

export const libraryRoutes = [
  defineUserRoute(pullChangesEndpoint, ({ user, input }) => pullChanges(user, input.cursor)),
  defineUserRoute(pushEditsEndpoint, ({ context, user, input }) => pushEdits(context, user.id, input.edits)),
  defineUserRoute(submitImportEndpoint, async ({ context, user, input }) => ({
    missingParts: await submitImport(context, user.id, input),
  })),
  defineUserRoute(signMediaUrlsEndpoint, async ({ context, user, input }) => ({
    urlsByKey: await signMediaUrls(context.mediaStore, user.id, input.keys),
  })),
  defineUserRoute(tagSkippedEndpoint, async ({ context, user }) => ({
    queuedCount: await tagSkippedMemes(context, user.id),
  })),
];

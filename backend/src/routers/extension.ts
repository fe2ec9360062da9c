import {
  checkPairingEndpoint,
  createPairingCodeEndpoint,
  getSaveStateEndpoint,
  listBrowsersEndpoint,
  pairBrowserEndpoint,
  revokeBrowserEndpoint,
  submitSaveEndpoint,
  unpairBrowserEndpoint,
} from '@quipstash/core/api/extension';

import { listScopedTokens, revokeScopedToken, verifyScopedToken } from '../services/accounts/scopedTokens';
import { createPairingCode, pairBrowser } from '../services/extension/pairing';
import { getSaveState, submitSave } from '../services/extension/saves';
import { definePublicRoute, defineUserRoute } from './route';

export const extensionRoutes = [
  defineUserRoute(createPairingCodeEndpoint, async ({ context, user }) => ({
    code: await createPairingCode(context, user.id),
  })),
  defineUserRoute(listBrowsersEndpoint, async ({ user }) => ({
    browsers: await listScopedTokens(user.id, 'extension'),
  })),
  defineUserRoute(revokeBrowserEndpoint, ({ user, input }) =>
    revokeScopedToken(user.id, 'extension', input.id),
  ),

  definePublicRoute(pairBrowserEndpoint, async ({ context, caller, input }) => ({
    token: await pairBrowser(context, input, caller.ipAddress),
  })),
  definePublicRoute(checkPairingEndpoint, async ({ input }) => {
    await verifyScopedToken(input.token, 'extension');
  }),
  definePublicRoute(unpairBrowserEndpoint, async ({ input }) => {
    const { user, tokenId } = await verifyScopedToken(input.token, 'extension');
    await revokeScopedToken(user.id, 'extension', tokenId);
  }),
  definePublicRoute(submitSaveEndpoint, async ({ context, input }) => ({
    missingParts: await submitSave(context, input.token, input.save),
  })),
  definePublicRoute(getSaveStateEndpoint, ({ input }) => getSaveState(input.token, input.saveId)),
];

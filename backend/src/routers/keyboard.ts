import {
  getKeyboardAccessEndpoint,
  revokeKeyboardTokenEndpoint,
  signKeyboardUrlEndpoint,
} from '@quipstash/core/api/keyboard';

import { getKeyboardAccess, revokeKeyboardToken, signKeyboardUrl } from '../services/keyboard/keyboardAccess';
import { definePublicRoute, defineUserRoute, type Route } from './route';

export const keyboardRoutes: Route[] = [
  defineUserRoute(getKeyboardAccessEndpoint, ({ context, user, input }) =>
    getKeyboardAccess(context, user.id, input.currentToken),
  ),
  definePublicRoute(revokeKeyboardTokenEndpoint, ({ input }) => revokeKeyboardToken(input.token)),
  definePublicRoute(signKeyboardUrlEndpoint, async ({ context, input }) => ({
    url: await signKeyboardUrl(context, input.token, input.fileName),
  })),
];

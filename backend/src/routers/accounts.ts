import {
  deleteAccountEndpoint,
  discardDeviceAccountEndpoint,
  getSignInOptionsEndpoint,
  linkAddressEndpoint,
  openAccountEndpoint,
  requestCodeEndpoint,
  verifyCodeEndpoint,
} from '@quipstash/core/api/accounts';

import { discardDeviceAccount, startClosingAccount } from '../services/accounts/closeAccount';
import { linkAddress } from '../services/accounts/linkAddress';
import { openAccount, signInWithCode } from '../services/accounts/signIn';
import { sendSignInCode } from '../services/accounts/signInCodes';
import { definePublicRoute, defineUserRoute, requireUserId } from './route';

export const accountRoutes = [
  definePublicRoute(getSignInOptionsEndpoint, async ({ context }) => ({
    isSmsEnabled: context.smsSender !== null,
  })),
  definePublicRoute(requestCodeEndpoint, ({ context, caller, input }) =>
    sendSignInCode(context, input.address, caller.ipAddress),
  ),
  definePublicRoute(verifyCodeEndpoint, async ({ context, caller, input }) => ({
    customToken: await signInWithCode(context, input, caller.ipAddress),
  })),
  definePublicRoute(openAccountEndpoint, ({ context, caller }) =>
    openAccount(context, requireUserId(caller), caller.ipAddress),
  ),
  defineUserRoute(linkAddressEndpoint, async ({ context, caller, user, input }) => ({
    customToken: await linkAddress(context, user, input, caller.ipAddress),
  })),
  defineUserRoute(deleteAccountEndpoint, ({ context, user }) => startClosingAccount(context, user.id, null)),
  defineUserRoute(discardDeviceAccountEndpoint, ({ context, user }) => discardDeviceAccount(context, user)),
];

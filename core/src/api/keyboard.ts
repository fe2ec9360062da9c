import { z } from 'zod';

import { packFileNameSchema } from '../keyboard/pack';
import { defineEndpoint } from './endpoint';

const tokenSchema = z.string().max(512);

/** The content of the pack's `access.json`: all that a keyboard needs to fetch its owner's media. */
export const keyboardAccessSchema = z.object({ apiUrl: z.string(), token: tokenSchema });
export type KeyboardAccess = z.infer<typeof keyboardAccessSchema>;

/** Returns `currentToken` while it is valid for the caller, and a new token otherwise. */
export const getKeyboardAccessEndpoint = defineEndpoint('keyboard.getAccess', {
  input: z.object({ currentToken: tokenSchema.nullable() }),
  output: keyboardAccessSchema,
});

/** The token is its own credential, so this also works after the Firebase session has ended. */
export const revokeKeyboardTokenEndpoint = defineEndpoint('keyboard.revokeToken', {
  input: z.object({ token: tokenSchema }),
  output: z.null(),
});

/** The only endpoint that the keyboards call. */
export const signKeyboardUrlEndpoint = defineEndpoint('keyboard.signUrl', {
  input: z.object({ token: tokenSchema, fileName: packFileNameSchema }),
  output: z.object({ url: z.string() }),
});

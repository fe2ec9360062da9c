import { z } from 'zod';

import { normalizeWhitespace } from '../models/fields';
import { defineEndpoint } from './endpoint';

const PHONE_NUMBER_PATTERN = /^\+[1-9]\d{6,14}$/;

export function isPhoneNumber(address: string): boolean {
  return PHONE_NUMBER_PATTERN.test(address);
}

function normalizeAddress(text: string): string {
  const address = normalizeWhitespace(text.normalize('NFKC')).toLowerCase();
  return address.includes('@') ? address : address.replace(/[\s().-]/g, '').replace(/^00/, '+');
}

/** An email address, or a phone number in E.164 form. */
export const addressSchema = z
  .string()
  .max(254, 'That address is too long')
  .overwrite(normalizeAddress)
  .refine((address) => !/^\d+$/.test(address), {
    error: 'Start the number with its country code, like +44',
    abort: true,
  })
  .refine(
    (address) => isPhoneNumber(address) || z.regexes.email.test(address),
    'Enter an address like you@example.com',
  );

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits of your code');

const codeAttemptSchema = z.object({ address: addressSchema, code: signInCodeSchema });
export type CodeAttempt = z.infer<typeof codeAttemptSchema>;

export const getSignInOptionsEndpoint = defineEndpoint('accounts.getSignInOptions', {
  input: z.null(),
  output: z.object({ isSmsEnabled: z.boolean() }),
});

export const requestCodeEndpoint = defineEndpoint('accounts.requestCode', {
  input: z.object({ address: addressSchema }),
  output: z.null(),
});

export const verifyCodeEndpoint = defineEndpoint('accounts.verifyCode', {
  input: codeAttemptSchema,
  output: z.object({ customToken: z.string() }),
});

/** Creates the caller's user document. Every other authenticated endpoint requires it. */
export const openAccountEndpoint = defineEndpoint('accounts.open', { input: z.null(), output: z.null() });

/** Adds an address to a device account, or merges the account into the one that has the address. */
export const linkAddressEndpoint = defineEndpoint('accounts.linkAddress', {
  input: codeAttemptSchema,
  output: z.object({ customToken: z.string() }),
});

export const deleteAccountEndpoint = defineEndpoint('accounts.delete', { input: z.null(), output: z.null() });

/** Deletes the caller's account if it has no sign-in address, and otherwise does nothing. */
export const discardDeviceAccountEndpoint = defineEndpoint('accounts.discardDeviceAccount', {
  input: z.null(),
  output: z.null(),
});

import { z } from 'zod';

import { MINUTE_MS } from '../clock';
import { idSchema, normalizeWhitespace, timestampSchema } from '../models/fields';
import { importJobSchema } from '../models/importJob';
import { defineEndpoint } from './endpoint';
import { submitImportEndpoint } from './imports';

/** Crockford's Base32, which has no I, L, O or U. */
export const PAIRING_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const PAIRING_CODE_LENGTH = 8;
export const PAIRING_CODE_TTL_MS = 10 * MINUTE_MS;

function normalizePairingCode(text: string): string {
  return normalizeWhitespace(text.normalize('NFKC'))
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');
}

export const pairingCodeSchema = z
  .string()
  .overwrite(normalizePairingCode)
  .length(PAIRING_CODE_LENGTH, `Enter the ${PAIRING_CODE_LENGTH} characters of your code`);

const pairedBrowserSchema = z.object({
  id: idSchema,
  label: z.string().overwrite(normalizeWhitespace).min(1).max(60),
  createdAt: timestampSchema,
});
export type PairedBrowser = z.infer<typeof pairedBrowserSchema>;

const saveRequestSchema = importJobSchema
  .pick({ id: true, url: true, sizeBytes: true })
  .refine((save) => save.url !== null || save.sizeBytes !== null, 'Either url or sizeBytes is required');
export type ExtensionSaveRequest = z.infer<typeof saveRequestSchema>;

const saveStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['processing', 'saved', 'duplicate']) }),
  z.object({ status: z.literal('failed'), message: z.string(), detail: z.string().nullable() }),
]);
export type ExtensionSaveState = z.infer<typeof saveStateSchema>;

// The app calls these with the user's session.

/** Replaces the user's earlier code. */
export const createPairingCodeEndpoint = defineEndpoint('extension.createPairingCode', {
  input: z.null(),
  output: z.object({ code: z.string() }),
});

export const listBrowsersEndpoint = defineEndpoint('extension.listBrowsers', {
  input: z.null(),
  output: z.object({ browsers: z.array(pairedBrowserSchema) }),
});

export const revokeBrowserEndpoint = defineEndpoint('extension.revokeBrowser', {
  input: pairedBrowserSchema.pick({ id: true }),
  output: z.null(),
});

// The extension calls these with a pairing code, and then with the token that it received.

const credentialSchema = z.object({ token: z.string() });

export const pairBrowserEndpoint = defineEndpoint('extension.pair', {
  input: z.object({ code: pairingCodeSchema, label: pairedBrowserSchema.shape.label }),
  output: credentialSchema,
});

/** Refuses a token that is no longer valid. */
export const checkPairingEndpoint = defineEndpoint('extension.checkPairing', {
  input: credentialSchema,
  output: z.null(),
});

export const unpairBrowserEndpoint = defineEndpoint('extension.unpair', {
  input: credentialSchema,
  output: z.null(),
});

/** Follows the protocol of `submitImportEndpoint`. */
export const submitSaveEndpoint = defineEndpoint('extension.submitSave', {
  input: credentialSchema.extend({ save: saveRequestSchema }),
  output: submitImportEndpoint.output,
});

/** Knows only the saves that were submitted with the same token. */
export const getSaveStateEndpoint = defineEndpoint('extension.getSaveState', {
  input: credentialSchema.extend({ saveId: idSchema }),
  output: saveStateSchema,
});

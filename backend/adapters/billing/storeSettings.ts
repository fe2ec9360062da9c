import { defineJsonSecret } from 'firebase-functions/params';
import { z } from 'zod';

// A declared secret must exist at deployment, so both stores share one and `{}` configures neither.
export const storeSettingsSecret = defineJsonSecret<unknown>('STORE_SETTINGS', {
  description: 'App Store and Google Play settings as JSON. Enter {} to deploy without selling Pro.',
});

const appStoreSettingsSchema = z.strictObject({
  bundleId: z.string().min(1),
  appAppleId: z.int().positive(),
  issuerId: z.string().min(1),
  keyId: z.string().min(1),
  privateKey: z.string().includes('BEGIN PRIVATE KEY'),
  /** DER certificates. */
  rootCertificates: z.array(z.base64().min(1)).min(1),
});
export type AppStoreSettings = z.infer<typeof appStoreSettingsSchema>;

const googlePlaySettingsSchema = z.strictObject({ packageName: z.string().min(1) });
export type GooglePlaySettings = z.infer<typeof googlePlaySettingsSchema>;

const storeSettingsSchema = z.strictObject({
  appStore: appStoreSettingsSchema.optional(),
  googlePlay: googlePlaySettingsSchema.optional(),
});

/** Throws an error that names every missing or invalid field. */
export function readStoreSettings(): z.infer<typeof storeSettingsSchema> {
  const result = storeSettingsSchema.safeParse(storeSettingsSecret.value());
  if (!result.success) throw new Error(`STORE_SETTINGS is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

import { defineSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';

const signingSecret = defineSecret('SIGNING_SECRET');
const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender of sign-in codes, such as Quipstash <hello@example.com>',
});
const functionsUrl = defineString('PUBLIC_FUNCTIONS_URL', {
  description: 'The base URL of the functions, such as https://us-central1-PROJECT.cloudfunctions.net',
});

export const requiredSecrets = [signingSecret, smtpUrl];

const settingsSchema = z.object({
  signingSecret: z.string().min(32, 'SIGNING_SECRET must have at least 32 characters'),
  smtpUrl: z.url({ protocol: /^smtps?$/, error: 'SMTP_URL must be an smtp:// or smtps:// URL' }),
  mailFrom: z.string().includes('@', { error: 'MAIL_FROM must contain an email address' }),
  functionsUrl: z
    .url({ protocol: /^https?$/, error: 'PUBLIC_FUNCTIONS_URL must be an http(s) URL' })
    .overwrite((url) => url.replace(/\/+$/, '')),
});

/** Throws an error that names every missing or invalid setting. */
export function readSettings(): z.infer<typeof settingsSchema> {
  const result = settingsSchema.safeParse({
    signingSecret: signingSecret.value(),
    smtpUrl: smtpUrl.value(),
    mailFrom: mailFrom.value(),
    functionsUrl: functionsUrl.value(),
  });
  if (!result.success) throw new Error(result.error.issues.map((issue) => issue.message).join('; '));
  return result.data;
}

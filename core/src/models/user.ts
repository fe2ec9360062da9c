import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';

export const tagQuotaSchema = z.object({ periodStart: z.iso.date(), used: z.int().min(0) });
export type TagQuota = z.infer<typeof tagQuotaSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  phoneNumber: z.string().nullable(),
  plan: z.enum(['free', 'pro']),
  proExpiresAt: timestampSchema.nullable(),
  /** Binds store purchases to the account. Apple requires a UUID, which a Firebase uid is not. */
  billingAccountId: idSchema,
  tagQuota: tagQuotaSchema,
  storageBytes: z.int(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

/** Null for a device account. */
export function getSignInAddress(user: User): string | null {
  return user.email ?? user.phoneNumber;
}

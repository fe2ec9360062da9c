import { z } from 'zod';

import { httpUrlSchema } from '../models/importJob';

/** The web link in pasted or shared text, or null. */
export function findLinkInText(text: string): string | null {
  return /https?:\/\/\S+/i.exec(text)?.[0] ?? null;
}

export const pastedLinkSchema = z
  .string()
  .transform((text) => findLinkInText(text) ?? '')
  .pipe(httpUrlSchema);

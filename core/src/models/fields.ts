import { z } from 'zod';

export const idSchema = z.uuid();

/** Milliseconds since the Unix epoch, up to the year 2286. */
export const timestampSchema = z.int().min(0).max(9_999_999_999_999);

/** `users/{userId}/media/{fileName}` or `templates/{templateId}/media/{fileName}`. */
export const mediaKeySchema = z.string().regex(/^(users|templates)\/[\w-]{1,128}\/media\/\w[\w.-]{0,127}$/);

/** Normalizes typed text: composed accents, no zero-width spaces, single inner spaces, no outer spaces. */
export function normalizeWhitespace(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Cuts `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

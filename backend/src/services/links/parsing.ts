import { MEGABYTE } from '@quipstash/core/limits';
import { loadBuffer, type CheerioAPI } from 'cheerio';
import { attempt, isPlainObject } from 'es-toolkit';
import JSON5 from 'json5';
import { z } from 'zod';

import type { Resource } from './resource';

const MAX_PARSED_BYTES = 5 * MEGABYTE;
const STRING_LITERAL_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"|'[^'\\]*(?:\\.[^'\\]*)*'/;

/** Makes a field undefined when it is absent, null or of another shape, so that it cannot fail its whole reply. */
export function makeLenient<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined);
}

export const lenientString = makeLenient(z.string());
export const lenientNumber = makeLenient(z.number());
export const lenientSecondsAsMs = makeLenient(z.number().transform((seconds) => Math.round(seconds * 1000)));
export const urlObjectSchema = z.object({ url: z.string() });

export function readText({ body }: Resource): string {
  return new TextDecoder().decode(body.subarray(0, MAX_PARSED_BYTES));
}

export function parseHtml({ body, headers }: Resource): CheerioAPI {
  const charset = /charset="?([\w-]+)/i.exec(headers['content-type'] ?? '')?.[1];
  return loadBuffer(body.subarray(0, MAX_PARSED_BYTES), {
    encoding: { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' },
  });
}

/** Undefined when `text` is not JSON or does not match `schema`. */
export function parseJson<T>(text: string | undefined, schema: z.ZodType<T>): T | undefined {
  const [error, value] = attempt<unknown, Error>(() => JSON.parse(text ?? ''));
  return error ? undefined : schema.safeParse(value).data;
}

/** The value of the JavaScript string literal that follows `prefix` in `script`. Nothing is evaluated. */
export function findStringLiteral(script: string, prefix: RegExp): string | undefined {
  const literal = new RegExp(`${prefix.source}\\s*(?<literal>${STRING_LITERAL_PATTERN.source})`).exec(script)
    ?.groups?.literal;
  const [, value] = attempt(() => JSON5.parse<string>(literal ?? ''));
  return value ?? undefined;
}

/** Every object within a parsed JSON value, outermost first. */
export function listNestedObjects(root: unknown): Record<string, unknown>[] {
  const values = [root];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    for (const child of Object.values(value)) values.push(child);
  }
  return values.filter(isPlainObject);
}

/** The parsed content of each script of `mimeType`, skipping invalid JSON. */
export function parseJsonScripts($: CheerioAPI, mimeType: string): unknown[] {
  return $(`script[type="${mimeType}"]`)
    .toArray()
    .map((script) => parseJson($(script).text(), z.unknown()));
}

import { readFile } from 'node:fs/promises';
import { isAbsolute, join } from 'node:path';

import { MAX_LAYER_COUNT } from '@quipstash/core/models/draft';
import { normalizeWhitespace } from '@quipstash/core/models/fields';
import { templateBoxSchema, type TemplateBox } from '@quipstash/core/models/template';
import { round } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import { z } from 'zod';

import { describeEntry, TemplateInputError } from './templateInputError';

const MANIFEST_FILE_NAME = 'templates.json';
const MAX_TEXT_LENGTH = 80;
const FRACTION_DIGITS = 4;

function clipBox(box: TemplateBox): TemplateBox {
  const x = Math.max(0, box.x);
  const y = Math.max(0, box.y);
  const w = round(Math.min(1, box.x + box.w) - x, FRACTION_DIGITS);
  const h = round(Math.min(1, box.y + box.h) - y, FRACTION_DIGITS);
  return { ...box, x, y, w, h };
}

const fractionSchema = z.number().refine((value) => Math.abs(value) <= 1, {
  error: ({ input }) => `Expected a fraction of the picture's size from 0 to 1, received ${input}`,
});

const boxSchema = templateBoxSchema
  .extend({ x: fractionSchema, y: fractionSchema, w: fractionSchema, h: fractionSchema })
  .transform(clipBox)
  .refine(({ w, h }) => w > 0 && h > 0, 'The box covers no part of the picture');

const textSchema = z
  .string()
  .overwrite(normalizeWhitespace)
  .min(1)
  .max(MAX_TEXT_LENGTH)
  .regex(/^\P{Cc}*$/u, 'Expected text without control characters');

const entrySchema = z.object({
  id: z
    .string()
    .regex(
      /^[a-z\d][\w-]{0,63}$/i,
      'Expected 1 to 64 of a-z, A-Z, 0-9, "-" and "_", a letter or digit first',
    ),
  name: textSchema,
  keywords: z.array(textSchema).default([]),
  file: z
    .string()
    .min(1)
    .refine(
      (file) => !isAbsolute(file) && !file.split(/[/\\]/).includes('..'),
      'Expected a relative path inside the directory',
    ),
  defaultBoxes: z.array(boxSchema).max(MAX_LAYER_COUNT),
});
export type ManifestEntry = z.infer<typeof entrySchema>;

const manifestSchema = z
  .array(entrySchema)
  .min(1, 'The array has no entries')
  .superRefine((entries, context) => {
    const ids = entries.map(({ id }) => id);
    for (const [index, id] of ids.entries()) {
      const firstIndex = ids.indexOf(id);
      if (firstIndex === index) continue;
      context.addIssue({
        code: 'custom',
        path: [index, 'id'],
        message: `Also used by entry ${firstIndex + 1}`,
      });
    }
  });

async function readJson(path: string): Promise<unknown> {
  try {
    // TextDecoder drops a byte order mark.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path)));
  } catch (error) {
    throw new TemplateInputError(`Cannot read ${path} as UTF-8 JSON: ${(error as Error).message}`);
  }
}

function describeIssue(json: unknown, { path, message }: z.core.$ZodIssue): string {
  const [index, ...fieldPath] = path;
  if (typeof index !== 'number') return `${MANIFEST_FILE_NAME}: ${message}`;
  return [describeEntry(index, get(json, [index, 'id'])), z.core.toDotPath(fieldPath), message]
    .filter(Boolean)
    .join(': ');
}

/** Throws a `TemplateInputError` that lists every invalid field. Boxes are clipped to the picture. */
export async function readManifest(directory: string): Promise<ManifestEntry[]> {
  const json = await readJson(join(directory, MANIFEST_FILE_NAME));
  const result = manifestSchema.safeParse(json);
  if (result.success) return result.data;
  throw new TemplateInputError(result.error.issues.map((issue) => describeIssue(json, issue)).join('\n'));
}

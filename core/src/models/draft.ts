import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';

export const MAX_LAYER_COUNT = 6;

const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/i);
const fractionSchema = z.number().min(0).max(1);

export const layerSchema = z.object({
  text: z.string().max(500),
  font: z.string().max(40),
  fill: colorSchema,
  stroke: colorSchema,
  size: z.number().min(12).max(120),
  x: fractionSchema,
  y: fractionSchema,
});
export type Layer = z.infer<typeof layerSchema>;

/** The base picture and text layers from which a made meme is rendered. */
export const compositionSchema = z.object({
  baseKind: z.enum(['meme', 'template']),
  baseId: z.string().regex(/^[\w-]{1,128}$/),
  layers: z.array(layerSchema).max(MAX_LAYER_COUNT),
});
export type Composition = z.infer<typeof compositionSchema>;

export const draftSchema = compositionSchema.extend({ id: idSchema, updatedAt: timestampSchema });
export type Draft = z.infer<typeof draftSchema>;

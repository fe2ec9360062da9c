// backend/firestore.rules validates the same shape: a change here needs the same change there.
import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';

export const MAX_LAYER_COUNT = 6;
export const MAX_CAPTION_LENGTH = 500;
/** Font sizes are points on a picture that is 360 points wide, so they scale with the export. */
export const MIN_FONT_SIZE = 12;
export const MAX_FONT_SIZE = 120;

export const FONT_IDS = ['anton', 'oswald', 'clean', 'slab', 'script', 'mono'] as const;
export type FontId = (typeof FONT_IDS)[number];

const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/i);
const fractionSchema = z.number().min(0).max(1);

export const layerSchema = z.object({
  text: z.string().max(MAX_CAPTION_LENGTH),
  font: z.enum(FONT_IDS),
  fill: colorSchema,
  /** Null for text without an outline. */
  stroke: colorSchema.nullable(),
  /** The largest font size at which the text is drawn. */
  size: z.number().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE),
  /** True once the user has set `size`: the box then grows around the text instead of shrinking it. */
  isSizeFixed: z.boolean(),
  /** The center (`x`, `y`) and size (`w`, `h`) of the text's box, as fractions of the picture's size. */
  x: fractionSchema,
  y: fractionSchema,
  w: fractionSchema,
  h: fractionSchema,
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

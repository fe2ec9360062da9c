import { z } from 'zod';

import { mediaKeySchema } from './fields';

/** Fractions of the picture's size; `x` and `y` locate the top left corner. */
export const templateBoxSchema = z.object({
  x: z.number(),
  y: z.number(),
  w: z.number(),
  h: z.number(),
  /** True where the box lies on a plain light area, which suits dark text without an outline. */
  isOnLightPanel: z.boolean().default(false),
});
export type TemplateBox = z.infer<typeof templateBoxSchema>;

export const templateSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Extra words that find the template. */
  keywords: z.array(z.string()),
  imageKey: mediaKeySchema,
  thumbKey: mediaKeySchema,
  width: z.int(),
  height: z.int(),
  defaultBoxes: z.array(templateBoxSchema),
});
export type Template = z.infer<typeof templateSchema>;

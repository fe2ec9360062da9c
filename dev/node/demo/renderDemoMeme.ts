import { join } from 'node:path';

import { createInitialLayers } from '@quipstash/core/captions/newLayers';
import type { Composition } from '@quipstash/core/models/draft';
import sharp from 'sharp';

import { readManifest } from '../../../backend/src/services/templates/manifest';
import { BUILT_IN_TEMPLATES_DIRECTORY } from '../builtInTemplates';
import { ANIMATION_WIDTH, renderAnimation } from './animations';
import { renderCaptionOverlay } from './captionOverlay';
import type { DemoMeme } from './demoMemes';

const STILL_WIDTH = 800;

export async function renderDemoMeme({
  templateId,
  captions,
  animation,
}: DemoMeme): Promise<{ bytes: Buffer; composition: Composition }> {
  const template = (await readManifest(BUILT_IN_TEMPLATES_DIRECTORY)).find(({ id }) => id === templateId);
  if (template?.defaultBoxes.length !== captions.length) {
    throw new Error(`No built-in template has id ${templateId} and ${captions.length} boxes`);
  }
  const layers = createInitialLayers(template.defaultBoxes).map((layer, index) => ({
    ...layer,
    text: captions[index] ?? '',
  }));
  const { data: picture, info } = await sharp(join(BUILT_IN_TEMPLATES_DIRECTORY, template.file))
    .resize(animation ? ANIMATION_WIDTH : STILL_WIDTH)
    .flatten({ background: 'white' })
    .png()
    .toBuffer({ resolveWithObject: true });
  const overlay = await renderCaptionOverlay(layers, info);
  const bytes = animation
    ? await renderAnimation(animation, picture, overlay)
    : await sharp(picture)
        .composite([{ input: overlay }])
        .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
        .toBuffer();
  return { bytes, composition: { baseKind: 'template', baseId: templateId, layers } };
}

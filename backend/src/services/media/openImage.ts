import sharp, { type Metadata, type Sharp, type SharpOptions } from 'sharp';

import { MAX_ANIMATION_PIXELS, throwDamagedRefusal } from './mediaRefusals';

/** Tolerates decoder warnings, which many pictures on the web cause although they display correctly. */
export function openImage(bytes: Buffer, options: SharpOptions = {}): Sharp {
  return sharp(bytes, { failOn: 'error', limitInputPixels: MAX_ANIMATION_PIXELS, ...options });
}

/** Decodes no pixels, so it is safe before the pixel limits are checked. */
export function readImageHeader(bytes: Buffer): Promise<Metadata> {
  return openImage(bytes, { limitInputPixels: false }).metadata().catch(throwDamagedRefusal);
}

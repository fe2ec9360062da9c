import sharp, { type Sharp } from 'sharp';

import { assertImageLimits, createDamagedRefusal, throwDamagedRefusal } from './mediaRefusals';

/** The decoder applies the container's rotation, so the EXIF orientation must not be applied as well. */
export async function decodeHeic(bytes: Buffer, imageIndex: number): Promise<Sharp> {
  // Loading the module compiles its WebAssembly, which other formats should not wait for.
  const { default: decoder } = await import('heic-decode');
  const images = await decoder.all({ buffer: bytes }).catch(throwDamagedRefusal);
  try {
    const image = images[imageIndex];
    if (!image) throw createDamagedRefusal();
    assertImageLimits(image);
    const { data, width, height } = await image.decode().catch(throwDamagedRefusal);
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

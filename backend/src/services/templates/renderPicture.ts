import sharp from 'sharp';

/** The maker exports at most this size. */
const MAX_EDGE_PIXELS = 2048;
const SVG_EDGE_PIXELS = 1200;
const THUMBNAIL_WIDTH = 480;
const THUMBNAIL_HEIGHT = 960;

export interface EncodedImage {
  bytes: Buffer;
  format: 'png' | 'jpeg' | 'webp';
}

export interface RenderedPicture {
  image: EncodedImage;
  thumbnail: EncodedImage;
  width: number;
  height: number;
}

/** Renders `source` upright, opaque and without metadata. Rejects when it is not a complete still image. */
export async function renderPicture(source: Buffer): Promise<RenderedPicture> {
  const input = sharp(source, { autoOrient: true }).flatten({ background: 'white' });
  const { format: sourceFormat, pages: frameCount = 1 } = await input.metadata();
  if (frameCount > 1) throw new Error(`Expected a still image, received ${frameCount} frames`);

  const isVector = sourceFormat === 'svg';
  const edgePixels = isVector ? SVG_EDGE_PIXELS : MAX_EDGE_PIXELS;
  const resizeOptions = { fit: 'inside', withoutEnlargement: !isVector } as const;
  const format = ['svg', 'png', 'gif'].includes(sourceFormat) ? 'png' : 'jpeg';
  const { data, info } = await input
    .resize(edgePixels, edgePixels, resizeOptions)
    .toFormat(format, format === 'jpeg' ? { quality: 90 } : {})
    .toBuffer({ resolveWithObject: true });
  const thumbnailBytes = await sharp(data)
    .resize(THUMBNAIL_WIDTH, THUMBNAIL_HEIGHT, resizeOptions)
    .webp()
    .toBuffer();
  return {
    image: { bytes: data, format },
    thumbnail: { bytes: thumbnailBytes, format: 'webp' },
    width: info.width,
    height: info.height,
  };
}

import { writeFile } from 'node:fs/promises';

import type { Metadata, Sharp } from 'sharp';

import { appendEndMarker, attachIccProfile, stripJpegMetadata } from './containers/jpeg';
import { stripPngMetadata } from './containers/png';
import type { ConvertedMedia } from './convertedMedia';
import { decodeHeic } from './decodeHeic';
import { describeMediaFile } from './mediaFile';
import { assertImageLimits, throwDamagedRefusal } from './mediaRefusals';
import { openImage, readImageHeader } from './openImage';
import { sampleImage } from './sampleFrames';
import { createSendCopy } from './sendCopy';

const JPEG_QUALITY = 90;

interface EncodedImage {
  bytes: Buffer;
  extension: 'jpg' | 'png';
}

async function encodeImage(image: Sharp, extension: EncodedImage['extension']): Promise<EncodedImage> {
  const encoder = extension === 'jpg' ? image.jpeg({ quality: JPEG_QUALITY }) : image.png();
  return { bytes: await encoder.toBuffer().catch(throwDamagedRefusal), extension };
}

async function convertHeic(
  bytes: Buffer,
  { hasAlpha, icc, pagePrimary = 0 }: Metadata,
): Promise<EncodedImage> {
  const image = await decodeHeic(bytes, pagePrimary);
  if (hasAlpha) return encodeImage(image, 'png');
  const jpeg = await encodeImage(image.removeAlpha(), 'jpg');
  return icc ? { ...jpeg, bytes: attachIccProfile(jpeg.bytes, icc) } : jpeg;
}

/** False for pixels that chat apps mishandle, or that are upright only with their EXIF orientation. */
function canKeepPixels({ orientation = 1, space, depth }: Metadata): boolean {
  return orientation === 1 && depth === 'uchar' && space !== 'cmyk';
}

async function convertJpeg(bytes: Buffer, header: Metadata): Promise<EncodedImage> {
  const strippedBytes = stripJpegMetadata(bytes);
  if (strippedBytes && canKeepPixels(header)) return { bytes: strippedBytes, extension: 'jpg' };
  // Some cameras omit the end marker. With one appended, only a decoder warning reveals a truncated file.
  const image = strippedBytes ? openImage(bytes) : openImage(appendEndMarker(bytes), { failOn: 'warning' });
  return encodeImage(image.autoOrient(), 'jpg');
}

async function convertToChatFormat(bytes: Buffer, header: Metadata): Promise<EncodedImage> {
  const { format, compression, hasAlpha } = header;
  if (compression === 'hevc') return convertHeic(bytes, header);
  if (format === 'jpeg') return convertJpeg(bytes, header);
  if (format === 'png' && canKeepPixels(header)) return { bytes: stripPngMetadata(bytes), extension: 'png' };
  const needsPng = hasAlpha || format === 'png' || format === 'gif';
  return encodeImage(openImage(bytes, { autoOrient: true }), needsPng ? 'png' : 'jpg');
}

export async function convertStill(inputBytes: Buffer, directory: string): Promise<ConvertedMedia> {
  const inputHeader = await readImageHeader(inputBytes);
  assertImageLimits(inputHeader);
  const { bytes, extension } = await convertToChatFormat(inputBytes, inputHeader);
  const file = describeMediaFile(directory, 'media', extension);
  const [{ width, height }, frame] = await Promise.all([
    readImageHeader(bytes),
    sampleImage(openImage(bytes)),
    writeFile(file.path, bytes),
  ]);
  const sendCopy = await createSendCopy(file, (outputPath, sizeRatio) =>
    openImage(bytes)
      .resize(Math.ceil(width * Math.sqrt(sizeRatio)))
      .toFile(outputPath),
  );
  return { mediaType: 'image', file, sendCopy, width, height, durationMs: null, frames: [frame] };
}

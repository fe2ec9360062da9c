import { getCanvasSize, getExportSize, type Size } from '@quipstash/core/captions/geometry';
import { RefusalError } from '@quipstash/core/errors';
import { FilterMode, ImageFormat, MipmapMode, Skia, type SkCanvas } from '@shopify/react-native-skia';

import type { ExportedImage } from '@/services/maker/saveMadeMeme';

import type { RenderedCaption } from './renderCaption';

const JPEG = { format: ImageFormat.JPEG, mime: 'image/jpeg', extension: 'jpg' };
const PNG = { format: ImageFormat.PNG, mime: 'image/png', extension: 'png' };
const JPEG_FIRST_BYTE = 0xff;
const JPEG_QUALITY = 92;

function drawBase(canvas: SkCanvas, baseBytes: Uint8Array, size: Size): void {
  const data = Skia.Data.fromBytes(baseBytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) throw new RefusalError('invalid-argument', "This picture can't be opened");
  // On a phone `drawImageRectOptions` ignores mipmaps, which makes a reduced photo grainy.
  canvas.save();
  canvas.scale(size.width / image.width(), size.height / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  canvas.restore();
  image.dispose();
  data.dispose();
}

/**
 * Draws `captions` over the encoded picture `baseBytes`, or on a transparent overlay when that is null.
 * A JPEG stays a JPEG; everything else becomes a PNG, which keeps transparency and sharp edges.
 */
export function exportImage(
  baseBytes: Uint8Array | null,
  baseSize: Size,
  captions: RenderedCaption[],
): ExportedImage {
  const size = getExportSize(baseSize);
  // A CPU surface has no texture size limit and is safe to use on the JavaScript thread.
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Skia cannot allocate a surface of ${size.width}x${size.height} pixels`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    if (baseBytes) drawBase(canvas, baseBytes, size);
    const canvasSize = getCanvasSize(baseSize);
    canvas.scale(size.width / canvasSize.width, size.height / canvasSize.height);
    for (const { frame, picture } of captions) {
      canvas.save();
      canvas.translate(frame.x, frame.y);
      canvas.drawPicture(picture);
      canvas.restore();
    }

    const { format, mime, extension } = baseBytes?.[0] === JPEG_FIRST_BYTE ? JPEG : PNG;
    const snapshot = surface.makeImageSnapshot();
    const bytes = snapshot.encodeToBytes(format, JPEG_QUALITY);
    snapshot.dispose();
    return { ...size, bytes, mime, extension, isCaptionOverlay: baseBytes === null };
  } finally {
    surface.dispose();
  }
}

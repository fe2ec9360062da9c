import type { Platform } from '../platform/platform';
import type { ExportedImage } from './saveMadeMeme';

const EXPORT_DIRECTORY = 'cache/exports';

export async function shareExportedImage(
  { files, clock, shareFile }: Platform,
  { bytes, mime, extension }: ExportedImage,
): Promise<void> {
  // The receiving app may read the file after the sheet closes, so it stays until the next share.
  await files.removePath(EXPORT_DIRECTORY);
  // Chat apps cache previews by URI, so each export has a new name.
  const path = `${EXPORT_DIRECTORY}/meme-${clock.now()}.${extension}`;
  await files.writeFile(path, bytes);
  await shareFile(path, mime);
}

import { join } from 'node:path';

import { MAX_EXPORT_EDGE } from '@quipstash/core/captions/geometry';
import { RefusalError } from '@quipstash/core/errors';
import type { Meme } from '@quipstash/core/models/meme';
import { fileTypeFromFile } from 'file-type';
import { error as logError } from 'firebase-functions/logger';
import sharp from 'sharp';

import type { BackendContext } from '../../context';
import { getSyncedCollection } from '../../models/references';
import { getInputArguments, runFfmpeg } from '../media/ffmpeg';
import type { MediaStore } from '../storage/mediaStore';
import { downloadToFile } from '../storage/temporaryFiles';
import { captionGif, captionStill } from './captionImage';
import { captionVideo } from './captionVideo';

/** Leaves the import worker enough of its time for the fallback, or for the smaller copy. */
const RENDER_TIMEOUT_MS = 300_000;
const FIRST_FRAME_TIMEOUT_MS = 30_000;

export interface BurnInRequest {
  userId: string;
  baseMemeId: string;
  overlayPath: string;
  directory: string;
  timeoutMs?: number;
}

function throwOverlayRefusal(): never {
  throw new RefusalError('invalid-argument', "These captions can't be read", 'Add them again in the Maker.');
}

/** The signature is checked first, because sharp would also parse formats such as SVG. */
async function assertValidOverlay(overlayPath: string): Promise<void> {
  if ((await fileTypeFromFile(overlayPath).catch(throwOverlayRefusal))?.mime !== 'image/png')
    throwOverlayRefusal();
  await sharp(overlayPath, { limitInputPixels: MAX_EXPORT_EDGE ** 2 })
    .raw()
    .toBuffer()
    .catch(throwOverlayRefusal);
}

/** A deleted base serves until the sweep removes its media, because a user may delete it right after saving. */
async function getBaseMeme(mediaStore: MediaStore, { userId, baseMemeId }: BurnInRequest): Promise<Meme> {
  const base = (await getSyncedCollection(userId, 'memes').doc(baseMemeId).get()).data();
  if (base && base.mediaType !== 'image' && (await mediaStore.getMetadata(base.mediaKey))) return base;
  throw new RefusalError('not-found', 'The GIF or video for these captions is no longer in your library');
}

/** Uses the thumbnail when not even one frame can be decoded. */
async function extractFirstFrame(mediaStore: MediaStore, base: Meme, basePath: string): Promise<string> {
  const framePath = `${basePath}-frame.png`;
  const thumbnailPath = `${basePath}-thumbnail`;
  try {
    await runFfmpeg(
      [...getInputArguments(basePath), '-frames:v', '1', '-abort_on', 'empty_output', framePath],
      FIRST_FRAME_TIMEOUT_MS,
    );
    return framePath;
  } catch {
    await downloadToFile(mediaStore, [base.thumbKey], thumbnailPath);
    return thumbnailPath;
  }
}

/** Draws the overlay on every frame of a GIF or video. If that fails, the result is the captioned first frame. */
export async function burnInCaptions(
  { mediaStore }: BackendContext,
  request: BurnInRequest,
): Promise<{ path: string; isFirstFrameFallback: boolean }> {
  const { overlayPath, directory, timeoutMs = RENDER_TIMEOUT_MS } = request;
  const [base] = await Promise.all([getBaseMeme(mediaStore, request), assertValidOverlay(overlayPath)]);
  const basePath = join(directory, 'base');
  // Outside the `try`: a failed download is retried with the task, and is no reason to drop the motion.
  await downloadToFile(mediaStore, [base.mediaKey], basePath);

  try {
    const isGif = base.mediaType === 'gif';
    const outputPath = join(directory, isGif ? 'captioned.gif' : 'captioned.mp4');
    await (isGif ? captionGif : captionVideo)({ basePath, overlayPath, outputPath, timeoutMs });
    return { path: outputPath, isFirstFrameFallback: false };
  } catch (error) {
    logError(`Caption burn-in failed for baseMemeId ${base.id}`, error);
    const outputPath = join(directory, 'captioned.jpg');
    await captionStill({
      basePath: await extractFirstFrame(mediaStore, base, basePath),
      overlayPath,
      outputPath,
    });
    return { path: outputPath, isFirstFrameFallback: true };
  }
}

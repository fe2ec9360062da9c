import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import type { Meme } from '@quipstash/core/models/meme';
import { execa } from 'execa';

import { getQueryData, getSyncedCollection } from '../../backend/src/models/references';
import { runFfmpeg } from '../../backend/src/services/media/ffmpeg';
import { withTemporaryDirectory } from '../../backend/src/services/storage/temporaryFiles';
import { getBackendContext } from './backend';

/** Two seconds of a white square that crosses a gray picture, in 20 frames. An MP4 also has sound. */
export function renderClip(extension: 'gif' | 'mp4'): Promise<Buffer> {
  const picture = 'color=gray:320x240:10[gray];color=white:40x40:10[square];[gray][square]overlay=t*120:100';
  const sound = extension === 'mp4' ? ';sine' : '';
  return withTemporaryDirectory(async (directory) => {
    const path = join(directory, `clip.${extension}`);
    await runFfmpeg(['-filter_complex', picture + sound, '-t', '2', path]);
    return readFile(path);
  });
}

/** A PNG of the frame at `seconds`. An MP4 must have its index first, as stored memes do. */
export async function extractFrame(clip: Uint8Array, seconds: number): Promise<Uint8Array> {
  const args = [
    '-i',
    'pipe:',
    '-ss',
    String(seconds),
    '-frames:v',
    '1',
    '-c:v',
    'png',
    '-f',
    'image2',
    'pipe:',
  ];
  return (await execa('ffmpeg', args, { input: clip, encoding: 'buffer' })).stdout;
}

export function listServerMemes(userId: string, kind: Meme['kind']): Promise<Meme[]> {
  return getQueryData(getSyncedCollection(userId, 'memes').where('kind', '==', kind));
}

export function readMemeFile({ mediaKey }: Meme): Promise<Buffer> {
  return buffer(getBackendContext().mediaStore.readBytes(mediaKey));
}

export async function corruptMemeFile({ mediaKey, mime }: Meme): Promise<void> {
  const { mediaStore } = getBackendContext();
  await mediaStore.delete(mediaKey);
  await mediaStore.put(mediaKey, new Uint8Array(1000), mime);
}

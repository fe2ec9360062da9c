import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { MAX_IMAGE_BYTES } from '@quipstash/core/limits';
import { once } from 'es-toolkit';

import { runFfmpeg, toArguments } from '../../../backend/src/services/media/ffmpeg';
import { withTemporaryDirectory } from '../../../backend/src/services/storage/temporaryFiles';
import { renderCaptionCard } from '../captionCard';

const DURATION_SECONDS = 3;
const MOTION_FILTER = 'crop=iw-48:ih-48:24+24*sin(2*PI*t/3):24+24*sin(4*PI*t/3),scale=448:328';
const TONE_INPUT = toArguments({ f: 'lavfi', i: 'sine=frequency=330:beep_factor=2' });
const H264_OPTIONS = { pix_fmt: 'yuv420p', preset: 'ultrafast', g: 15 };

/** Animates a caption card and returns every file that ffmpeg wrote, by name. */
function renderClip(
  card: { caption: string; background: string },
  extraArguments: string[],
  outputName: string,
) {
  return withTemporaryDirectory(async (directory) => {
    const cardPath = join(directory, 'card.png');
    await writeFile(cardPath, await renderCaptionCard(card.caption, card));
    await runFfmpeg([
      ...toArguments({ loop: 1, framerate: 15, i: cardPath }),
      ...extraArguments,
      ...toArguments({ t: DURATION_SECONDS, vf: MOTION_FILTER }),
      join(directory, outputName),
    ]);
    const filesByName = new Map<string, Buffer>();
    for (const name of await readdir(directory)) filesByName.set(name, await readFile(join(directory, name)));
    return filesByName;
  });
}

const renderVideo = once(() =>
  renderClip(
    { caption: 'When the weekend finally starts', background: '#BE185D' },
    [...TONE_INPUT, ...toArguments(H264_OPTIONS)],
    'video.mp4',
  ),
);
const renderAnimation = once(() =>
  renderClip({ caption: 'Me waiting for the pizza', background: '#0048AA' }, [], 'animation.gif'),
);
/** The audio is a playlist of its own, as on Reddit. */
const renderStream = once(() =>
  renderClip(
    { caption: 'One more episode, then I sleep', background: '#0F766E' },
    [
      ...TONE_INPUT,
      ...['-map', '0:v', '-map', '1:a'],
      ...toArguments({
        ...H264_OPTIONS,
        'b:v': '400k',
        hls_time: 1,
        hls_playlist_type: 'vod',
        var_stream_map: 'v:0,agroup:sound a:0,agroup:sound',
        master_pl_name: 'stream.m3u8',
      }),
    ],
    'stream-%v.m3u8',
  ),
);

const CARDS_BY_FILE_NAME = new Map([
  ['monday.png', { caption: 'Monday morning and no coffee', background: '#6D28D9' }],
  ['plan.png', { caption: 'The plan: go to bed early', background: '#1D4ED8' }],
  ['outcome.png', { caption: 'Me at 3 am, still scrolling', background: '#B45309' }],
  ['cat.png', { caption: 'My cat ignoring the expensive bed', background: '#15803D' }],
  ['site-logo.png', { caption: 'Sample Site', background: '#111827' }],
]);

/** Generates the file on request, so that the site starts at once. Undefined for an unknown `fileName`. */
export async function renderSampleMedia(fileName: string): Promise<Buffer | undefined> {
  const card = CARDS_BY_FILE_NAME.get(fileName);
  if (card) return renderCaptionCard(card.caption, card);
  if (fileName === 'oversized.gif') return Buffer.alloc(MAX_IMAGE_BYTES + 1, 'GIF89a');
  if (fileName === 'video.mp4') return (await renderVideo()).get(fileName);
  if (fileName === 'animation.gif') return (await renderAnimation()).get(fileName);
  return fileName.startsWith('stream') ? (await renderStream()).get(fileName) : undefined;
}

import { getExportSize } from '@quipstash/core/captions/geometry';
import { MAX_VIDEO_BYTES, MAX_VIDEO_DURATION_MS } from '@quipstash/core/limits';

import { getInputArguments, runFfmpeg, toArguments } from '../media/ffmpeg';
import { probeMedia, type MediaStream } from '../media/probeMedia';
import { getDisplaySize } from '../media/videoArguments';
import type { CaptionTask } from './captionTask';

/** The rest of the size limit is for the audio, which is copied. */
const MAX_VIDEO_STREAM_BYTES = 0.85 * MAX_VIDEO_BYTES;
const MAX_BITRATE = 20_000_000;
const MIN_HIGH_DEFINITION_SIDE = 720;

function roundToEven(length: number): number {
  return Math.max(2, 2 * Math.floor(length / 2));
}

/** Players assume BT.709 for an untagged high-definition video, and BT.601 for a smaller one. */
function getColorMatrix({ color_space: colorSpace, width, height }: MediaStream): 'bt709' | 'smpte170m' {
  if (colorSpace === 'bt709') return 'bt709';
  if (colorSpace === 'smpte170m' || colorSpace === 'bt470bg') return 'smpte170m';
  return Math.min(width, height) >= MIN_HIGH_DEFINITION_SIDE ? 'bt709' : 'smpte170m';
}

/** Writes an H.264 MP4 within `MAX_VIDEO_BYTES` that keeps the base's sound. */
export async function captionVideo({
  basePath,
  overlayPath,
  outputPath,
  timeoutMs,
}: CaptionTask): Promise<void> {
  const { videoStreams, durationMs } = await probeMedia(basePath);
  const [video] = videoStreams;
  if (!video) throw new Error(`The file at basePath ${basePath} has no video stream`);

  const { width, height } = getExportSize(getDisplaySize(video));
  const scaleFilter = `scale=${roundToEven(width)}:${roundToEven(height)}:out_range=tv`;
  // The captions must use the video's own matrix, or their colors shift.
  const colorMatrix = getColorMatrix(video);
  const filterChains = [
    `[0:v]${scaleFilter},format=yuv420p[base]`,
    `[1:v]${scaleFilter}:out_color_matrix=${colorMatrix},format=yuva420p[captions]`,
    '[base][captions]overlay,setsar=1',
  ];
  const seconds = (durationMs ?? MAX_VIDEO_DURATION_MS) / 1000;
  const bitrate = Math.round(Math.min(MAX_BITRATE, (8 * MAX_VIDEO_STREAM_BYTES) / seconds));
  const outputArguments = toArguments({
    filter_complex: filterChains.join(';'),
    'c:v': 'libx264',
    preset: 'veryfast',
    crf: 22,
    maxrate: bitrate,
    bufsize: bitrate,
    colorspace: colorMatrix,
    color_range: 'tv',
    'c:a': 'copy',
  });
  await runFfmpeg(
    [...getInputArguments(basePath), ...getInputArguments(overlayPath), ...outputArguments, outputPath],
    timeoutMs,
  );
}

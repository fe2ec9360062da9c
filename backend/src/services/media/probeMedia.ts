import { execa } from 'execa';
import { z } from 'zod';

import { getInputArguments, throwFfmpegRefusal, toArguments } from './ffmpeg';
import { createDamagedRefusal } from './mediaRefusals';

const TIMEOUT_MS = 60_000;
/** The MP4 and Matroska demuxers log these errors for a truncated file and still exit with code 0. */
const TRUNCATION_PATTERN = /partial file|ended prematurely/;

/** Parses "30000/1001" or "4:3". Null for an unknown ratio, which ffprobe writes with a zero or omits. */
const ratioSchema = z
  .string()
  .optional()
  .transform((text = '') => {
    const [numerator, denominator] = text.split(/[/:]/).map(Number);
    return numerator && denominator ? numerator / denominator : null;
  });

const streamSchema = z.object({
  index: z.number(),
  codec_type: z.string().optional(),
  codec_name: z.string().optional(),
  profile: z.string().default(''),
  level: z.number().default(0),
  width: z.number().default(0),
  height: z.number().default(0),
  pix_fmt: z.string().default(''),
  field_order: z.string().default('progressive'),
  color_space: z.string().default(''),
  color_transfer: z.string().default(''),
  sample_aspect_ratio: ratioSchema,
  r_frame_rate: ratioSchema,
  channels: z.number().default(0),
  duration: z.coerce.number().optional(),
  nb_read_packets: z.coerce.number().default(0),
  disposition: z.object({ attached_pic: z.number() }),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});
export type MediaStream = z.infer<typeof streamSchema>;

const outputSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({ duration: z.coerce.number().optional() }),
});

const packetsSchema = z.object({
  packets: z.array(z.object({ duration_time: z.coerce.number().optional() })),
});

export interface MediaProbe {
  /** Excludes cover art. */
  videoStreams: MediaStream[];
  /** Excludes empty streams and codecs that ffmpeg does not know, such as Apple's spatial audio. */
  audioStreams: MediaStream[];
  /** Null when the container declares none, as in a WebM that a browser recorded. */
  durationMs: number | null;
}

/** Returns ffprobe's JSON output. Throws a `RefusalError` for a truncated or unreadable file. */
async function runFfprobe(path: string, queryArguments: string[]): Promise<unknown> {
  const args = [
    ...toArguments({ loglevel: 'error', print_format: 'json' }),
    ...queryArguments,
    ...getInputArguments(path),
  ];
  const { stdout, stderr } = await execa('ffprobe', args, { timeout: TIMEOUT_MS }).catch(throwFfmpegRefusal);
  if (TRUNCATION_PATTERN.test(stderr)) throw createDamagedRefusal();
  return JSON.parse(stdout);
}

/** In seconds; 0 when the file does not declare it. */
export async function probeLastFrameDuration(path: string, streamIndex: number): Promise<number> {
  const output = await runFfprobe(
    path,
    toArguments({ select_streams: streamIndex, show_entries: 'packet=duration_time' }),
  );
  return packetsSchema.parse(output).packets.at(-1)?.duration_time ?? 0;
}

/** Reads every packet without decoding it. */
export async function probeMedia(path: string): Promise<MediaProbe> {
  const output = await runFfprobe(path, ['-count_packets', '-show_streams', '-show_format']);
  const { streams, format } = outputSchema.parse(output);
  return {
    videoStreams: streams.filter(
      (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
    ),
    audioStreams: streams.filter(
      (stream) => stream.codec_type === 'audio' && stream.codec_name && stream.nb_read_packets > 0,
    ),
    durationMs: format.duration ? Math.round(format.duration * 1000) : null,
  };
}

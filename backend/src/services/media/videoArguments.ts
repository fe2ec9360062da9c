import { clamp } from 'es-toolkit';

import { toArguments } from './ffmpeg';
import type { Size } from './mediaFile';
import type { MediaStream } from './probeMedia';

export const MAX_VIDEO_SIDE = 4096;
const MAX_H264_LEVEL = 52;
/** Resizing tools record their rounding error as a pixel aspect ratio near 1. */
const PIXEL_RATIO_TOLERANCE = 0.01;
const PORTABLE_H264_PROFILES = ['Constrained Baseline', 'Baseline', 'Main', 'High'];
const PORTABLE_PIXEL_FORMATS = ['yuv420p', 'yuvj420p'];
const PORTABLE_AAC_PROFILES = ['LC', 'HE-AAC', 'HE-AACv2'];
const INTERLACED_FIELD_ORDERS = ['tt', 'bb', 'tb', 'bt'];
const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
/** Without tone mapping, the HDR video that phones record by default looks washed out in 8 bits. */
const TONE_MAPPING_FILTERS = [
  'setparams=color_primaries=bt2020:colorspace=bt2020nc',
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=tv',
];
const AUDIO_BITRATE = 96_000;
const MIN_VIDEO_BITRATE = 50_000;
const MAX_VIDEO_BITRATE = 40_000_000;

export interface EncodingTarget extends Size {
  maxFrameRate: number;
  /** Bits per second, including the audio. */
  maxBitrate: number;
}

function isHdr(video: MediaStream): boolean {
  return HDR_TRANSFERS.includes(video.color_transfer);
}

function isInterlaced(video: MediaStream): boolean {
  return INTERLACED_FIELD_ORDERS.includes(video.field_order);
}

/** The width in square pixels, before rotation. */
function getSquarePixelWidth(video: MediaStream): number {
  const pixelRatio = video.sample_aspect_ratio ?? 1;
  return Math.abs(pixelRatio - 1) <= PIXEL_RATIO_TOLERANCE
    ? video.width
    : Math.round(video.width * pixelRatio);
}

export function getDisplaySize(video: MediaStream): Size {
  const width = getSquarePixelWidth(video);
  const isTransposed = video.side_data_list.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return isTransposed ? { width: video.height, height: width } : { width, height: video.height };
}

/** True when iOS and Android play the stream as it is. Both apply a rotation in the MP4 track header. */
export function isPortableVideo(video: MediaStream): boolean {
  return (
    video.codec_name === 'h264' &&
    PORTABLE_H264_PROFILES.includes(video.profile) &&
    PORTABLE_PIXEL_FORMATS.includes(video.pix_fmt) &&
    video.level <= MAX_H264_LEVEL &&
    Math.max(video.width, video.height) <= MAX_VIDEO_SIDE &&
    getSquarePixelWidth(video) === video.width &&
    !isInterlaced(video) &&
    !isHdr(video)
  );
}

export function getVideoCopyArguments(video: MediaStream): string[] {
  // NAL unit type 6 is SEI, in which some cameras record their model and position.
  return toArguments({
    map: `0:${video.index}`,
    'c:v': 'copy',
    'tag:v': 'avc1',
    'bsf:v': 'filter_units=remove_types=6',
  });
}

/** ffmpeg rotates the frames before these filters, so `target` has the displayed orientation. */
export function getVideoEncodingArguments(video: MediaStream, target: EncodingTarget): string[] {
  const filters = [
    ...(isInterlaced(video) ? ['yadif'] : []),
    ...((video.r_frame_rate ?? Infinity) > target.maxFrameRate ? [`fps=${target.maxFrameRate}`] : []),
    `scale=${target.width}:${target.height}:out_range=tv`,
    'setsar=1',
    ...(isHdr(video) ? TONE_MAPPING_FILTERS : []),
    'format=yuv420p',
  ];
  const bitrate = Math.round(clamp(target.maxBitrate - AUDIO_BITRATE, MIN_VIDEO_BITRATE, MAX_VIDEO_BITRATE));
  return toArguments({
    map: `0:${video.index}`,
    vf: filters.join(','),
    'c:v': 'libx264',
    preset: 'veryfast',
    crf: 22,
    maxrate: bitrate,
    bufsize: bitrate,
    color_range: 'tv',
    ...(isHdr(video) && { color_primaries: 'bt709', color_trc: 'bt709', colorspace: 'bt709' }),
  });
}

export function getAudioEncodingArguments(audio: MediaStream): string[] {
  return toArguments({ map: `0:${audio.index}`, 'c:a': 'aac', 'b:a': AUDIO_BITRATE, ac: 2, ar: 48_000 });
}

/** Copies mono or stereo AAC and encodes any other audio. */
export function getAudioArguments(audio: MediaStream): string[] {
  const isPortable =
    audio.codec_name === 'aac' && PORTABLE_AAC_PROFILES.includes(audio.profile) && audio.channels <= 2;
  return isPortable
    ? toArguments({ map: `0:${audio.index}`, 'c:a': 'copy' })
    : getAudioEncodingArguments(audio);
}

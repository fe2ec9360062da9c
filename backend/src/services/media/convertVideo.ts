import { stat } from 'node:fs/promises';

import { MAX_VIDEO_BYTES, MAX_VIDEO_DURATION_MS } from '@quipstash/core/limits';

import type { ConvertedMedia } from './convertedMedia';
import { getInputArguments, runFfmpeg, throwFfmpegRefusal, toArguments } from './ffmpeg';
import { describeMediaFile, type Size } from './mediaFile';
import {
  assertDuration,
  assertVideoLimits,
  createDamagedRefusal,
  createUnsupportedRefusal,
} from './mediaRefusals';
import { probeMedia, type MediaStream } from './probeMedia';
import { sampleVideoFrames } from './sampleFrames';
import { createSendCopy } from './sendCopy';
import {
  getAudioArguments,
  getAudioEncodingArguments,
  getDisplaySize,
  getVideoCopyArguments,
  getVideoEncodingArguments,
  isPortableVideo,
  MAX_VIDEO_SIDE,
  type EncodingTarget,
} from './videoArguments';

const TYPICAL_FRAME_RATE = 30;
const MAX_FRAME_RATE = 60;
/** The sum over all frames: two minutes of 1080p at 30 fps. More is scaled down to finish within the timeout. */
const MAX_ENCODED_PIXELS = 1920 * 1080 * 30 * 120;
const SEND_FRAME_RATE = 30;
const MAX_SEND_FRAME_PIXELS = 1280 * 720;
/** With fewer bits for each pixel, a smaller frame looks better. */
const MIN_BITS_PER_PIXEL = 0.05;
/** Just over the limit, so that a file with a missing or false duration is refused after bounded work. */
const MAX_OUTPUT_SECONDS = MAX_VIDEO_DURATION_MS / 1000 + 2;

interface VideoFile {
  path: string;
  sizeBytes: number;
  video: MediaStream;
  audio: MediaStream | undefined;
  durationMs: number;
}

async function inspectVideo(path: string): Promise<VideoFile> {
  const [{ videoStreams, audioStreams, durationMs }, { size }] = await Promise.all([
    probeMedia(path),
    stat(path),
  ]);
  const [video] = videoStreams;
  const [audio] = audioStreams;
  if (!video && audio) throw createUnsupportedRefusal('This file has sound but no picture');
  if (!video?.width || video.nb_read_packets === 0) throw createDamagedRefusal();
  if (!video.codec_name) throw createUnsupportedRefusal("This kind of video isn't supported");
  assertDuration(durationMs);
  assertVideoLimits(video, video.nb_read_packets);
  const estimatedDurationMs = (1000 * video.nb_read_packets) / TYPICAL_FRAME_RATE;
  return { path, sizeBytes: size, video, audio, durationMs: durationMs ?? estimatedDurationMs };
}

/** The displayed size, reduced to `maxPixels` and to the even dimensions that H.264 requires. */
function getEncodedSize(video: MediaStream, maxPixels: number): Size {
  const { width, height } = getDisplaySize(video);
  const scale = Math.min(
    1,
    Math.sqrt(maxPixels / (width * height)),
    MAX_VIDEO_SIDE / Math.max(width, height),
  );
  const scaleToEven = (length: number) => Math.max(2, 2 * Math.floor((length * scale) / 2));
  return { width: scaleToEven(width), height: scaleToEven(height) };
}

function getStorageTarget({ video, durationMs }: VideoFile): EncodingTarget {
  const seconds = durationMs / 1000;
  const frameCount = seconds * Math.min(video.r_frame_rate ?? MAX_FRAME_RATE, MAX_FRAME_RATE);
  return {
    ...getEncodedSize(video, MAX_ENCODED_PIXELS / frameCount),
    maxFrameRate: MAX_FRAME_RATE,
    maxBitrate: (8 * MAX_VIDEO_BYTES) / seconds,
  };
}

function getSendTarget({ video, durationMs, sizeBytes }: VideoFile, sizeRatio: number): EncodingTarget {
  const maxBitrate = (8 * sizeBytes * sizeRatio) / (durationMs / 1000);
  const maxPixels = Math.min(MAX_SEND_FRAME_PIXELS, maxBitrate / SEND_FRAME_RATE / MIN_BITS_PER_PIXEL);
  return { ...getEncodedSize(video, maxPixels), maxFrameRate: SEND_FRAME_RATE, maxBitrate };
}

/** Writes only the streams that `streamArguments` map, so tracks of location samples are dropped. */
async function writeMp4(inputPath: string, streamArguments: string[], outputPath: string): Promise<void> {
  await runFfmpeg([
    ...getInputArguments(inputPath),
    ...streamArguments,
    ...toArguments({ map_metadata: -1, map_chapters: -1, t: MAX_OUTPUT_SECONDS, movflags: '+faststart' }),
    outputPath,
  ]).catch(throwFfmpegRefusal);
}

function writeStoredVideo(input: VideoFile, outputPath: string): Promise<void> {
  const videoArguments = isPortableVideo(input.video)
    ? getVideoCopyArguments(input.video)
    : getVideoEncodingArguments(input.video, getStorageTarget(input));
  const audioArguments = input.audio ? getAudioArguments(input.audio) : [];
  return writeMp4(input.path, [...videoArguments, ...audioArguments], outputPath);
}

function writeSendVideo(input: VideoFile, outputPath: string, sizeRatio: number): Promise<void> {
  const videoArguments = getVideoEncodingArguments(input.video, getSendTarget(input, sizeRatio));
  const audioArguments = input.audio ? getAudioEncodingArguments(input.audio) : [];
  return writeMp4(input.path, [...videoArguments, ...audioArguments], outputPath);
}

export async function convertVideo(inputPath: string, directory: string): Promise<ConvertedMedia> {
  const file = describeMediaFile(directory, 'media', 'mp4');
  await writeStoredVideo(await inspectVideo(inputPath), file.path);
  const stored = await inspectVideo(file.path);
  const size = getDisplaySize(stored.video);
  const [frames, sendCopy] = await Promise.all([
    sampleVideoFrames(file.path, { ...size, durationMs: stored.durationMs }, directory),
    createSendCopy(file, (outputPath, sizeRatio) => writeSendVideo(stored, outputPath, sizeRatio)),
  ]);
  return { mediaType: 'video', file, sendCopy, ...size, durationMs: stored.durationMs, frames };
}

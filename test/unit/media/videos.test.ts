import { stat } from 'node:fs/promises';

import { MAX_SEND_BYTES } from '@quipstash/core/limits';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { probeMedia } from '../../../backend/src/services/media/probeMedia';
import { generateMedia, generateVideoOpeningOnBlack, transcodeMedia } from '../../support/mediaFixtures';
import { normalizeBytes, readPixel } from './normalizeBytes';

const CLIP_GRAPH = 'testsrc2=s=160x120:d=1;sine=d=1';
const PORTABLE_STREAMS = {
  videoStreams: [{ codec_name: 'h264', pix_fmt: 'yuv420p' }],
  audioStreams: [{ codec_name: 'aac' }],
};

/** Writes a 90° clockwise matrix into the first track header, as a phone held upright does. */
function setPortraitMatrix(mp4: Buffer) {
  const matrixOffset = mp4.indexOf('tkhd') + 44;
  for (const [index, value] of [0, 1, 0, -1, 0].entries())
    mp4.writeInt32BE(value * 0x10000, matrixOffset + 4 * index);
  return mp4;
}

test.each([
  ['H.264 MOV with PCM audio', 'mov', { 'c:a': 'pcm_s16le' }],
  ['4:4:4 H.264 MP4', 'mp4', { pix_fmt: 'yuv444p' }],
  ['10-bit HEVC MOV', 'mov', { 'c:v': 'libx265', pix_fmt: 'yuv420p10le' }],
  ['MPEG-4 part 2 MP4', 'mp4', { 'c:v': 'mpeg4' }],
  ['fragmented MP4', 'mp4', { movflags: 'frag_keyframe+empty_moov' }],
  ['VP9 WebM', 'webm', { 'c:a': 'opus', strict: -2 }],
  ['WebM without a declared duration', 'webm', { 'c:a': 'opus', strict: -2, live: 1 }],
])('a %s becomes an H.264 MP4 with its sound', async (_, extension, options) => {
  const media = await normalizeBytes(await generateMedia(CLIP_GRAPH, extension, options));

  expect(media).toMatchObject({ mediaType: 'video', width: 160, height: 120, file: { mime: 'video/mp4' } });
  expect(Math.abs(media.durationMs - 1000)).toBeLessThan(150);
  expect(await probeMedia(media.file.path)).toMatchObject(PORTABLE_STREAMS);
});

test('an HDR video is converted to standard range', async () => {
  const hdrOptions = { color_trc: 'arib-std-b67', color_primaries: 'bt2020', colorspace: 'bt2020nc' };
  const input = await generateMedia(CLIP_GRAPH, 'mov', {
    'c:v': 'libx265',
    pix_fmt: 'yuv420p10le',
    ...hdrOptions,
  });

  const { videoStreams } = await probeMedia((await normalizeBytes(input)).file.path);

  expect(videoStreams).toMatchObject([{ pix_fmt: 'yuv420p', color_transfer: 'bt709' }]);
});

test('a portable H.264 stream is not re-encoded', async () => {
  const input = await generateMedia(CLIP_GRAPH, 'mp4');
  const hashFrames = (bytes) => transcodeMedia(bytes, 'txt', { map: '0:v', f: 'md5' });

  const { storedBytes } = await normalizeBytes(input);

  expect(await hashFrames(storedBytes)).toEqual(await hashFrames(input));
});

test('the index precedes the media data, so playback starts before the download ends', async () => {
  const { storedBytes } = await normalizeBytes(await generateMedia(CLIP_GRAPH, 'mp4'));

  expect(storedBytes.indexOf('moov')).toBeLessThan(storedBytes.indexOf('mdat'));
});

test.each(['libx264', 'libx265'])('the rotation of a %s video is applied once', async (encoder) => {
  const graph = 'color=blue:s=160x120:d=1,drawbox=w=80:h=60:c=red:t=fill';

  const media = await normalizeBytes(
    setPortraitMatrix(await generateMedia(graph, 'mov', { 'c:v': encoder })),
  );

  expect(media).toMatchObject({ width: 120, height: 160 });
  expect(await readPixel(media.thumbnail.path, 110, 10)).toEqual([1, 0, 0, 1]);
});

test.each(['libx264', 'libx265'])('a %s video loses its location', async (encoder) => {
  const input = await generateMedia(CLIP_GRAPH, 'mov', {
    'c:v': encoder,
    metadata: 'location=+51.5007-000.1246/',
  });

  const { storedBytes } = await normalizeBytes(input);

  expect(input.includes('+51.5007')).toBe(true);
  expect(storedBytes.toString('latin1')).not.toMatch(/\+51\.5007|loci/);
});

test('odd dimensions are reduced to even ones', async () => {
  const input = await generateMedia('testsrc=s=161x121:d=0.5', 'webm', { pix_fmt: 'yuv420p' });

  expect(await normalizeBytes(input)).toMatchObject({ width: 160, height: 120 });
});

test('non-square pixels become square', async () => {
  const input = await generateMedia('testsrc2=s=160x120:d=0.5,setsar=2', 'mp4');

  expect(await normalizeBytes(input)).toMatchObject({ width: 320, height: 120 });
});

test('a video of one frame and a longer sound is accepted', async () => {
  const input = await generateMedia('testsrc2=s=160x120:d=0.04;sine=d=3', 'mp4');

  expect(await normalizeBytes(input)).toMatchObject({ mediaType: 'video', posterFrame: { timeMs: 0 } });
});

test('the thumbnail of a video that opens on black is not black', async () => {
  const { thumbnail } = await normalizeBytes(await generateVideoOpeningOnBlack('testsrc2'));

  expect((await sharp(thumbnail.path).stats()).channels[0].mean).toBeGreaterThan(50);
});

test('a video over 10 MB gets a send copy with its sound', async () => {
  const graph = 'color=gray:s=640x480:d=3,noise=alls=60:allf=t;sine=d=3';

  const { sendCopy } = await normalizeBytes(
    await generateMedia(graph, 'mp4', { preset: 'ultrafast', crf: 18 }),
  );

  expect(await probeMedia(sendCopy.path)).toMatchObject(PORTABLE_STREAMS);
  expect((await stat(sendCopy.path)).size).toBeLessThanOrEqual(MAX_SEND_BYTES);
});

import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';

import { MAX_VIDEO_BYTES } from '@quipstash/core/limits';
import { chunk, orderBy, sumBy } from 'es-toolkit';
import { Parser, type ByteRange, type Manifest, type PlaylistItem } from 'm3u8-parser';

import { getInputArguments, runFfmpeg, throwFfmpegRefusal, toArguments } from '../media/ffmpeg';
import { assertDuration, assertFileSize } from '../media/mediaRefusals';
import { withTemporaryDirectory } from '../storage/temporaryFiles';
import { NoMediaError } from './linkRefusals';
import { readText } from './parsing';
import { parseHttpUrl, requireSuccess, type FetchResource, type Resource } from './resource';

const MAX_SEGMENT_COUNT = 400;
const PARALLEL_SEGMENT_COUNT = 4;
const PARTIAL_CONTENT_STATUS = 206;

interface Playlist extends Manifest {
  url: URL;
}

/** Fetches a URI that `playlist` lists. */
type FetchEntry = (playlist: Playlist, uri: string, headers?: Record<string, string>) => Promise<Resource>;

function parsePlaylist(resource: Resource): Playlist {
  const parser = new Parser();
  try {
    parser.push(readText(resource));
    parser.end();
  } catch {
    throw new NoMediaError('noFile');
  }
  return { ...parser.manifest, url: resource.url };
}

function getDurationSeconds(playlist: Playlist): number {
  return sumBy(playlist.segments, (segment) => segment.duration);
}

function findAudioUri(master: Playlist, variant: PlaylistItem): string | undefined {
  const renditions = Object.values(master.mediaGroups?.AUDIO?.[variant.attributes.AUDIO ?? ''] ?? {});
  return (renditions.find((rendition) => rendition.default) ?? renditions[0])?.uri;
}

/** The media playlist of the best variant within the size limit, then that of its separate audio, if any. */
async function selectTracks(master: Playlist, fetchEntry: FetchEntry): Promise<Playlist[]> {
  const fetchPlaylist = async (uri: string) => parsePlaylist(await fetchEntry(master, uri));
  const getBitrate = (variant: PlaylistItem) => variant.attributes.BANDWIDTH ?? 0;
  const variants = orderBy(master.playlists ?? [], [getBitrate], ['desc']);
  const [bestVariant] = variants;
  if (!bestVariant) return [master];

  const bestTrack = await fetchPlaylist(bestVariant.uri);
  const maxBitrate = (8 * MAX_VIDEO_BYTES) / getDurationSeconds(bestTrack);
  const variant =
    variants.find((candidate) => getBitrate(candidate) <= maxBitrate) ?? variants.at(-1) ?? bestVariant;
  const videoTrack = variant === bestVariant ? bestTrack : await fetchPlaylist(variant.uri);
  const audioUri = findAudioUri(master, variant);
  return audioUri ? [videoTrack, await fetchPlaylist(audioUri)] : [videoTrack];
}

async function fetchSegment(
  track: Playlist,
  { uri, byterange }: { uri: string; byterange?: ByteRange },
  fetchEntry: FetchEntry,
): Promise<Buffer> {
  if (!byterange) return (await fetchEntry(track, uri)).body;
  const endOffset = byterange.offset + byterange.length;
  const { statusCode, body } = await fetchEntry(track, uri, {
    range: `bytes=${byterange.offset}-${endOffset - 1}`,
  });
  return statusCode === PARTIAL_CONTENT_STATUS ? body : body.subarray(byterange.offset, endOffset);
}

/** Concatenates the initialization section and the segments, which yields one MPEG-TS, AAC or MP4 file. */
async function downloadTrack(track: Playlist, path: string, fetchEntry: FetchEntry): Promise<void> {
  const { segments } = track;
  assertDuration(1000 * getDurationSeconds(track));
  const isEncrypted = segments.some((segment) => segment.key) || track.contentProtection !== undefined;
  const isLive = !track.endList && track.playlistType !== 'VOD';
  if (isEncrypted || isLive || !segments[0] || segments.length > MAX_SEGMENT_COUNT)
    throw new NoMediaError('noFile');

  const entries = segments[0].map ? [segments[0].map, ...segments] : segments;
  let sizeBytes = 0;
  for (const batch of chunk(entries, PARALLEL_SEGMENT_COUNT)) {
    const bytes = Buffer.concat(
      await Promise.all(batch.map((entry) => fetchSegment(track, entry, fetchEntry))),
    );
    sizeBytes += bytes.length;
    assertFileSize(sizeBytes);
    await appendFile(path, bytes);
  }
}

/** Writes an HLS stream to `outputPath` as one MP4. Every request uses `fetchResource`; ffmpeg sees local files only. */
export async function downloadPlaylist(
  resource: Resource,
  outputPath: string,
  fetchResource: FetchResource,
): Promise<void> {
  const fetchEntry: FetchEntry = async (playlist, uri, headers) =>
    requireSuccess(await fetchResource(parseHttpUrl(uri, playlist.url)?.href ?? uri, headers));
  const tracks = await selectTracks(parsePlaylist(resource), fetchEntry);
  await withTemporaryDirectory(async (directory) => {
    const inputArguments: string[] = [];
    for (const [trackIndex, track] of tracks.entries()) {
      const trackPath = join(directory, `track-${trackIndex}`);
      await downloadTrack(track, trackPath, fetchEntry);
      inputArguments.push(...getInputArguments(trackPath));
    }
    await runFfmpeg([
      ...inputArguments,
      ...toArguments({ map: '0:v:0' }),
      ...toArguments({ map: `${tracks.length - 1}:a:0?`, c: 'copy', f: 'mp4' }),
      outputPath,
    ]).catch(throwFfmpegRefusal);
  });
}

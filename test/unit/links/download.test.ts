import { readFile } from 'node:fs/promises';

import { RefusalError } from '@quipstash/core/errors';
import getPort from 'get-port';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';

import { downloadLinkMedia } from '../../../backend/src/services/links/downloadLinkMedia';
import { probeMedia } from '../../../backend/src/services/media/probeMedia';
import { withTemporaryDirectory } from '../../../backend/src/services/storage/temporaryFiles';
import { renderCaptionCard } from '../../../dev/node/captionCard';
import { startSampleSite } from '../../../dev/node/sampleSite/startSampleSite';
import { getOrigin, HOST } from '../../../dev/shared/addresses';
import { SAMPLE_LINKS } from '../../../dev/shared/sampleLinks';
import { generateMedia } from '../../support/mediaFixtures';
import { normalizeBytes } from '../media/normalizeBytes';
import { startServer } from './startServer';

const CLIP_GRAPH = 'testsrc2=s=160x120:d=1;sine=d=1';

/** Each element is a refusal, or an item's fields and bytes. */
function downloadItems(origin: string, path: string) {
  return withTemporaryDirectory(async (directory) => {
    const items = [];
    for await (const item of downloadLinkMedia(origin + path, directory, [origin]))
      items.push(item instanceof RefusalError ? item : { ...item.fields, bytes: await readFile(item.path) });
    return items;
  });
}

/** Serves `bodiesByPath`, with byte ranges, and downloads its first path. */
async function downloadFromFiles(bodiesByPath: Record<string, string | Buffer>) {
  const { origin } = await startServer(({ url, headers }, response) => {
    const body = bodiesByPath[url];
    if (!headers.range) return response.writeHead(body ? 200 : 404).end(body);
    const [firstOffset, lastOffset] = headers.range.match(/\d+/g).map(Number);
    return response.writeHead(206).end(body.subarray(firstOffset, lastOffset + 1));
  });
  return downloadItems(origin, Object.keys(bodiesByPath)[0]);
}

function renderPlaylist(...lines: string[]) {
  return ['#EXTM3U', ...lines, '#EXT-X-ENDLIST'].join('\n');
}

describe('the sample site', () => {
  let origin: string;
  beforeAll(async () => {
    const port = await getPort({ host: HOST });
    origin = getOrigin(port);
    return startSampleSite(port);
  });

  test.each([
    ['image', ['image']],
    ['gif', ['gif']],
    ['multiItem', ['image', 'image', 'video']],
  ])('the %s link yields %j', async (name, expectedTypes) => {
    const items = await downloadItems(origin, SAMPLE_LINKS[name].path);

    const mediaList = await Promise.all(items.map((item) => normalizeBytes(item.bytes)));
    expect(mediaList.map((media) => media.mediaType)).toEqual(expectedTypes);
  });

  test.each(['video', 'stream'])('the %s link yields the whole video with its sound', async (name) => {
    const [item] = await downloadItems(origin, SAMPLE_LINKS[name].path);

    const media = await normalizeBytes(item.bytes);
    expect(Math.abs(media.durationMs - 3000)).toBeLessThan(150);
    expect((await probeMedia(media.file.path)).audioStreams).toHaveLength(1);
  });

  test("a short link keeps its target's title and address", async () => {
    const [{ title, sourceUrl }] = await downloadItems(origin, SAMPLE_LINKS.redirect.path);

    expect({ title, sourceUrl }).toEqual({ title: 'The box wins again', sourceUrl: `${origin}/posts/cat` });
  });

  test.each([
    ['noMedia', { reason: 'absent' }],
    ['logoOnly', { reason: 'absent' }],
    ['blocked', { reason: 'blocked' }],
    ['tooLarge', { message: 'Too large' }],
  ])('the %s link is refused', async (name, expectedRefusal) => {
    expect(await downloadItems(origin, SAMPLE_LINKS[name].path)).toMatchObject([expectedRefusal]);
  });
});

describe('HLS', () => {
  test('joins an initialization section and byte ranges', async () => {
    const mp4 = await generateMedia(CLIP_GRAPH, 'mp4', { movflags: 'frag_keyframe+empty_moov' });
    const fragmentOffset = mp4.indexOf('moof') - 4;
    const playlist = renderPlaylist(
      `#EXT-X-MAP:URI="a.mp4",BYTERANGE="${fragmentOffset}@0"`,
      '#EXTINF:1,',
      `#EXT-X-BYTERANGE:${mp4.length - fragmentOffset}@${fragmentOffset}`,
      'a.mp4',
    );

    const [item] = await downloadFromFiles({ '/a.m3u8': playlist, '/a.mp4': mp4 });

    const { videoStreams } = await probeMedia((await normalizeBytes(item.bytes)).file.path);
    expect(videoStreams[0].nb_read_packets).toBe(25);
  });

  test('selects the best variant that fits the size limit', async () => {
    const variants = [1e3, 1e6, 1e9].map(
      (bandwidth) => `#EXT-X-STREAM-INF:BANDWIDTH=${bandwidth}\n${bandwidth}.m3u8`,
    );

    const [item] = await downloadFromFiles({
      '/a.m3u8': ['#EXTM3U', ...variants].join('\n'),
      '/1000000000.m3u8': renderPlaylist('#EXTINF:1,', 'missing.ts'),
      '/1000000.m3u8': renderPlaylist('#EXTINF:1,', 'a.ts'),
      '/a.ts': await generateMedia(CLIP_GRAPH, 'ts', { 'c:v': 'libx264', 'c:a': 'aac' }),
    });

    expect((await normalizeBytes(item.bytes)).width).toBe(160);
  });

  test('refuses a segment at a private address', async () => {
    const privateServer = await startServer((_, response) => response.end());

    const items = await downloadFromFiles({
      '/a.m3u8': renderPlaylist('#EXTINF:1,', `${privateServer.origin}/a.ts`),
    });

    expect(items).toMatchObject([{ reason: 'unreachable' }]);
    expect(privateServer.requestedPaths).toEqual([]);
  });

  test('does not let ffmpeg follow a playlist that is served as a segment', async () => {
    const privateServer = await startServer((_, response) => response.end());
    const innerPlaylist = renderPlaylist(
      '#EXT-X-TARGETDURATION:1',
      '#EXTINF:1,',
      `${privateServer.origin}/b.ts`,
    );

    const items = await downloadFromFiles({
      '/a.m3u8': renderPlaylist('#EXTINF:1,', 'a.ts'),
      '/a.ts': innerPlaylist,
    });

    expect(items).toEqual([expect.any(RefusalError)]);
    expect(privateServer.requestedPaths).toEqual([]);
  });

  test.each([
    ['a local file', renderPlaylist('#EXTINF:1,', 'file:///missing.ts'), { reason: 'unreachable' }],
    ['over 3 minutes', renderPlaylist('#EXTINF:200,', 'a.ts'), { message: 'Too large' }],
    [
      'encryption',
      renderPlaylist('#EXT-X-KEY:METHOD=AES-128,URI="key"', '#EXTINF:1,', 'a.ts'),
      { reason: 'noFile' },
    ],
    ['too many segments', renderPlaylist(...Array(401).fill('#EXTINF:0.1,\na.ts')), { reason: 'noFile' }],
    ['no end', '#EXTM3U\n#EXTINF:1,\na.ts', { reason: 'noFile' }],
  ])('refuses a playlist with %s', async (_, playlist, expectedRefusal) => {
    expect(await downloadFromFiles({ '/a.m3u8': playlist })).toMatchObject([expectedRefusal]);
  });
});

test('a preview that turns out to be an icon is not saved', async () => {
  const icon = await sharp(await renderCaptionCard('Q'))
    .resize(64)
    .toBuffer();

  const items = await downloadFromFiles({
    '/post': '<meta property="og:image" content="/a.png">',
    '/a.png': icon,
  });

  expect(items).toMatchObject([{ reason: 'absent' }]);
});

test('a page that is served in place of a video is not saved', async () => {
  const items = await downloadFromFiles({
    '/post': '<meta property="og:video" content="/a.mp4">',
    '/a.mp4': '<html>',
  });

  expect(items).toMatchObject([{ reason: 'blocked' }]);
});

test('a missing rendition falls back to the next one', async () => {
  const image = await renderCaptionCard('Second rendition');
  const page =
    '<meta property="og:image" content="/missing.png"><meta name="twitter:image" content="/a.png">';

  const [item] = await downloadFromFiles({ '/post': page, '/a.png': image });

  expect(item.bytes.equals(image)).toBe(true);
});

describe('a post with several items', () => {
  async function downloadPost(fileNames: string[]) {
    const { origin } = await startServer(({ url }, response) => {
      const attachments = fileNames.map((name) => ({ type: 'image', url: `${origin}/${name}` }));
      if (url.startsWith('/api/')) response.end(JSON.stringify({ media_attachments: attachments }));
      else response.writeHead(url === '/a.gif' ? 200 : 404).end('GIF89a');
    });
    return (await downloadItems(origin, '/@ada/1')).map((item) => item.message ?? 'downloaded');
  }

  test('a missing item does not stop the others', async () => {
    expect(await downloadPost(['a.gif', 'missing.gif', 'a.gif'])).toEqual([
      'downloaded',
      'No media found at this link',
      'downloaded',
    ]);
  });

  test('items beyond the cap are reported', async () => {
    expect(await downloadPost(Array(60).fill('a.gif'))).toEqual([
      ...Array(50).fill('downloaded'),
      'Too large',
    ]);
  });
});

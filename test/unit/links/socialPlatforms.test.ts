import { describe, expect, test } from 'vitest';

import { resolveLink } from '../../../backend/src/services/links/resolveLink';
import { createResource } from '../../support/linkReplies';
import {
  getFileUrl,
  renderJsonLiteral,
  renderJsonScript,
  renderMeta,
  resolveMediaUrls,
  resolveWithReplies,
} from './resolveWithReplies';

const IMAGE_URL = getFileUrl('a.jpg');
const VIDEO_URL = getFileUrl('a.mp4');
const COVER_URL = getFileUrl('cover.jpg');

describe('X', () => {
  const POST = 'x.com/ada/status/20';
  const ENDPOINT = 'cdn.syndication.twimg.com/tweet-result?id=20&lang=en&token=6dq1a2xwd93';
  const photo = { type: 'photo', media_url_https: IMAGE_URL };
  const variants = [
    { content_type: 'application/x-mpegURL', url: getFileUrl('a.m3u8') },
    { content_type: 'video/mp4', bitrate: 1, url: getFileUrl('low.mp4') },
    { content_type: 'video/mp4', bitrate: 2, url: VIDEO_URL },
  ];
  const video = { type: 'video', media_url_https: COVER_URL, video_info: { duration_millis: 900, variants } };

  test('yields full-size photos and the MP4 variants by bitrate', async () => {
    const tweet = { text: 'Cats &amp; dogs https://t.co/abc', mediaDetails: [photo, video] };

    expect(await resolveWithReplies(`${POST}?s=46`, { [ENDPOINT]: JSON.stringify(tweet) })).toMatchObject({
      title: 'Cats & dogs',
      sourceUrl: `https://${POST}`,
      sources: [
        { urls: [`${IMAGE_URL}?name=orig`, IMAGE_URL] },
        { urls: [VIDEO_URL, getFileUrl('low.mp4')], durationMs: 900 },
      ],
    });
  });

  test('a short link to a quote yields the quoted media', async () => {
    const replies = {
      't.co/': [POST],
      [ENDPOINT]: JSON.stringify({ mediaDetails: [], quoted_tweet: { mediaDetails: [video] } }),
    };

    expect(await resolveMediaUrls('t.co/abc', replies)).toEqual([VIDEO_URL]);
  });

  test.each([
    [404, 'absent'],
    ['{}', 'absent'],
    ['{"__typename":"TweetTombstone"}', 'absent'],
    [429, 'blocked'],
    [503, 'unreachable'],
  ])('the reply %s is %s', async (reply, reason) => {
    await expect(resolveWithReplies(POST, { [ENDPOINT]: reply })).rejects.toMatchObject({ reason });
  });
});

describe('Instagram', () => {
  const POST = 'www.instagram.com/reel/Abc/';
  const EMBED = 'www.instagram.com/p/Abc/embed/captioned/';
  const renderEmbed = (
    type,
    media,
  ) => `<div data-media-type="${type}"><img class="EmbeddedMediaImage" src="${IMAGE_URL}"></div>
    <script>[{"contextJSON":${media ? renderJsonLiteral({ gql_data: { shortcode_media: media } }) : null}}]</script>`;
  const edges = [
    { node: { display_url: IMAGE_URL } },
    { node: { is_video: true, video_url: VIDEO_URL, display_url: COVER_URL } },
  ];

  test.each([
    ['a single image', renderEmbed('GraphImage', null), [IMAGE_URL]],
    [
      'a mixed carousel',
      renderEmbed('GraphSidecar', { edge_sidecar_to_children: { edges } }),
      [IMAGE_URL, VIDEO_URL],
    ],
    [
      'a withheld reel, without its cover',
      renderEmbed('GraphVideo', { is_video: true, display_url: COVER_URL }),
      [undefined],
    ],
  ])('reads %s', async (_, embed, expectedUrls) => {
    expect(await resolveMediaUrls(POST, { [EMBED]: embed })).toEqual(expectedUrls);
  });

  test.each([
    ['a broken embed', '<div class="EmbedBrokenMedia"></div>', 'absent'],
    ['a video without data', renderEmbed('GraphVideo', null), 'noFile'],
    ['an empty page', '<html></html>', 'blocked'],
    ['a login redirect', ['www.instagram.com/accounts/login/'], 'blocked'],
  ])('%s has no media', async (_, reply, reason) => {
    await expect(resolveWithReplies(POST, { [EMBED]: reply })).rejects.toMatchObject({ reason });
  });
});

describe('TikTok', () => {
  const POST = 'www.tiktok.com/@ada/video/71';
  const EMBED = 'www.tiktok.com/embed/v2/71';
  const PAGE = 'www.tiktok.com/@i/video/71';
  const renderEmbed = (videoData) =>
    renderJsonScript('__FRONTITY_CONNECT_STATE__', { source: { data: { '/embed/v2/71': { videoData } } } });
  const renderPage = (detail) =>
    renderJsonScript('__UNIVERSAL_DATA_FOR_REHYDRATION__', {
      __DEFAULT_SCOPE__: { 'webapp.video-detail': detail },
    });
  const image = { urlList: [IMAGE_URL] };

  test.each([
    [
      'an embedded video',
      { [EMBED]: renderEmbed({ itemInfos: { video: { urls: [VIDEO_URL] } } }) },
      VIDEO_URL,
    ],
    [
      'embedded photos',
      {
        [EMBED]: renderEmbed({
          itemInfos: { video: { urls: [] } },
          imagePostInfo: { displayImages: [image] },
        }),
      },
      IMAGE_URL,
    ],
    [
      'photos on the page',
      { [PAGE]: renderPage({ itemInfo: { itemStruct: { imagePost: { images: [{ imageURL: image }] } } } }) },
      IMAGE_URL,
    ],
  ])('reads %s', async (_, replies, expectedUrl) => {
    expect(await resolveMediaUrls('vm.tiktok.com/Code/', { 'vm.tiktok.com': [POST], ...replies })).toEqual([
      expectedUrl,
    ]);
  });

  test("a video on the page is requested with that page's anonymous cookie", async () => {
    const body = Buffer.from(renderPage({ itemInfo: { itemStruct: { video: { playAddr: VIDEO_URL } } } }));
    const headers = { 'set-cookie': ['other=1', 'tt_chain_token=abc; Path=/'] };

    const { sources } = await resolveLink(`https://${POST}`, async (url) =>
      createResource(url, { body, headers }),
    );

    expect(sources).toEqual([
      { urls: [VIDEO_URL], headers: { referer: 'https://www.tiktok.com/', cookie: 'tt_chain_token=abc' } },
    ]);
  });

  test.each([
    ['a private video', renderPage({ statusCode: 10216 }), 'absent'],
    ['a blocked address', renderPage({ statusCode: 10204, statusMsg: 'ip_blocked' }), 'blocked'],
    ['a script challenge', '<script>solve()</script>', 'blocked'],
  ])('%s has no media', async (_, page, reason) => {
    await expect(resolveWithReplies(POST, { [PAGE]: page })).rejects.toMatchObject({ reason });
  });
});

describe('Bluesky', () => {
  const POST = 'bsky.app/profile/ada.example/post/3k';
  const GIF_URL = 'https://static.klipy.com/a.gif?hh=1';
  const createReplies = (embed) => ({
    'public.api.bsky.app': JSON.stringify({ thread: { post: { embed } } }),
  });

  test.each([
    [{ images: [{ fullsize: IMAGE_URL }] }, IMAGE_URL],
    [{ items: [{ fullsize: IMAGE_URL }] }, IMAGE_URL],
    [{ playlist: VIDEO_URL, thumbnail: COVER_URL }, VIDEO_URL],
    [{ external: { uri: GIF_URL } }, GIF_URL],
    [{ media: { images: [{ fullsize: IMAGE_URL }] }, record: { record: {} } }, IMAGE_URL],
    [{ record: { embeds: [{ playlist: VIDEO_URL }] } }, VIDEO_URL],
  ])('reads the embed %j', async (embed, expectedUrl) => {
    expect(await resolveMediaUrls(POST, createReplies(embed))).toEqual([expectedUrl]);
  });

  test('a link card has no media', async () => {
    const replies = createReplies({ external: { uri: 'https://news.example/a', thumb: COVER_URL } });

    await expect(resolveWithReplies(POST, replies)).rejects.toMatchObject({ reason: 'absent' });
  });
});

test('Mastodon yields the attachments and text of the boosted status', async () => {
  const attachments = [
    { type: 'gifv', url: VIDEO_URL },
    { type: 'audio', url: getFileUrl('a.mp3') },
  ];
  const status = {
    media_attachments: [],
    reblog: { content: '<p>One</p><p>two</p>', media_attachments: attachments },
  };

  const link = await resolveWithReplies('social.example/@ada/12', {
    'social.example/api/v1/statuses/12': JSON.stringify(status),
  });

  expect(link).toMatchObject({ title: 'One two', sources: [{ urls: [VIDEO_URL] }] });
});

describe('Facebook', () => {
  test('a post yields its photo and not the avatar', async () => {
    const photoUrl = getFileUrl('v/t39.30808-6/a.jpg');
    const plugin = `<img src="${getFileUrl('v/t39.30808-1/b.jpg')}"><img src="${photoUrl}">`;

    expect(
      await resolveMediaUrls('m.facebook.com/photo/?fbid=1', { 'www.facebook.com/plugins/': plugin }),
    ).toEqual([photoUrl]);
  });

  test('a share link to a reel yields its video', async () => {
    const page = renderJsonScript('data', { browser_native_hd_url: null, browser_native_sd_url: VIDEO_URL });
    const replies = {
      'www.facebook.com/share/': ['www.facebook.com/reel/1?rdid=2'],
      'www.facebook.com/reel/1': page,
    };

    expect(await resolveMediaUrls('www.facebook.com/share/r/Code/', replies)).toEqual([VIDEO_URL]);
  });

  test('a login redirect is a block', async () => {
    const replies = { 'fb.watch': ['www.facebook.com/login/?next=1'] };

    await expect(resolveWithReplies('fb.watch/Code', replies)).rejects.toMatchObject({ reason: 'blocked' });
  });
});

test('Threads yields the linked post and not its replies', async () => {
  const createImage = (url) => ({ image_versions2: { candidates: [{ url }] } });
  const carousel = [
    createImage(IMAGE_URL),
    { ...createImage(COVER_URL), video_versions: [{ url: VIDEO_URL }] },
  ];
  const items = [
    { post: { code: 'Other', ...createImage(COVER_URL) } },
    { post: { code: 'Abc', carousel_media: carousel } },
  ];
  const replies = { 'www.threads.com': renderJsonScript('data', [{ thread_items: items }]) };

  expect(await resolveMediaUrls('www.threads.net/@ada/post/Abc', replies)).toEqual([IMAGE_URL, VIDEO_URL]);
});

test('YouTube is refused with an explanation', async () => {
  await expect(resolveWithReplies('youtube.com/shorts/abc')).rejects.toMatchObject({
    message: 'No media found at this link',
    detail: expect.stringContaining('offers no file'),
  });
});

test.each([
  'x.com/ada',
  'www.instagram.com/ada/',
  'bsky.app/profile/ada.example',
  'www.threads.com/@ada/post/Abc',
])('the og:image of %s is never used', async (address) => {
  await expect(resolveWithReplies(address, { '': renderMeta('og:image', IMAGE_URL) })).rejects.toThrow(
    'No media',
  );
});

import { describe, expect, test } from 'vitest';

import {
  getFileUrl,
  renderJsonLiteral,
  renderJsonScript,
  renderLinkedData,
  renderMeta,
  resolveMediaUrls,
  resolveWithReplies,
} from './resolveWithReplies';

const IMAGE_URL = getFileUrl('a.jpg');
const VIDEO_URL = getFileUrl('a.mp4');
const COVER_URL = getFileUrl('cover.jpg');

describe('Pinterest', () => {
  const PIN = 'www.pinterest.com/pin/12/';
  const images = { '236x': { url: COVER_URL, width: 236 }, '736x': { url: IMAGE_URL, width: 736 } };
  const video = { video_list: { V_HLSV4: { url: getFileUrl('a.m3u8') }, V_720P: { url: VIDEO_URL } } };

  test.each([
    ['an image', { images, videos: null }, [IMAGE_URL]],
    ['a video', { images, videos: video }, [VIDEO_URL]],
    ['a video without a file', { images, is_video: true }, [undefined]],
    [
      'a carousel',
      { images, carousel_data: { carousel_slots: [{ images }, { images }] } },
      [IMAGE_URL, IMAGE_URL],
    ],
    [
      'a story',
      { images, story_pin_data: { pages: [{ blocks: [{ video }] }, { blocks: [{ image: { images } }] }] } },
      [VIDEO_URL, IMAGE_URL],
    ],
  ])('reads %s', async (_, data, expectedUrls) => {
    const replies = { 'www.pinterest.com/resource/': JSON.stringify({ resource_response: { data } }) };

    expect(await resolveMediaUrls(PIN, replies)).toEqual(expectedUrls);
  });

  test('a blocked resource falls back to the widget', async () => {
    const replies = {
      'www.pinterest.com': 403,
      'widgets.pinterest.com': JSON.stringify({ data: [{ images }] }),
    };

    expect(await resolveMediaUrls(PIN, replies)).toEqual([IMAGE_URL]);
  });
});

describe('Imgur', () => {
  test('an album yields each item, although its data escapes apostrophes', async () => {
    const literal = renderJsonLiteral({
      title: "It's fine",
      media: [{ url: IMAGE_URL }, { url: VIDEO_URL }],
    });
    const page = `<script>window.postDataJSON=${literal.replace("'", "\\'")}</script>`;

    expect(await resolveWithReplies('imgur.com/a/AbC1234', { 'imgur.com': page })).toMatchObject({
      title: "It's fine",
      sources: [{ urls: [IMAGE_URL] }, { urls: [VIDEO_URL] }],
    });
  });

  test('a single image without data yields its full-size file', async () => {
    const page = renderMeta('og:image', 'https://i.imgur.com/AbC1234h.jpg?fb');

    expect(await resolveMediaUrls('imgur.com/AbC1234', { 'imgur.com': page })).toEqual([
      'https://i.imgur.com/AbC1234.jpg',
    ]);
  });

  test('an album without data does not yield its cover', async () => {
    const page = renderMeta('og:image', 'https://i.imgur.com/Cover12.jpg');

    await expect(resolveWithReplies('imgur.com/a/AbC1234', { 'imgur.com': page })).rejects.toThrow(
      'No media',
    );
  });

  test('the removal notice is not media', async () => {
    await expect(resolveWithReplies('i.imgur.com/removed.png', { 'i.imgur.com': 'GIF89a' })).rejects.toThrow(
      'No media',
    );
  });
});

describe('Giphy', () => {
  const DIRECTORY = 'media1.giphy.com/media/AbC1';

  test('a page yields the original GIF', async () => {
    const page =
      renderMeta('og:image', `https://${DIRECTORY}/200.gif`) +
      renderLinkedData({ image: { url: `https://${DIRECTORY}/giphy.gif` } });

    expect(await resolveMediaUrls('giphy.com/gifs/cat-AbC1', { 'giphy.com': page })).toEqual([
      `https://${DIRECTORY}/giphy.gif`,
    ]);
  });

  test('a link to a still yields the animation', async () => {
    expect(await resolveMediaUrls(`${DIRECTORY}/giphy_s.gif`)).toEqual([`https://${DIRECTORY}/giphy.gif`]);
  });
});

describe('Tenor', () => {
  const GIF_URL = 'https://media1.tenor.com/m/abc/avatar-dance.gif';
  const store = renderJsonScript('store-cache', {
    gifs: {
      byId: { 12: { results: [{ media_formats: { gif: { url: GIF_URL }, mp4: { url: VIDEO_URL } } }] } },
    },
  });

  test.each([
    ['the GIF in its store', store, GIF_URL],
    ['Open Graph without a store', renderMeta('og:image', GIF_URL), GIF_URL],
  ])('reads %s', async (_, page, expectedUrl) => {
    const replies = { 'tenor.com/Code.gif': ['tenor.com/view/dance-gif-12'], 'tenor.com/view/': page };

    expect(await resolveMediaUrls('tenor.com/Code.gif', replies)).toEqual([expectedUrl]);
  });
});

describe('Tumblr', () => {
  const POST = 'www.tumblr.com/ada/12';

  test('a post yields its widest images and the video that it reblogs', async () => {
    const content = [
      { type: 'text' },
      {
        type: 'image',
        media: [
          { url: COVER_URL, width: 75 },
          { url: IMAGE_URL, width: 900 },
        ],
      },
    ];
    const trail = [{ content: [{ type: 'video', media: { url: VIDEO_URL } }] }];
    const objects = [
      { idString: '11', content },
      { idString: '12', content, trail },
    ];
    const page = renderJsonScript('___INITIAL_STATE___', { PeeprRoute: { initialTimeline: { objects } } });

    expect(await resolveMediaUrls(POST, { [POST]: page })).toEqual([IMAGE_URL, VIDEO_URL]);
  });

  test("the blog's own page yields each picture and not the avatar", async () => {
    const page = [IMAGE_URL, getFileUrl('b.jpg'), getFileUrl('s128x128u_c1/c.png')]
      .map((url) => renderMeta('og:image', url))
      .join('');

    expect(await resolveMediaUrls(POST, { 'ada.tumblr.com/post/12': page })).toEqual([
      IMAGE_URL,
      getFileUrl('b.jpg'),
    ]);
  });

  test.each(['login_required/ada', 'safe-mode?url=1'])('a redirect to %s is a block', async (path) => {
    await expect(resolveWithReplies(POST, { '': [`www.tumblr.com/${path}`] })).rejects.toMatchObject({
      reason: 'blocked',
    });
  });
});

describe('9GAG', () => {
  const POST = '9gag.com/gag/aB1';
  const DERIVED_VIDEO = 'img-9gag-fun.9cache.com/photo/aB1_460sv.mp4';

  test.each([
    ['Photo', IMAGE_URL],
    ['Animated', VIDEO_URL],
  ])('reads a post of type %s', async (type, expectedUrl) => {
    const post = { type, images: { image700: { url: IMAGE_URL }, image460sv: { url: VIDEO_URL } } };
    const page = `<script>window._config = JSON.parse(${renderJsonLiteral({ data: { post } })});</script>`;

    expect(await resolveMediaUrls(POST, { [POST]: page })).toEqual([expectedUrl]);
  });

  test("a blocked page falls back to the video's public file", async () => {
    expect(await resolveMediaUrls(POST, { [POST]: 403, [DERIVED_VIDEO]: 'bytes' })).toEqual([
      `https://${DERIVED_VIDEO}`,
    ]);
  });

  test('a blocked page without a video is a block', async () => {
    await expect(resolveWithReplies(POST, { [POST]: 403 })).rejects.toMatchObject({ reason: 'blocked' });
  });
});

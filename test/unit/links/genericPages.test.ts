import { RefusalError } from '@quipstash/core/errors';
import { MAX_TITLE_LENGTH } from '@quipstash/core/limits';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  getFileUrl,
  renderJsonLiteral,
  renderJsonScript,
  renderLinkedData,
  renderMeta,
  resolveMediaUrls,
  resolveWithReplies,
} from './resolveWithReplies';

const PAGE = 'memes.example/posts/1';
const IMAGE_URL = getFileUrl('a.jpg?w=1&sig=2');
const VIDEO_URL = getFileUrl('a.mp4');
const PREVIEW_URL = getFileUrl('preview.jpg');
const PREVIEW = renderMeta('og:image', PREVIEW_URL);
const OEMBED_LINK = '<link rel="alternate" type="application/json+oembed" href="/oembed">';

test.each([
  ['og:video', PREVIEW + renderMeta('og:video', VIDEO_URL), VIDEO_URL],
  ['og:video:secure_url', PREVIEW + renderMeta('og:video:secure_url', VIDEO_URL), VIDEO_URL],
  ['twitter:player:stream', PREVIEW + renderMeta('twitter:player:stream', VIDEO_URL), VIDEO_URL],
  [
    'a JSON-LD graph',
    PREVIEW + renderLinkedData({ '@graph': [{ '@type': 'VideoObject', contentUrl: VIDEO_URL }] }),
    VIDEO_URL,
  ],
  [
    'a JSON-LD array',
    PREVIEW + renderLinkedData([{ '@type': 'ImageObject', contentUrl: IMAGE_URL }]),
    IMAGE_URL,
  ],
  ['an oEmbed photo', PREVIEW + OEMBED_LINK, IMAGE_URL],
  [
    'og:image beside invalid JSON-LD',
    `${PREVIEW}<script type="application/ld+json">{"a":}</script>`,
    PREVIEW_URL,
  ],
  ['twitter:image', `<meta name="twitter:image" content="${PREVIEW_URL}">`, PREVIEW_URL],
  [
    'a relative og:image',
    renderMeta('og:image', '../sites/default/a.png'),
    'https://memes.example/sites/default/a.png',
  ],
  ['the og:image after a logo', renderMeta('og:image', '/logo.png') + PREVIEW, PREVIEW_URL],
  [
    'a GIF that is declared as a video',
    renderMeta('og:type', 'video.other') + renderMeta('og:image', getFileUrl('a.gif')),
    getFileUrl('a.gif'),
  ],
  ['a refresh tag', `<meta http-equiv="Refresh" content="0;URL='${VIDEO_URL}'">`, VIDEO_URL],
])('reads %s', async (_, page, expectedUrl) => {
  const replies = { [PAGE]: page, 'memes.example/oembed': JSON.stringify({ type: 'photo', url: IMAGE_URL }) };

  expect(await resolveMediaUrls(PAGE, replies)).toEqual([expectedUrl]);
});

test.each([
  ['an img element', `<img src="${PREVIEW_URL}">`],
  ...['SiteLogo2x.png', 'user_avatar.jpg', 'og-default.png', 'placeholder.gif', 'avatars/1.png'].map(
    (name) => [name, renderMeta('og:image', getFileUrl(name))],
  ),
  ["the publisher's logo", PREVIEW + renderLinkedData({ publisher: { logo: { url: PREVIEW_URL } } })],
  [
    'a logo node',
    renderLinkedData({ '@graph': [{ '@type': 'ImageObject', '@id': '/#logo', contentUrl: PREVIEW_URL }] }),
  ],
  ['a tiny image', PREVIEW + renderMeta('og:image:width', '64') + renderMeta('og:image:height', '64')],
  ['a data URL', renderMeta('og:image', 'data:image/png;base64,AAAA')],
])('does not take %s', async (_, page) => {
  await expect(resolveWithReplies(PAGE, { [PAGE]: page })).rejects.toMatchObject({ reason: 'absent' });
});

test.each([
  renderMeta('og:video', getFileUrl('watch/1')) + renderMeta('og:video:type', 'text/html'),
  renderMeta('twitter:player', getFileUrl('watch/1')),
  renderLinkedData({ '@type': 'VideoObject', embedUrl: getFileUrl('watch/1') }),
  OEMBED_LINK,
])('does not take the cover of the player %s', async (player) => {
  const replies = { [PAGE]: PREVIEW + player, 'memes.example/oembed': '{"type":"video"}' };

  expect(await resolveMediaUrls(PAGE, replies)).toEqual([undefined]);
});

test("does not take a home page's preview", async () => {
  await expect(resolveWithReplies('memes.example/?utm_source=a', { '': PREVIEW })).rejects.toMatchObject({
    reason: 'absent',
  });
});

test('a bot check with status 200 is a block', async () => {
  await expect(resolveWithReplies(PAGE, { [PAGE]: '<title>Just a moment...</title>' })).rejects.toMatchObject(
    { reason: 'blocked' },
  );
});

test('the source loses tracking parameters and keeps the others', async () => {
  const { sourceUrl } = await resolveWithReplies(`${PAGE}?utm_source=a&page=2&fbclid=b`, { [PAGE]: PREVIEW });

  expect(sourceUrl).toBe(`https://${PAGE}?page=2`);
});

test.each(['www.reddit.com/media?url=', 'l.facebook.com/l.php?u=', 'www.google.com/imgres?imgurl='])(
  '%s is unwrapped',
  async (wrapper) => {
    expect(
      await resolveMediaUrls(wrapper + encodeURIComponent(IMAGE_URL), { 'cdn.example': 'GIF89a' }),
    ).toEqual([IMAGE_URL]);
  },
);

test('a long title is cut without splitting a character', async () => {
  const { title } = await resolveWithReplies(PAGE, {
    [PAGE]: `<title>a${'😂'.repeat(MAX_TITLE_LENGTH)}</title>${PREVIEW}`,
  });

  expect(title).toBe(`a${'😂'.repeat(MAX_TITLE_LENGTH / 2 - 1)}`);
});

test("a title is decoded with the page's charset", async () => {
  const page = Buffer.from(`<meta charset="iso-8859-1"><title>Café</title>${PREVIEW}`, 'latin1');

  expect((await resolveWithReplies(PAGE, { [PAGE]: page })).title).toBe('Café');
});

test('any reply from any site yields media or a refusal', async () => {
  const addresses = [
    ...[
      PAGE,
      'redd.it/a',
      'x.com/a/status/1',
      'instagram.com/p/a',
      'tiktok.com/@a/video/1',
      'imgur.com/AbC1234',
    ],
    ...[
      'giphy.com/gifs/a',
      'tenor.com/view/1',
      'bsky.app/profile/a/post/b',
      'social.example/@a/1',
      'tumblr.com/a/1',
    ],
    ...['pinterest.com/pin/1', '9gag.com/gag/a', 'facebook.com/a/posts/1', 'threads.com/@a/post/b'],
  ];
  const text = fc.oneof(fc.string(), fc.webUrl(), fc.constantFrom('VideoObject', '//', 'http://['));
  const key = fc.constantFrom(
    '@type',
    '@graph',
    '@list',
    'image',
    'logo',
    'url',
    'contentUrl',
    'data',
    'media',
    'post',
  );
  const { json } = fc.letrec((reference) => ({
    json: fc.oneof({ maxDepth: 3 }, text, fc.jsonValue(), fc.dictionary(key, reference('json'))),
  }));
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    json.map((value) => JSON.stringify(value)),
    json.map(renderLinkedData),
    json.map((value) => renderJsonScript('store-cache', value)),
    json.map((value) => `window.postDataJSON=${renderJsonLiteral(value)}`),
    fc
      .tuple(fc.constantFrom('og:image', 'og:video', 'og:image:width', 'og:title'), text)
      .map((tag) => renderMeta(...tag)),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(fragment, { maxLength: 4 }), async (fragments) => {
      for (const address of addresses) {
        const result = await resolveWithReplies(address, { '': fragments.join('') }).catch((error) => error);

        expect(result).toBeOneOf([
          expect.any(RefusalError),
          expect.objectContaining({ sources: expect.any(Array) }),
        ]);
      }
    }),
  );
});

import { escape } from 'es-toolkit';
import { expect, test } from 'vitest';

import { getFileUrl, renderMeta, resolveMediaUrls, resolveWithReplies } from './resolveWithReplies';

const POST = 'www.reddit.com/r/memes/comments/abc/';
const EMBED = 'embed.reddit.com/r/memes/comments/abc/';
const IMAGE_URL = 'https://i.redd.it/one.png';
const PLAYLIST_URL = 'https://v.redd.it/vid/HLSPlaylist.m3u8';

function renderEmbed(type, url, extraHtml = '') {
  return `<div id="canonical-url-updater" value="https://${POST}me_on_monday/"></div>
    <shreddit-screenview-data data="${escape(JSON.stringify({ post: { type, url } }))}"></shreddit-screenview-data>${extraHtml}`;
}

function renderSlide(fileName) {
  const url = `https://preview.redd.it/a-title-v0-${fileName}?width=640`;
  return `<li><faceplate-img src="${url}"></faceplate-img><img src="${url}"></li>`;
}

test('a post keeps its title and a source without tracking parameters', async () => {
  expect(
    await resolveWithReplies(`${POST}?share_id=1`, { [EMBED]: renderEmbed('image', IMAGE_URL) }),
  ).toMatchObject({
    platform: 'reddit',
    title: 'me on monday',
    sourceUrl: `https://${POST}`,
    sources: [{ urls: [IMAGE_URL] }],
  });
});

test.each([
  ['video', renderEmbed('video', 'https://v.redd.it/vid'), [PLAYLIST_URL]],
  ['link', renderEmbed('link', 'https://i.imgur.com/AbC1234.gifv'), ['https://i.imgur.com/AbC1234.mp4']],
  [
    'gallery',
    renderEmbed(
      'gallery',
      'https://www.reddit.com/gallery/abc',
      `<gallery-carousel>${renderSlide('one.png')}${renderSlide('two.gif')}</gallery-carousel>`,
    ),
    [IMAGE_URL, 'https://i.redd.it/two.gif'],
  ],
])('a %s post yields its files', async (_, embed, expectedUrls) => {
  expect(await resolveMediaUrls(POST, { [EMBED]: embed })).toEqual(expectedUrls);
});

test.each([
  ['www.reddit.com/r/memes/s/Code', { 'www.reddit.com/r/memes/s/': [POST, 'www.reddit.com/login/'] }],
  [
    'redd.it/abc',
    { 'embed.reddit.com/r/_/': `<div id="canonical-url-updater" value="https://${POST}"></div>` },
  ],
  [
    'www.reddit.com/user/ada/comments/xyz',
    { 'embed.reddit.com/r/u_ada/': renderEmbed('crosspost', '/r/memes/comments/abc/') },
  ],
])('%s leads to the post', async (address, replies) => {
  expect(await resolveMediaUrls(address, { ...replies, [EMBED]: renderEmbed('image', IMAGE_URL) })).toEqual([
    IMAGE_URL,
  ]);
});

test('packaged MP4 files are alternatives to the playlist, largest first', async () => {
  const permutations = ['360.mp4', '720.mp4'].map((name) => ({ source: { url: getFileUrl(name) } }));
  const player = `<shreddit-player packaged-media-json="${escape(JSON.stringify({ playbackMp4s: { permutations } }))}">`;

  const { sources } = await resolveWithReplies(POST, {
    [EMBED]: renderEmbed('video', 'https://v.redd.it/vid', player),
  });

  expect(sources[0].urls).toEqual([PLAYLIST_URL, getFileUrl('720.mp4'), getFileUrl('360.mp4')]);
});

test.each([
  [{ url: IMAGE_URL }, IMAGE_URL],
  [
    { gallery_data: { items: [{ media_id: 'one' }] }, media_metadata: { one: { m: 'image/png' } } },
    IMAGE_URL,
  ],
  [{ crosspost_parent_list: [{ secure_media: { reddit_video: { hls_url: PLAYLIST_URL } } }] }, PLAYLIST_URL],
])('a blocked embed falls back to the JSON listing %j', async (data, expectedUrl) => {
  const listings = JSON.stringify([{ data: { children: [{ data }] } }, {}]);

  expect(
    await resolveMediaUrls(POST, { [EMBED]: 403, 'www.reddit.com/comments/abc.json': listings }),
  ).toEqual([expectedUrl]);
});

test.each([
  ['a text post', renderEmbed('text', `https://${POST}`), 'absent'],
  ['a deleted post', renderEmbed('link', 'https://www.reddit.com/undefined'), 'absent'],
  ['a removed image', renderEmbed('image', IMAGE_URL, '<p>This post was removed.</p>'), 'absent'],
  ['a cycle of links', renderEmbed('crosspost', '/r/memes/comments/abc'), 'absent'],
  ['a link to the logo', renderEmbed('link', 'https://i.redd.it/o0h58lzmax6a1.png'), 'absent'],
  ['a page with only a preview', renderMeta('og:image', IMAGE_URL), 'absent'],
  ['a block page with status 200', '<p>Stopped by network security.</p>', 'blocked'],
])('%s has no media', async (_, embed, reason) => {
  await expect(resolveWithReplies(POST, { [EMBED]: embed })).rejects.toMatchObject({ reason });
});

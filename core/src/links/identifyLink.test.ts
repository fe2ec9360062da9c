import { expect, test } from 'vitest';

import { identifyLink } from './identifyLink';

test.each([
  ['old.reddit.com/r/memes/comments/abc1/a_title/?share_id=1', 'reddit', 'abc1'],
  ['www.reddit.com/user/ada/comments/abc1', 'reddit', 'abc1'],
  ['www.reddit.com/gallery/abc1', 'reddit', 'abc1'],
  ['redd.it/abc1', 'reddit', 'abc1'],
  ['X.com/ada/status/20/photo/1?s=46', 'x', '20'],
  ['mobile.twitter.com/i/web/status/20', 'x', '20'],
  ['vxtwitter.com/ada/status/20', 'x', '20'],
  ['www.instagram.com/ada.l/reel/Ab-c_1/?igsh=1', 'instagram', 'Ab-c_1'],
  ['instagram.com/tv/Abc1', 'instagram', 'Abc1'],
  ['www.tiktok.com/@ada.l/photo/71?_r=1', 'tiktok', '71'],
  ['youtube.com/shorts/a-b_c?si=1', 'youtube', 'a-b_c'],
  ['imgur.com/gallery/a-title-AbC1234#top', 'imgur', 'AbC1234'],
  ['imgur.com/a/AbC12', 'imgur', 'AbC12'],
  ['giphy.com/gifs/a-title-AbC123', 'giphy', 'AbC123'],
  ['media2.giphy.com/media/v1.Y2lk/AbC123/200.gif', 'giphy', 'AbC123'],
  ['tenor.com/en-GB/view/top-10-cats-gif-123', 'tenor', '123'],
  ['bsky.app/profile/did:plc:abc/post/3kab', 'bluesky', '3kab'],
  ['social.example/@ada@other.example/12', 'mastodon', '12'],
  ['www.tumblr.com/ada/12/a-title?source=share', 'tumblr', '12'],
  ['ada.tumblr.com/post/12', 'tumblr', '12'],
  ['www.pinterest.co.uk/pin/10-cats--12/', 'pinterest', '12'],
  ['de.pinterest.com/pin/12/sent/?invite_code=1', 'pinterest', '12'],
  ['9gag.com/gag/aB1?utm_source=copy_link', '9gag', 'aB1'],
  ['www.facebook.com/photo/?fbid=12&set=a.1', 'facebook', '12'],
  ['www.threads.net/@ada/post/Ab-1?xmt=1', 'threads', 'Ab-1'],
])('%s is a post', (address, platform, id) => {
  expect(identifyLink(`https://${address}`)).toMatchObject({ platform, post: { id } });
});

test.each([
  ['www.reddit.com/r/memes/s/AbC1', 'reddit'],
  ['i.redd.it/abc1.png', 'reddit'],
  ['www.instagram.com/share/reel/AbC1', 'instagram'],
  ['vm.tiktok.com/AbC1/', 'tiktok'],
  ['i.imgur.com/AbC1234.png', 'imgur'],
  ['pin.it/AbC1', 'pinterest'],
  ['x.com', 'x'],
])('%s belongs to a platform and names no post', (address, platform) => {
  expect(identifyLink(`https://${address}`)).toEqual({ platform, post: null });
});

test.each([
  'notx.com/ada/status/20',
  'x.com.example.org/ada/status/20',
  'x.com@example.org/ada/status/20',
  'example.org/x.com/ada/status/20',
])('%s belongs to no platform', (address) => {
  expect(identifyLink(`https://${address}`)).toBeNull();
});

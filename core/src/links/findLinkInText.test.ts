import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findLinkInText, pastedLinkSchema } from './findLinkInText';

const POST_URL = 'https://x.com/ada/status/20';

test.each([
  [`  ${POST_URL}\n`, POST_URL],
  [`look at this ${POST_URL}, so good!`, POST_URL],
  [`(${POST_URL}).`, POST_URL],
  [`“${POST_URL}”…`, POST_URL],
  [`[a meme](${POST_URL})`, POST_URL],
  [`${POST_URL}😂😂`, POST_URL],
  [`見て${POST_URL}。すごい`, POST_URL],
  [`Link:${POST_URL}`, POST_URL],
  [`so good.${POST_URL}`, POST_URL],
  ['https://x.com/ada/\u200bstatus/20\u200e', POST_URL],
  ['x.com/ada/status/20', POST_URL],
  ['Https://x.com/ada/status/20', POST_URL],
  ['https://example.com/wiki/Doge_(meme)', 'https://example.com/wiki/Doge_(meme)'],
  [
    'https://cdn.example.com/a.mp4?sig=a%2Bb~c__&utm_source=x',
    'https://cdn.example.com/a.mp4?sig=a%2Bb~c__&utm_source=x',
  ],
  [
    'https://example.com/go?url=https://example.org/a.png',
    'https://example.com/go?url=https://example.org/a.png',
  ],
  ['https://www.instagram.com/p/AbC-d_', 'https://www.instagram.com/p/AbC-d_'],
  ['http://127.0.0.1:4704/@sample/1', 'http://127.0.0.1:4704/@sample/1'],
  ['mastodon.social/@ada@example.org/12', 'https://mastodon.social/@ada@example.org/12'],
  [`Get the app https://example.com/app ${POST_URL}`, POST_URL],
  ['https://vm.tiktok.com/ZM1/ Get the app: https://www.tiktok.com/lite', 'https://vm.tiktok.com/ZM1/'],
  ['made on example.org https://example.com/meme', 'https://example.com/meme'],
])('finds the link in %j', (text, expectedUrl) => {
  expect(findLinkInText(text)).toBe(expectedUrl);
});

test.each([
  '',
  'just words',
  'ada@example.com',
  'javascript:alert(1)',
  'file:///memes/a.png',
  'ftp://example.com/a.png',
])('finds no link in %j', (text) => {
  expect(findLinkInText(text)).toBeNull();
});

test('text without a link fails validation with a message', () => {
  expect(pastedLinkSchema.safeParse('just words').error.issues[0].message).toBe('That is not a web link');
});

test('any text yields null or an http(s) link', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl(), fc.domain())), (parts) => {
      expect(findLinkInText(parts.join(''))).toBeOneOf([null, expect.stringMatching(/^https?:\/\/./)]);
    }),
  );
});

test('a post link is found among any other words', () => {
  const textArbitrary = fc.string({ unit: 'grapheme' });

  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prefix, suffix) => {
      expect(findLinkInText(`${prefix} ${POST_URL} ${suffix}`)).toBe(POST_URL);
    }),
  );
});

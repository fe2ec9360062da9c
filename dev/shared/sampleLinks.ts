import { getOrigin, type Ports } from './addresses';

/** The pages of the sample site. */
export const SAMPLE_LINKS = {
  image: { label: 'Image post', path: '/posts/image' },
  video: { label: 'Video with sound', path: '/posts/video' },
  gif: { label: 'GIF', path: '/media/animation.gif' },
  // A Mastodon address, because page metadata describes one item only.
  multiItem: { label: 'Post with three items', path: '/@sample/1' },
  stream: { label: 'HLS stream', path: '/posts/stream' },
  redirect: { label: 'Short link', path: '/s/1' },
  noMedia: { label: 'No media', path: '/posts/text' },
  logoOnly: { label: 'Logo only', path: '/posts/announcement' },
  blocked: { label: 'Blocked', path: '/posts/blocked' },
  tooLarge: { label: 'Too large', path: '/media/oversized.gif' },
};
export type SampleLinkName = keyof typeof SAMPLE_LINKS;

export function getSampleUrl(ports: Ports, name: SampleLinkName): string {
  return getOrigin(ports.sampleSite) + SAMPLE_LINKS[name].path;
}

interface PlatformPatterns {
  /** Matches the lowercase host name. */
  host: RegExp;
  /** Match the host name followed by the path and query. They capture the post's `id`, and some its `owner`. */
  posts: RegExp[];
}

const PATTERNS_BY_PLATFORM = {
  reddit: {
    host: /(^|\.)(reddit\.com|redd\.it)$/,
    posts: [
      /^[^/]+\/(?<owner>(?:r|u|user)\/[\w-]+)\/comments\/(?<id>\w+)/,
      /^[^/]+\/(?:comments|gallery)\/(?<id>\w+)/,
      /^redd\.it\/(?<id>\w+)/,
      /^v\.redd\.it\/(?<id>\w+)/,
    ],
  },
  x: {
    host: /(^|\.)(x|twitter|vxtwitter|fxtwitter|fixupx|fixvx)\.com$/,
    posts: [/^[^/]+\/(?<owner>\w+)(?:\/web)?\/status(?:es)?\/(?<id>\d+)/],
  },
  instagram: {
    host: /(^|\.)(instagram\.com|instagr\.am)$/,
    posts: [/^[^/]+\/(?!share\/)(?:[\w.]+\/)?(?:p|reels?|tv)\/(?!audio\/)(?<id>[\w-]+)/],
  },
  tiktok: {
    host: /(^|\.)tiktokv?\.com$/,
    posts: [
      /^[^/]+\/@(?<owner>[\w.-]*)\/(?:video|photo)\/(?<id>\d+)/,
      /^[^/]+\/(?:v|embed|embed\/v2|share\/video)\/(?<id>\d+)/,
    ],
  },
  youtube: {
    host: /(^|\.)(youtube\.com|youtube-nocookie\.com|youtu\.be)$/,
    posts: [
      /^[^/]+\/(?:(?:shorts|embed|live|clip)\/|watch\?(?:.*&)?v=)(?<id>[\w-]+)/,
      /^youtu\.be\/(?<id>[\w-]+)/,
    ],
  },
  imgur: {
    host: /(^|\.)imgur\.(com|io)$/,
    posts: [
      /^[^/]+\/(?<id>[A-Za-z\d]+)\.gifv/,
      /^(?!i\.)[^/]+\/(?:(?:a|gallery|[rt]\/[\w-]+)\/)?(?:[\w-]+-)?(?<id>[A-Za-z\d]{5,10})\/?(?:\?|$)/,
    ],
  },
  giphy: {
    host: /(^|\.)(giphy\.com|gph\.is)$/,
    posts: [
      /^[^/]+\/(?:gifs|stickers|clips|embed)\/(?:[\w%-]+-)?(?<id>[A-Za-z\d]+)/,
      /^[^/]+\/media\/(?:v1\.[^/]+\/)?(?<id>[A-Za-z\d]+)\//,
    ],
  },
  tenor: {
    host: /(^|\.)tenor\.com$/,
    posts: [/^[^/]+\/(?:[\w-]+\/)?view\/(?:[^/?]*-)?(?<id>\d+)\/?(?:\?|$)/],
  },
  bluesky: { host: /(^|\.)bsky\.app$/, posts: [/^[^/]+\/profile\/(?<owner>[\w.:%-]+)\/post\/(?<id>\w+)/] },
  tumblr: {
    host: /(^|\.)(tumblr\.com|tmblr\.co)$/,
    posts: [
      /^(?:www\.)?tumblr\.com\/(?:blog\/view\/)?(?<owner>[\w-]+)\/(?<id>\d+)/,
      /^(?<owner>[\w-]+)\.tumblr\.com\/(?:post|image)\/(?<id>\d+)/,
    ],
  },
  pinterest: {
    host: /(^|\.)(pinterest\.(com|(com?\.)?[a-z]{2})|pin\.it)$/,
    posts: [/^[^/]+\/pin\/(?:[^/?]*--)?(?<id>\d+)(?:[/?]|$)/, /^[^/]+\/pin\/(?<id>[\w-]+)/],
  },
  '9gag': { host: /(^|\.)9gag\.com$/, posts: [/^[^/]+\/gag\/(?<id>\w+)/] },
  facebook: {
    host: /(^|\.)(facebook\.com|fb\.com|fb\.watch)$/,
    posts: [
      /^[^/]+\/(?:reel|share\/[prv])\/(?<id>\w+)/,
      /^fb\.watch\/(?<id>[\w-]+)/,
      /^[^/]+\/[^?]+\/(?:posts|videos|photos|permalink)\/(?:[^/?]+\/)?(?<id>\w+)/,
      /^[^/]+\/(?:photo|watch|story|permalink|video)(?:\.php|\/)?\?(?:.*&)?(?:fbid|story_fbid|v)=(?<id>\w+)/,
    ],
  },
  threads: { host: /(^|\.)threads\.(com|net)$/, posts: [/^[^/]+\/@(?<owner>[\w.]+)\/post\/(?<id>[\w-]+)/] },
} satisfies Record<string, PlatformPatterns>;

/** Mastodon runs on any host, so only the path identifies it. */
const MASTODON_POSTS = [/^[^/]+\/(?:(?:deck\/)?@[\w.@-]+|users\/[\w.-]+\/statuses)\/(?<id>\d+)(?:[/?]|$)/];

export type LinkPlatform = keyof typeof PATTERNS_BY_PLATFORM | 'mastodon';

export interface PostIdentifier {
  id: string;
  /** The account, blog or community, when the link names one. */
  owner: string | null;
}

export interface IdentifiedLink {
  platform: LinkPlatform;
  /** Null for a short link, and for any page of the platform that is not a post. */
  post: PostIdentifier | null;
}

function matchPost(patterns: RegExp[], address: string): PostIdentifier | null {
  const groups = patterns.map((pattern) => pattern.exec(address)?.groups).find(Boolean);
  return groups?.id ? { id: groups.id, owner: groups.owner || null } : null;
}

/** The platform and post that an absolute http(s) `url` refers to, or null for any other site. */
export function identifyLink(url: string): IdentifiedLink | null {
  const [, hostName = '', path = ''] = /^https?:\/\/([\w.-]+)(?::\d+)?(\/[^#]*)?(?:[?#]|$)/i.exec(url) ?? [];
  const host = hostName.toLowerCase();
  for (const [platform, patterns] of Object.entries(PATTERNS_BY_PLATFORM)) {
    if (patterns.host.test(host))
      return { platform: platform as LinkPlatform, post: matchPost(patterns.posts, host + path) };
  }
  const post = matchPost(MASTODON_POSTS, host + path);
  return post && { platform: 'mastodon', post };
}

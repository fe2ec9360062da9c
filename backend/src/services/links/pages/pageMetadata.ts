import type { CheerioAPI } from 'cheerio';
import { compact, uniq } from 'es-toolkit';

import { hasVideoExtension } from '../linkUrls';
import { isBrandingUrl } from '../placeholders';
import { parseHttpUrl } from '../resource';
import { readLinkedData } from './linkedData';
import { findMetaContent, listMetaTags, listOpenGraphMedia, type OpenGraphMedia } from './openGraph';

/** A preview image whose longer side is shorter than this is an icon or a tracking pixel. */
export const MIN_PREVIEW_SIDE = 200;

/** Every URL is absolute and http(s). */
export interface PageMetadata {
  title: string | undefined;
  /** True when the page presents a video, so that its images are covers. */
  hasVideo: boolean;
  /** Video files, without embedded players. */
  videoUrls: string[];
  imageFileUrls: string[];
  illustrationUrls: string[];
  openGraphImageUrls: string[];
  twitterImageUrls: string[];
  oembedUrl: string | undefined;
  /** True for a logo, an avatar, a placeholder or an icon. */
  isBranding(imageUrl: string): boolean;
}

function isDeclaredAsBranding({ width, height, alt = '' }: OpenGraphMedia): boolean {
  return Math.max(Number(width), Number(height)) < MIN_PREVIEW_SIDE || /\blogo$/i.test(alt);
}

function isVideoFile({ url: reference, type = '' }: OpenGraphMedia, baseUrl: URL): boolean {
  const url = parseHttpUrl(reference, baseUrl);
  if (!url) return false;
  return hasVideoExtension(url) || (type ? /^video\/|mpegurl/i.test(type) : !/embed|player/i.test(url.href));
}

export function readPageMetadata($: CheerioAPI, pageUrl: URL): PageMetadata {
  const baseUrl = parseHttpUrl($('base').attr('href'), pageUrl) ?? pageUrl;
  const resolveUrls = (references: (string | undefined)[]) =>
    uniq(compact(references.map((reference) => parseHttpUrl(reference, baseUrl)?.href)));
  const tags = listMetaTags($);
  const linkedData = readLinkedData($);
  const images = listOpenGraphMedia(tags, 'og:image');
  const videos = listOpenGraphMedia(tags, 'og:video');
  const brandingUrls = new Set(
    resolveUrls([
      ...linkedData.brandingUrls,
      ...images.filter(isDeclaredAsBranding).map((image) => image.url),
      ...$('link[rel*="icon"]')
        .toArray()
        .map((link) => link.attribs.href),
    ]),
  );
  return {
    title:
      findMetaContent(tags, 'og:title') ??
      linkedData.headline ??
      findMetaContent(tags, 'twitter:title') ??
      $('title').first().text(),
    hasVideo:
      videos.length > 0 ||
      linkedData.hasVideo ||
      findMetaContent(tags, 'twitter:player') !== undefined ||
      /^video/.test(findMetaContent(tags, 'og:type') ?? ''),
    videoUrls: resolveUrls([
      ...videos.filter((video) => isVideoFile(video, baseUrl)).map((video) => video.url),
      findMetaContent(tags, 'twitter:player:stream'),
      ...linkedData.videoUrls.slice(0, 1),
    ]),
    imageFileUrls: resolveUrls(linkedData.imageFileUrls),
    illustrationUrls: resolveUrls(linkedData.illustrationUrls),
    openGraphImageUrls: resolveUrls(images.map((image) => image.url)),
    twitterImageUrls: resolveUrls([
      findMetaContent(tags, 'twitter:image'),
      findMetaContent(tags, 'twitter:image:src'),
    ]),
    oembedUrl: resolveUrls([$('link[type="application/json+oembed"]').attr('href')])[0],
    isBranding: (imageUrl) => brandingUrls.has(imageUrl) || isBrandingUrl(new URL(imageUrl)),
  };
}

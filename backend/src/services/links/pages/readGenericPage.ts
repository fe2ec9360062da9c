import { RefusalError } from '@quipstash/core/errors';
import type { CheerioAPI } from 'cheerio';
import { compact } from 'es-toolkit';
import { z } from 'zod';

import { captureRefusal, NoMediaError } from '../linkRefusals';
import { removeTrackingParameters } from '../linkUrls';
import { lenientString, parseHtml, parseJson, readText } from '../parsing';
import { createSource, type PostContent } from '../post';
import { parseHttpUrl, type FetchResource, type Resource } from '../resource';
import { readPageMetadata, type PageMetadata } from './pageMetadata';

const CHALLENGE_TITLE_PATTERN = /^(just a moment|attention required|access denied|are you a robot)/i;

const oembedSchema = z.object({ type: z.string(), url: lenientString });

async function fetchOembed({ oembedUrl }: PageMetadata, fetchResource: FetchResource) {
  if (!oembedUrl) return undefined;
  const reply = await fetchResource(oembedUrl).catch(captureRefusal);
  return reply instanceof RefusalError ? undefined : parseJson(readText(reply), oembedSchema);
}

/** Some link shorteners redirect with a `refresh` tag instead of a status. */
function findRefreshUrl($: CheerioAPI, pageUrl: URL): string | undefined {
  const content = $('meta[http-equiv="refresh" i]').attr('content') ?? '';
  return parseHttpUrl(/^\s*\d\s*;\s*url=['"]?([^'"]+)/i.exec(content)?.[1], pageUrl)?.href;
}

/** Reads the one item that a page's Open Graph, JSON-LD or oEmbed metadata describes. */
export async function readGenericPage(page: Resource, fetchResource: FetchResource): Promise<PostContent> {
  const $ = parseHtml(page);
  const metadata = readPageMetadata($, page.url);
  const { title, videoUrls } = metadata;
  // A home page's preview advertises the site, and removed posts often redirect there.
  if (removeTrackingParameters(page.url) === `${page.url.origin}/`) return { sources: [] };
  if (videoUrls.length > 0) return { title, sources: [createSource(videoUrls)] };

  // The link may be an oEmbed endpoint itself.
  const oembed = parseJson(readText(page), oembedSchema) ?? (await fetchOembed(metadata, fetchResource));
  const imageUrls = compact([
    ...metadata.imageFileUrls,
    oembed?.type === 'photo' && parseHttpUrl(oembed.url, page.url)?.href,
    ...metadata.openGraphImageUrls,
    ...metadata.twitterImageUrls,
  ]).filter((url) => !metadata.isBranding(url));

  if (metadata.hasVideo || oembed?.type === 'video') {
    // GIF sites declare their pages as videos. Any other image here is a cover.
    return {
      title,
      sources: [createSource(imageUrls.filter((url) => new URL(url).pathname.endsWith('.gif')).slice(0, 1))],
    };
  }
  if (imageUrls.length > 0) return { title, sources: [{ ...createSource(imageUrls), isPagePreview: true }] };
  if (CHALLENGE_TITLE_PATTERN.test(title?.trim() ?? '')) throw new NoMediaError('blocked');
  return { sources: [], outboundUrl: findRefreshUrl($, page.url) };
}

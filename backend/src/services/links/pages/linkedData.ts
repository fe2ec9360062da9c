import type { CheerioAPI } from 'cheerio';
import { isPlainObject, isString } from 'es-toolkit';

import { listNestedObjects, parseJsonScripts } from '../parsing';

type LinkedDataNode = Record<string, unknown>;

/** The properties that lead to the page's own content; others lead to authors, comments and related posts. */
const CONTENT_PROPERTIES = ['@graph', 'mainEntity', 'sharedContent', 'associatedMedia', 'video', 'image'];
const SITE_TYPE_PATTERN = /Organization|Person|WebSite|Brand/;

/** The media that a page's JSON-LD declares. URLs may be relative. */
export interface LinkedData {
  headline: string | undefined;
  hasVideo: boolean;
  videoUrls: string[];
  /** The `contentUrl` of each image. */
  imageFileUrls: string[];
  /** The `image` of each work, which may be a cover. */
  illustrationUrls: string[];
  /** Logos and portraits of the site and its authors. */
  brandingUrls: string[];
}

function hasType(node: LinkedDataNode, pattern: RegExp): boolean {
  return [node['@type']].flat().some((type) => isString(type) && pattern.test(type));
}

/** An image is a URL or an `ImageObject`, alone, in an array or in an `@list`. */
function listImageUrls(value: unknown): string[] {
  const images: unknown[] = [isPlainObject(value) ? (value['@list'] ?? value) : value].flat();
  return images
    .map((image): unknown => (isPlainObject(image) ? (image.contentUrl ?? image.url) : image))
    .filter(isString);
}

function listContentNodes(roots: unknown[]): LinkedDataNode[] {
  const nodes: LinkedDataNode[] = [];
  const values = roots.flat();
  for (const value of values) {
    if (!isPlainObject(value) || hasType(value, SITE_TYPE_PATTERN)) continue;
    nodes.push(value);
    for (const child of CONTENT_PROPERTIES.flatMap((property): unknown => value[property]))
      values.push(child);
  }
  return nodes;
}

export function readLinkedData($: CheerioAPI): LinkedData {
  const roots = parseJsonScripts($, 'application/ld+json');
  const nodes = listContentNodes(roots);
  const videos = nodes.filter((node) => hasType(node, /VideoObject/));
  const images = nodes.filter((node) => !hasType(node, /VideoObject|AudioObject/));
  return {
    headline: nodes.map((node) => node.headline).find(isString),
    hasVideo: videos.length > 0,
    videoUrls: videos.map((video) => video.contentUrl).filter(isString),
    imageFileUrls: images.map((image) => image.contentUrl).filter(isString),
    illustrationUrls: nodes.flatMap((node) => listImageUrls(node.image)),
    brandingUrls: listNestedObjects(roots).flatMap((node) => [
      ...listImageUrls(node.logo),
      ...(hasType(node, SITE_TYPE_PATTERN) ? listImageUrls(node.image) : []),
      // A graph declares its logo as a node of its own and refers to it by id.
      ...(isString(node['@id']) && /#.*logo/i.test(node['@id']) ? listImageUrls(node) : []),
    ]),
  };
}

import type { CheerioAPI } from 'cheerio';

export interface MetaTag {
  name: string;
  content: string;
}

/** An `og:image` or `og:video` with its structured properties, such as `type`, `width` and `alt`. */
export type OpenGraphMedia = Partial<Record<string, string>>;

/** Sites use the `property` and `name` attributes interchangeably. */
export function listMetaTags($: CheerioAPI): MetaTag[] {
  return $('meta[content]')
    .toArray()
    .map(({ attribs }) => ({
      name: (attribs.property ?? attribs.name ?? '').toLowerCase(),
      content: (attribs.content ?? '').trim(),
    }))
    .filter(({ content }) => content !== '');
}

export function findMetaContent(tags: MetaTag[], name: string): string | undefined {
  return tags.find((tag) => tag.name === name)?.content;
}

/** A structured property belongs to the nearest root tag before it. */
export function listOpenGraphMedia(tags: MetaTag[], rootName: 'og:image' | 'og:video'): OpenGraphMedia[] {
  const mediaList: OpenGraphMedia[] = [];
  for (const { name, content } of tags) {
    const current = mediaList.at(-1);
    if (name === rootName || name === `${rootName}:url`) {
      if (content !== current?.url) mediaList.push({ url: content });
    } else if (name.startsWith(`${rootName}:`)) {
      const property = name.slice(rootName.length + 1);
      if (current) current[property] = content;
      else mediaList.push({ [property]: content });
    }
  }
  return mediaList.map((media) => ({ ...media, url: media.url ?? media.secure_url }));
}

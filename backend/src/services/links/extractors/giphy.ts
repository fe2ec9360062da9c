import { removeQuery } from '../linkUrls';
import { readPageMetadata } from '../pages/pageMetadata';
import { parseHtml } from '../parsing';
import { createSource, type Extractor } from '../post';
import { requireSuccess } from '../resource';

export const extractGiphyPost: Extractor = async ({ id, url }, fetchResource) => {
  if (url.pathname.startsWith('/media/')) {
    // The other files in the directory are resized copies and stills. An MP4 may be a clip with sound.
    const fileUrl = url.pathname.endsWith('.mp4') ? url : new URL('giphy.gif', url);
    return {
      sourceUrl: `https://giphy.com/gifs/${id}`,
      sources: [createSource([fileUrl.href, new URL('giphy.mp4', url).href])],
    };
  }

  const sourceUrl = removeQuery(url).replace('/embed/', '/gifs/');
  const page = requireSuccess(await fetchResource(sourceUrl));
  const { title, illustrationUrls, videoUrls, openGraphImageUrls } = readPageMetadata(
    parseHtml(page),
    page.url,
  );
  const hasSound = url.pathname.startsWith('/clips/');
  const renditionUrls = hasSound ? videoUrls : [...illustrationUrls, ...videoUrls, ...openGraphImageUrls];
  const urls = renditionUrls.filter(
    (renditionUrl) => renditionUrl.includes(`/${id}`) && !/_s\.gif/.test(renditionUrl),
  );
  return {
    sourceUrl,
    title: title?.replace(/ - Find & Share on GIPHY$/, ''),
    sources: urls.length > 0 ? [createSource(urls)] : [],
  };
};

import { SAMPLE_LINKS } from '../../shared/sampleLinks';
import { renderSampleMedia } from './sampleMedia';

const MEDIA_PREFIX = '/media/';

export interface SampleReply {
  statusCode?: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

function renderPage(title: string, openGraph: Record<string, string> = {}): SampleReply {
  const tags = Object.entries(openGraph).map(
    ([name, content]) => `<meta property="og:${name}" content="${content}">`,
  );
  return {
    headers: { 'content-type': 'text/html; charset=utf-8' },
    body: `<!doctype html><title>${title}</title>${tags.join('')}<h1>${title}</h1>`,
  };
}

function renderStatus(origin: string): SampleReply {
  const attachments = [
    { type: 'image', url: `${origin}/media/plan.png` },
    { type: 'image', url: `${origin}/media/outcome.png` },
    { type: 'video', url: `${origin}/media/video.mp4` },
  ];
  return {
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ content: '<p>My week in three parts</p>', media_attachments: attachments }),
  };
}

export async function createSampleReply({ origin, pathname }: URL): Promise<SampleReply> {
  switch (pathname) {
    case SAMPLE_LINKS.image.path:
      return renderPage('Every single week', { image: '/media/monday.png' });
    case SAMPLE_LINKS.video.path:
      return renderPage('Friday at five', { video: '/media/video.mp4', image: '/media/monday.png' });
    case SAMPLE_LINKS.stream.path:
      return renderPage('Famous last words', { video: '/media/stream.m3u8' });
    case SAMPLE_LINKS.multiItem.path:
      return renderPage('My week in three parts');
    case '/api/v1/statuses/1':
      return renderStatus(origin);
    case SAMPLE_LINKS.redirect.path:
      return { statusCode: 302, headers: { location: '/posts/cat?utm_source=share' } };
    case '/posts/cat':
      return renderPage('The box wins again', { image: '/media/cat.png' });
    case SAMPLE_LINKS.noMedia.path:
      return renderPage('A post with only words');
    case SAMPLE_LINKS.logoOnly.path:
      return renderPage('Site news', { image: '/media/site-logo.png' });
    case SAMPLE_LINKS.blocked.path:
      return { ...renderPage('Access denied'), statusCode: 403 };
    default: {
      const body =
        pathname.startsWith(MEDIA_PREFIX) && (await renderSampleMedia(pathname.slice(MEDIA_PREFIX.length)));
      return body ? { body } : { statusCode: 404 };
    }
  }
}

import { load } from 'cheerio';
import { z } from 'zod';

import { NoMediaError } from '../linkRefusals';
import { removeQuery } from '../linkUrls';
import { lenientSecondsAsMs, lenientString, makeLenient, parseJson, readText } from '../parsing';
import { createSource, type Extractor } from '../post';
import { requireSuccess } from '../resource';

const attachmentSchema = z.object({
  type: z.string(),
  url: lenientString,
  /** The file on the author's server, for when this server has not cached it. */
  remote_url: lenientString,
  meta: makeLenient(z.object({ original: z.object({ duration: lenientSecondsAsMs }) })),
});
const statusSchema = z.object({ content: lenientString, media_attachments: z.array(attachmentSchema) });
const replySchema = statusSchema.extend({ reblog: makeLenient(statusSchema) });

function convertHtmlToText(html: string): string {
  const $ = load(html);
  $('p, br').after(' ');
  return $.text();
}

export const extractMastodonPost: Extractor = async ({ id, url }, fetchResource) => {
  const reply = requireSuccess(await fetchResource(`${url.origin}/api/v1/statuses/${id}`));
  const status = parseJson(readText(reply), replySchema);
  if (!status) throw new NoMediaError('absent');
  const { content = '', media_attachments: attachments } = status.reblog ?? status;
  return {
    sourceUrl: removeQuery(url),
    title: convertHtmlToText(content),
    sources: attachments
      .filter((attachment) => attachment.type !== 'audio')
      .map((attachment) =>
        createSource([attachment.url, attachment.remote_url], attachment.meta?.original.duration),
      ),
  };
};

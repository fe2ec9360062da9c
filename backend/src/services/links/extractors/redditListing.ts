import { z } from 'zod';

import { NoMediaError } from '../linkRefusals';
import { lenientSecondsAsMs, lenientString, makeLenient, parseJson, readText } from '../parsing';
import { createSource, type MediaSource, type PostContent } from '../post';
import { requireSuccess, type FetchResource } from '../resource';

const submissionSchema = z.object({
  title: lenientString,
  url: lenientString,
  is_self: makeLenient(z.boolean()),
  removed_by_category: lenientString,
  gallery_data: makeLenient(z.object({ items: z.array(z.object({ media_id: z.string() })) })),
  /** `m` is the mime type. */
  media_metadata: makeLenient(z.record(z.string(), z.object({ m: lenientString }))),
  secure_media: makeLenient(
    z.object({ reddit_video: z.object({ hls_url: z.string(), duration: lenientSecondsAsMs }) }),
  ),
});
const childSchema = z.object({
  data: submissionSchema.extend({ crosspost_parent_list: makeLenient(z.array(submissionSchema)) }),
});
/** The listing of the post is followed by that of its comments. */
const listingsSchema = z.tuple(
  [z.object({ data: z.object({ children: z.array(childSchema) }) })],
  z.unknown(),
);

function listSources(submission: z.infer<typeof submissionSchema>): MediaSource[] {
  const video = submission.secure_media?.reddit_video;
  if (video) return [createSource([video.hls_url], video.duration)];
  return (submission.gallery_data?.items ?? []).flatMap(({ media_id: mediaId }) => {
    const extension = submission.media_metadata?.[mediaId]?.m?.split('/')[1];
    return extension ? [createSource([`https://i.redd.it/${mediaId}.${extension}`])] : [];
  });
}

/** The JSON route. Reddit refuses it to most anonymous callers, so it is only the fallback. */
export async function fetchRedditListing(id: string, fetchResource: FetchResource): Promise<PostContent> {
  const reply = requireSuccess(
    await fetchResource(`https://www.reddit.com/comments/${id}.json?raw_json=1&limit=1`),
  );
  const submission = parseJson(readText(reply), listingsSchema)?.[0].data.children[0]?.data;
  if (!submission || submission.removed_by_category) throw new NoMediaError('absent');
  const original = submission.crosspost_parent_list?.[0] ?? submission;
  return {
    title: submission.title,
    sources: listSources(original),
    outboundUrl: original.is_self ? null : original.url,
  };
}

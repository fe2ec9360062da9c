import { compact, omitBy, orderBy } from 'es-toolkit';
import { z } from 'zod';

import { NoMediaError, tryInOrder } from '../linkRefusals';
import { lenientNumber, lenientString, makeLenient, parseJson, readText } from '../parsing';
import { createSource, type Extractor, type MediaSource } from '../post';
import { requireSuccess, type FetchResource } from '../resource';

const PREFERRED_RENDITION_NAMES = ['V_720P', 'V_HLSV4', 'orig', 'originals'];
const CROP_NAME_PATTERN = /^\d+x\d+$/;

const renditionsSchema = z.record(
  z.string(),
  makeLenient(z.object({ url: z.string(), width: z.number().catch(0), duration: lenientNumber })),
);
const videoSchema = makeLenient(z.object({ video_list: renditionsSchema }));
const imageSchema = z.object({ images: renditionsSchema });
const storyBlockSchema = z.object({ video: videoSchema, image: makeLenient(imageSchema) });
const pinSchema = z.object({
  title: lenientString,
  grid_title: lenientString,
  description: lenientString,
  is_video: makeLenient(z.boolean()),
  story_pin_data: makeLenient(z.object({ pages: z.array(z.object({ blocks: z.array(storyBlockSchema) })) })),
  carousel_data: makeLenient(z.object({ carousel_slots: z.array(imageSchema).min(1) })),
  videos: videoSchema,
  images: makeLenient(renditionsSchema),
});
type Pin = z.infer<typeof pinSchema>;

const resourceReplySchema = z.object({ resource_response: z.object({ data: pinSchema }) });
const widgetReplySchema = z.object({ data: z.array(pinSchema) });

function toSource(renditionsByName: z.infer<typeof renditionsSchema>): MediaSource {
  const uncropped = compact(
    Object.values(omitBy(renditionsByName, (_, name) => CROP_NAME_PATTERN.test(name))),
  );
  const renditions = [
    ...compact(PREFERRED_RENDITION_NAMES.map((name) => renditionsByName[name])),
    ...orderBy(uncropped, [({ url }) => url.endsWith('.mp4'), 'width'], ['desc', 'desc']).slice(0, 1),
  ];
  return createSource(
    renditions.map((rendition) => rendition.url),
    renditions[0]?.duration,
  );
}

function listSources(pin: Pin): MediaSource[] {
  const storyBlocks = pin.story_pin_data?.pages.flatMap((page) => page.blocks) ?? [];
  const storyItems = compact(storyBlocks.map((block) => block.video?.video_list ?? block.image?.images));
  if (storyItems.length > 1 || storyBlocks.some((block) => block.video)) return storyItems.map(toSource);
  if (pin.carousel_data) return pin.carousel_data.carousel_slots.map((slot) => toSource(slot.images));
  if (pin.videos || pin.is_video) return [toSource(pin.videos?.video_list ?? {})];
  return (pin.images ? [pin.images] : storyItems).map(toSource);
}

async function fetchPinResource(id: string, fetchResource: FetchResource): Promise<Pin> {
  const query = encodeURIComponent(JSON.stringify({ options: { id, field_set_key: 'detailed' } }));
  const reply = await fetchResource(`https://www.pinterest.com/resource/PinResource/get/?data=${query}`, {
    'x-pinterest-pws-handler': 'www/pin/[id].js',
  });
  const pin = parseJson(readText(requireSuccess(reply)), resourceReplySchema)?.resource_response.data;
  if (!pin) throw new NoMediaError('absent');
  return pin;
}

async function fetchPinWidget(id: string, fetchResource: FetchResource): Promise<Pin> {
  const reply = await fetchResource(`https://widgets.pinterest.com/v3/pidgets/pins/info/?pin_ids=${id}`);
  const pin = parseJson(readText(requireSuccess(reply)), widgetReplySchema)?.data[0];
  if (!pin) throw new NoMediaError('absent');
  return pin;
}

export const extractPinterestPost: Extractor = async ({ id }, fetchResource) => {
  const pin = await tryInOrder([
    () => fetchPinResource(id, fetchResource),
    () => fetchPinWidget(id, fetchResource),
  ]);
  return {
    sourceUrl: `https://www.pinterest.com/pin/${id}/`,
    title: pin.title || pin.grid_title || pin.description,
    sources: listSources(pin),
  };
};

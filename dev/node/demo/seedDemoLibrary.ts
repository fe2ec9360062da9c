import { createCollection } from '@/services/outbox/edits';

import { DEMO_ADDRESS, type Ports } from '../../shared/addresses';
import { renderCaptionCard } from '../captionCard';
import { HeadlessDevice } from '../headlessDevice';

const CAPTIONS_BY_COLLECTION = {
  Reactions: ['Told you so. I was right all along', 'Wait, what just happened', 'Oh great, another Monday'],
  Work: [
    'This meeting could have been an email',
    'The deadline is tomorrow and I have a title',
    'It works on my machine',
  ],
  'Group chat': [
    'On my way (still in bed)',
    'My wallet after the weekend: empty',
    'One more episode, it is only 3 am',
  ],
};
const BACKGROUNDS = ['#6D28D9', '#BE185D', '#0F766E', '#B45309', '#1D4ED8'];

/** Fills the demo account through the real import and tagging pipeline, unless it already has memes. */
export async function seedDemoLibrary(ports: Ports): Promise<void> {
  const device = new HeadlessDevice(ports);
  try {
    await device.signIn(DEMO_ADDRESS);
    if ((await device.listMemes()).length > 0) return;
    for (const [name, captions] of Object.entries(CAPTIONS_BY_COLLECTION)) {
      const collectionId = await createCollection(device.library, name);
      for (const caption of captions) {
        const background = BACKGROUNDS[caption.length % BACKGROUNDS.length];
        await device.saveBytes(
          await renderCaptionCard(caption, { background, height: 200 + caption.length * 14 }),
          { collectionId },
        );
      }
    }
    await device.waitUntilSettled();
  } finally {
    await device.dispose();
  }
}

import type { MediaPicker, PickedFile } from '@/services/platform/mediaPicker';

import { pickDocuments } from '../../../frontend/adapters/pickDocuments';
import { galleryAccessSwitch } from '../switches';

const limitedFilesByUri = new Map<string, PickedFile>();

/** The file chooser stands in for the gallery, and the dev drawer sets its permission. */
export const browserMediaPicker: MediaPicker = {
  requestGalleryAccess: async () => galleryAccessSwitch.getValue(),
  pickFromGallery: pickDocuments,
  pickFiles: pickDocuments,
  listLimitedItems: async () =>
    [...limitedFilesByUri.values()].map(({ uri, name }) => ({
      id: uri,
      thumbnailUri: uri,
      isVideo: /\.(mp4|mov|webm)$/i.test(name ?? ''),
    })),
  async getLimitedItemFile(id) {
    const file = limitedFilesByUri.get(id);
    if (!file) throw new Error(`No limited gallery item has id ${id}`);
    return file;
  },
  async selectMoreItems() {
    for (const file of await pickDocuments()) limitedFilesByUri.set(file.uri, file);
  },
};

import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';

import type { MediaPicker } from '@/services/platform/mediaPicker';

import { pickDocuments } from './pickDocuments';

export const deviceMediaPicker: MediaPicker = {
  async requestGalleryAccess() {
    // On Android 13 and later this requests no permission and reports "granted": the system picker needs none.
    const { granted, accessPrivileges } = await ImagePicker.requestMediaLibraryPermissionsAsync();
    if (accessPrivileges === 'limited') return 'limited';
    return granted ? 'granted' : 'denied';
  },

  async pickFromGallery() {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      // Any other quality, editing or representation re-encodes the file, which reduces a GIF to one frame.
      quality: 1,
      allowsEditing: false,
      preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
      shouldDownloadFromNetwork: true,
    });
    return (assets ?? []).map(({ uri, fileName, fileSize, duration }) => ({
      uri,
      name: fileName ?? null,
      sizeBytes: fileSize ?? null,
      durationMs: duration ?? null,
    }));
  },

  pickFiles: pickDocuments,

  async listLimitedItems() {
    const assets = await new MediaLibrary.Query()
      .within(MediaLibrary.AssetField.MEDIA_TYPE, [
        MediaLibrary.MediaType.IMAGE,
        MediaLibrary.MediaType.VIDEO,
      ])
      .orderBy({ key: MediaLibrary.AssetField.CREATION_TIME, ascending: false })
      .exe();
    return Promise.all(
      assets.map(async (asset) => ({
        id: asset.id,
        // An asset's id is a ph:// or content:// URI, both of which expo-image loads.
        thumbnailUri: asset.id,
        isVideo: (await asset.getMediaType()) === MediaLibrary.MediaType.VIDEO,
      })),
    );
  },

  async getLimitedItemFile(id) {
    const asset = new MediaLibrary.Asset(id);
    return {
      uri: await asset.getUri(),
      name: await asset.getFilename(),
      sizeBytes: null,
      durationMs: await asset.getDuration(),
    };
  },

  selectMoreItems: () => MediaLibrary.presentPermissionsPicker(),
};

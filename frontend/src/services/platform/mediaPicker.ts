export interface PickedFile {
  uri: string;
  name: string | null;
  /** Null when the picker does not report it. */
  sizeBytes: number | null;
  durationMs: number | null;
}

export type GalleryAccess = 'granted' | 'limited' | 'denied';

export interface GalleryItem {
  id: string;
  thumbnailUri: string;
  isVideo: boolean;
}

export interface MediaPicker {
  /** Prompts when the user has not answered before. */
  requestGalleryAccess(): Promise<GalleryAccess>;
  /** Empty when the user cancels. */
  pickFromGallery(): Promise<PickedFile[]>;
  /** Empty when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** The items that limited gallery access exposes. */
  listLimitedItems(): Promise<GalleryItem[]>;
  getLimitedItemFile(id: string): Promise<PickedFile>;
  selectMoreItems(): Promise<void>;
}

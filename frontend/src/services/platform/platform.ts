import type { Clock } from '@quipstash/core/clock';

import type { Billing } from './billing';
import type { FileStore } from './fileStore';
import type { KeyboardBridge } from './keyboardBridge';
import type { MediaPicker } from './mediaPicker';
import type { NetworkMonitor } from './networkMonitor';
import type { Server } from './server';
import type { SqlDriver } from './sqlDriver';

/** What sync, the outbox and the pack need. These services also run in the background, without a screen. */
export interface HeadlessPlatform {
  server: Server;
  clock: Clock;
  sql: SqlDriver;
  files: FileStore;
  network: NetworkMonitor;
  keyboardBridge: KeyboardBridge;
  createUuid(): string;
  logError(error: unknown): void;
}

/** The adapters that an entry point hands to the app. */
export interface Platform extends HeadlessPlatform {
  mediaPicker: MediaPicker;
  billing: Billing;
  /** Font assets for characters that neither the caption fonts nor the system's fonts cover. */
  fallbackFontAssets?: number[];
  readClipboardText(): Promise<string>;
  /** Opens the system share sheet for a `FileStore` path. */
  shareFile(path: string, mime: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

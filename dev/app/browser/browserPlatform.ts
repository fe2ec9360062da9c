import { NotoColorEmoji_400Regular } from '@expo-google-fonts/noto-color-emoji/400Regular';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { getStringAsync } from 'expo-clipboard';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';

import type { FileStore } from '@/services/platform/fileStore';
import type { Platform } from '@/services/platform/platform';

import { createDeviceNetworkMonitor } from '../../../frontend/adapters/deviceNetworkMonitor';
import { createSqliteDriver } from '../../../frontend/adapters/sqliteDriver';
import { createEmulatorServer } from '../../shared/emulatorServer';
import { applyDevSwitches } from '../applyDevSwitches';
import { devPorts } from '../devPorts';
import { browserKeyboardBridge } from '../share/browserKeyboardBridge';
import { galleryAccessSwitch } from '../switches';
import { browserMediaPicker } from './browserMediaPicker';
import { createIndexedDbFileStore } from './indexedDbFileStore';
import { waitForExclusiveTab } from './waitForExclusiveTab';

/** A download stands in for the share sheet. */
async function downloadFile(files: FileStore, path: string): Promise<void> {
  const link = document.createElement('a');
  link.href = await files.getUri(path);
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}

export async function createPlatform(): Promise<Platform> {
  await Promise.all([waitForExclusiveTab(), LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` })]);
  const files = createIndexedDbFileStore();
  return applyDevSwitches({
    server: createEmulatorServer(devPorts, (app) =>
      initializeAuth(app, { persistence: browserLocalPersistence }),
    ).server,
    files,
    sql: createSqliteDriver(),
    network: createDeviceNetworkMonitor(),
    keyboardBridge: browserKeyboardBridge,
    mediaPicker: browserMediaPicker,
    // CanvasKit has no system fonts.
    fallbackFontAssets: [NotoColorEmoji_400Regular],
    createUuid: () => crypto.randomUUID(),
    logError: console.warn,
    readClipboardText: () => getStringAsync(),
    shareFile: (path) => downloadFile(files, path),
    // Stands in for a user who allows photo access in the system's Settings.
    openAppSettings: async () => galleryAccessSwitch.setValue('granted'),
  });
}

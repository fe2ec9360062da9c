import { systemClock } from '@quipstash/core/clock';
import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';

import type { Platform } from '@/services/platform/platform';
import type { Server } from '@/services/platform/server';

import { createDeviceFileStore } from './deviceFileStore';
import { deviceKeyboardBridge } from './deviceKeyboardBridge';
import { deviceMediaPicker } from './deviceMediaPicker';
import { createDeviceNetworkMonitor } from './deviceNetworkMonitor';
import { createRootDirectories } from './rootDirectories';
import { createSqliteDriver } from './sqliteDriver';
import { createStoreBilling } from './storeBilling';

export function createDevicePlatform(server: Server): Platform {
  const roots = createRootDirectories();
  const files = createDeviceFileStore(roots);
  return {
    server,
    files,
    clock: systemClock,
    sql: createSqliteDriver(roots.private.uri),
    network: createDeviceNetworkMonitor(),
    keyboardBridge: deviceKeyboardBridge,
    mediaPicker: deviceMediaPicker,
    billing: createStoreBilling(),
    createUuid: randomUUID,
    logError: console.warn,
    readClipboardText: () => getStringAsync(),
    shareFile: async (path, mimeType) => shareAsync(await files.getUri(path), { mimeType }),
    openAppSettings: openSettings,
  };
}

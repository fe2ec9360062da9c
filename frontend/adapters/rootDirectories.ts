import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileRoot } from '@/services/platform/fileStore';

import { keyboardBridgeModule } from '../modules/keyboard-bridge';

/** The directory that the keyboard and the share card can read: `filesDir` on Android, the App Group on iOS. */
function getSharedContainer(): Directory {
  if (Platform.OS === 'android') return Paths.document;
  const [appGroupContainer] = Object.values(Paths.appleSharedContainers);
  if (!appGroupContainer)
    throw new Error('The app was signed without the com.apple.security.application-groups entitlement');
  return appGroupContainer;
}

export function createRootDirectories(): Record<FileRoot, Directory> {
  const roots = {
    private: new Directory(Paths.document, 'private'),
    shared: new Directory(getSharedContainer(), 'shared'),
    cache: new Directory(Paths.cache, 'quipstash'),
  };
  for (const directory of [roots.private, roots.shared]) {
    directory.create({ intermediates: true, idempotent: true });
    // On Android the manifest's backup rules exclude every file.
    if (Platform.OS === 'ios') keyboardBridgeModule.excludeFromBackup(directory.uri);
  }
  return roots;
}

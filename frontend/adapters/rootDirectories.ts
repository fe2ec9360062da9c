import { Directory, Paths } from 'expo-file-system';

import type { FileRoot } from '@/services/platform/fileStore';

export function createRootDirectories(): Record<FileRoot, Directory> {
  return {
    private: new Directory(Paths.document, 'private'),
    shared: new Directory(Paths.document, 'shared'),
    cache: new Directory(Paths.cache, 'quipstash'),
  };
}

import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileRoot, FileStore } from '@/services/platform/fileStore';

export function createDeviceFileStore(roots: Record<FileRoot, Directory>): FileStore {
  function resolveUri(path: string): string {
    const [root, ...segments] = path.split('/');
    return Paths.join(roots[root as FileRoot], ...segments);
  }

  function getFile(path: string): File {
    return new File(resolveUri(path));
  }

  function prepareDestination(path: string): File {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    async importFile(sourceUri, path) {
      const source = new File(sourceUri);
      // Pickers put a copy in the app's cache; moving it leaves no second copy of a private file behind.
      if (sourceUri.startsWith(Paths.cache.uri))
        await source.move(prepareDestination(path), { overwrite: true });
      else await source.copy(prepareDestination(path), { overwrite: true });
    },
    writeFile: async (path, content) => prepareDestination(path).write(content),
    appendBytes: async (path, bytes) => getFile(path).write(bytes, { append: true }),
    copyFile: async (sourcePath, path) =>
      getFile(sourcePath).copy(prepareDestination(path), { overwrite: true }),
    moveFile: async (sourcePath, path) =>
      getFile(sourcePath).move(prepareDestination(path), { overwrite: true }),
    readText: async (path) => getFile(path).text(),
    async readBytes(path, offset, length) {
      const handle = getFile(path).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    async getFileSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    async listNames(path) {
      const directory = new Directory(resolveUri(path));
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async removePath(path) {
      const uri = resolveUri(path);
      const { exists, isDirectory } = Paths.info(uri);
      if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
    },
    getUri: async (path) => resolveUri(path),
    getFreeBytes: async () => Paths.availableDiskSpace,
  };
}

/**
 * A path starts with one of these roots, none of which is backed up: `private` is the app's own storage,
 * `shared` is also visible to the keyboard and the share card, and the system may purge `cache`.
 */
export const FILE_ROOTS = ['private', 'shared', 'cache'] as const;
export type FileRoot = (typeof FILE_ROOTS)[number];

/** Methods that create a file also create its parent directories and replace an existing file. */
export interface FileStore {
  /** Copies a picker's result into the store. */
  importFile(sourceUri: string, path: string): Promise<void>;
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  copyFile(sourcePath: string, path: string): Promise<void>;
  /** Within one root. A reader never sees a partly written file, but may briefly find none. */
  moveFile(sourcePath: string, path: string): Promise<void>;
  readText(path: string): Promise<string>;
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Empty when the directory does not exist. */
  listNames(directory: string): Promise<string[]>;
  /** Removes a file or a directory tree; succeeds when there is none. */
  removePath(path: string): Promise<void>;
  /** A URI that image and video views can load. */
  getUri(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
}

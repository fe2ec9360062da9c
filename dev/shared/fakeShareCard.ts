// Stands in for the native share cards: it touches the same files, in the same order.
import type { FileStore } from '@/services/platform/fileStore';
import type { PickedFile } from '@/services/platform/mediaPicker';
import type { HeadlessPlatform } from '@/services/platform/platform';
import {
  INBOX_DIRECTORY,
  MANIFEST_NAME,
  SHARE_ACCOUNT_PATH,
  SHARE_FORMAT_VERSION,
  shareAccountSchema,
  type ShareAccount,
  type ShareManifest,
} from '@/services/share/shareFormat';

export interface FakeShare {
  text?: string;
  files?: Pick<PickedFile, 'uri' | 'name'>[];
  collectionId?: string | null;
}

export async function readShareAccount(files: FileStore): Promise<ShareAccount | null> {
  if ((await files.getFileSize(SHARE_ACCOUNT_PATH)) === null) return null;
  return shareAccountSchema.parse(JSON.parse(await files.readText(SHARE_ACCOUNT_PATH)));
}

/** Returns the share's directory. */
export async function writeShare(
  { files: fileStore, clock, createUuid }: Pick<HeadlessPlatform, 'files' | 'clock' | 'createUuid'>,
  { text, files = [], collectionId = null }: FakeShare,
): Promise<string> {
  const account = await readShareAccount(fileStore);
  const manifest: ShareManifest = {
    version: SHARE_FORMAT_VERSION,
    id: createUuid(),
    createdAt: clock.now(),
    userId: account?.userId ?? null,
    collectionId,
    text: text ?? null,
    files: [],
  };
  const directory = `${INBOX_DIRECTORY}/${manifest.createdAt}-${manifest.id}`;
  for (const { uri, name } of files) {
    const id = createUuid();
    await fileStore.importFile(uri, `${directory}/${id}`);
    manifest.files.push({ id, name });
  }
  const manifestPath = `${directory}/${MANIFEST_NAME}`;
  await fileStore.writeFile(`${manifestPath}.partial`, JSON.stringify(manifest));
  await fileStore.moveFile(`${manifestPath}.partial`, manifestPath);
  return directory;
}

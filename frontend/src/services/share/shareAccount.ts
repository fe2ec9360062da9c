import { listCollections } from '../database/entityRows';
import type { HeadlessPlatform } from '../platform/platform';
import { assertLibraryIsOpen, type LibraryContext } from '../session/libraryContext';
import { createRetryingTask, type RetryingTask } from '../session/retryingTask';
import { SHARE_ACCOUNT_PATH, SHARE_FORMAT_VERSION, type ShareAccount } from './shareFormat';

const PARTIAL_PATH = `${SHARE_ACCOUNT_PATH}.partial`;

/** Keeps the user id and collections that the share cards read up to date. */
export function createShareAccountPublisher(context: LibraryContext): RetryingTask {
  const { database, platform, userId } = context;
  let publishedJson: string | null = null;

  const task = createRetryingTask(context, async () => {
    const collections = (await listCollections(database, userId)).map(({ id, name }) => ({ id, name }));
    const account: ShareAccount = { version: SHARE_FORMAT_VERSION, userId, collections };
    const json = JSON.stringify(account);
    if (json === publishedJson) return;
    assertLibraryIsOpen(context);
    await platform.files.writeFile(PARTIAL_PATH, json);
    await platform.files.moveFile(PARTIAL_PATH, SHARE_ACCOUNT_PATH);
    publishedJson = json;
  });
  context.events.on('change', (topic) => {
    if (topic === 'memes') task.requestRun();
  });
  return task;
}

/** Makes the share cards treat the phone as signed out. */
export async function removeShareAccount({ files }: HeadlessPlatform): Promise<void> {
  // In this order, a publication that is under way cannot restore the account afterwards.
  await files.removePath(PARTIAL_PATH);
  await files.removePath(SHARE_ACCOUNT_PATH);
}

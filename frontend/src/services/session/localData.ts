import { createDatabase, type Database } from '../database/database';
import { migrateDatabase } from '../database/migrations';
import { getProperty, setProperty } from '../database/properties';
import { wipeKeyboardData } from '../keyboard/keyboardService';
import type { HeadlessPlatform } from '../platform/platform';
import { removeShareAccount } from '../share/shareAccount';
import { wipeShareInbox } from '../share/shareInbox';

async function openDatabase({ sql }: HeadlessPlatform): Promise<Database> {
  const connection = await sql.openConnection();
  try {
    await migrateDatabase(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createDatabase(connection);
}

/** Removes what the keyboard and the share card show of the user. The next sign-in publishes it again. */
export async function wipeSharedData(platform: HeadlessPlatform): Promise<void> {
  await wipeKeyboardData(platform);
  await removeShareAccount(platform);
}

/** Closes `database` and removes everything of its user from the device. */
export async function wipeLocalData(
  platform: HeadlessPlatform,
  database: Database,
  userId: string,
): Promise<void> {
  await wipeKeyboardData(platform);
  await wipeShareInbox(platform, userId);
  await database.close();
  await platform.sql.deleteDatabase();
  // The root directories stay, because they carry the attribute that excludes them from backups.
  for (const root of ['private', 'cache']) {
    for (const name of await platform.files.listNames(root))
      await platform.files.removePath(`${root}/${name}`);
  }
}

/** After a merge the outbox and drafts continue in the new account, and synced data is pulled from it afresh. */
function reassignDatabase(database: Database, userId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.run('DELETE FROM memes WHERE NOT is_provisional');
    await transaction.run(
      'DELETE FROM collection_items WHERE document_number NOT IN (SELECT document_number FROM memes)',
    );
    for (const table of ['collections', 'import_jobs', 'properties'])
      await transaction.run(`DELETE FROM ${table}`);
    await transaction.run('UPDATE drafts SET is_sent = 0');
    await setProperty(transaction, 'userId', userId);
  });
}

export type SignInMethod = { type: 'code'; address: string } | { type: 'device' | 'restored' };

async function isMergeTarget(database: Database, signInMethod: SignInMethod): Promise<boolean> {
  const linkingAddress = await getProperty(database, 'linkingAddress');
  if (signInMethod.type === 'code') return signInMethod.address === linkingAddress;
  // A restored session has another user id only if the app was killed right after the merge's sign-in.
  return signInMethod.type === 'restored' && linkingAddress !== null;
}

/** Opens the database for `userId`. Another user's data is wiped first, unless that user was merged into this one. */
export async function openUserDatabase(
  platform: HeadlessPlatform,
  userId: string,
  signInMethod: SignInMethod,
): Promise<Database> {
  let database = await openDatabase(platform);
  const ownerId = await getProperty(database, 'userId');
  if (ownerId === userId) return database;

  if (ownerId !== null) {
    if (await isMergeTarget(database, signInMethod)) {
      await wipeKeyboardData(platform);
    } else {
      await wipeLocalData(platform, database, ownerId);
      database = await openDatabase(platform);
    }
  }
  await reassignDatabase(database, userId);
  return database;
}

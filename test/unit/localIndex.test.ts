import { randomUUID } from 'node:crypto';

import { toTombstone } from '@quipstash/core/models/meme';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createDatabase } from '@/services/database/database';
import { listNewestSummaries, NO_FILTERS } from '@/services/database/memeReads';
import { putMemes } from '@/services/database/memeWrites';
import { migrateDatabase } from '@/services/database/migrations';
import { discardOutdatedTerms, indexQueuedMemes } from '@/services/database/indexQueue';
import { describeError } from '@/utils/describeError';

import { createNodeSqlDriver } from '../../dev/node/nodeSqlDriver';
import { buildMeme } from '../support/syntheticMemes';

const FROM_SERVER = { isProvisional: false };

async function openEmptyDatabase() {
  const connection = await createNodeSqlDriver(':memory:').openConnection();
  await migrateDatabase(connection);
  return createDatabase(connection);
}

async function readPostings(database) {
  const rows = await database.getAll('SELECT term, posting_list FROM terms ORDER BY term');
  return rows.map((row) => [row.term, row.posting_list.split(' ').sort()]);
}

test('after any sequence of changes, the term index equals one rebuilt from the memes', async () => {
  const memeIds = [randomUUID(), randomUUID(), randomUUID()];
  const wordsArbitrary = fc
    .subarray(['cat', 'cats', 'Café', '404', '1e5', 'null', '😭', 'котик'])
    .map((words) => words.join(' '));
  const memeArbitrary = fc
    .record({
      id: fc.constantFrom(...memeIds),
      title: wordsArbitrary,
      text: wordsArbitrary,
      deleted: fc.boolean(),
    })
    .map((fields) => (fields.deleted ? toTombstone(buildMeme(fields)) : buildMeme(fields)));
  const pagesArbitrary = fc.array(
    fc.record({
      memes: fc.uniqueArray(memeArbitrary, { selector: (meme) => meme.id }),
      isLastPage: fc.boolean(),
    }),
  );

  const property = fc.asyncProperty(pagesArbitrary, async (pages) => {
    const database = await openEmptyDatabase();
    for (const { memes, isLastPage } of pages) {
      await putMemes(database, memes, FROM_SERVER);
      if (isLastPage) await indexQueuedMemes(database);
    }
    await indexQueuedMemes(database);
    const incrementalPostings = await readPostings(database);

    await discardOutdatedTerms(database);
    await indexQueuedMemes(database);

    expect(incrementalPostings).toEqual(await readPostings(database));
  });
  await fc.assert(property, { seed: 1 });
});

test('memes created in the same millisecond are all listed', async () => {
  const database = await openEmptyDatabase();

  await putMemes(database, [buildMeme({ createdAt: 5 }), buildMeme({ createdAt: 6 })], FROM_SERVER);
  await putMemes(database, [buildMeme({ createdAt: 5 }), buildMeme({ createdAt: 5 })], FROM_SERVER);

  expect(await listNewestSummaries(database, NO_FILTERS, 10)).toHaveLength(4);
});

test('a failed transaction changes nothing', async () => {
  const database = await openEmptyDatabase();

  const transaction = database.runTransaction(async (executor) => {
    await putMemes(executor, [buildMeme()], FROM_SERVER);
    throw new Error('Simulated failure');
  });

  await expect(transaction).rejects.toThrow('Simulated failure');
  expect(await listNewestSummaries(database, NO_FILTERS, 10)).toEqual([]);
});

test('a full disk is described in plain words', async () => {
  const database = await openEmptyDatabase();
  await database.getAll('PRAGMA max_page_count = 1');

  const error = await database
    .runTransaction((executor) => putMemes(executor, [buildMeme({ text: 'x'.repeat(50_000) })], FROM_SERVER))
    .catch((reason) => reason);

  expect(describeError(error)).toBe('Your phone is out of space. Free some up and try again.');
});

test('a database from a newer release is refused with a message', async () => {
  const connection = await createNodeSqlDriver(':memory:').openConnection();
  await connection.execAsync('PRAGMA user_version = 99');

  await expect(migrateDatabase(connection)).rejects.toThrow('Update the app to open it');
});

// New memes are indexed in bulk, because each write to a posting list rewrites the whole list.
import type { Meme } from '@quipstash/core/models/meme';
import { appendPostings } from '@quipstash/core/search/buildPostingLists';
import { getMemeTerms, TERMS_VERSION } from '@quipstash/core/search/memeTerms';
import { chunk } from 'es-toolkit';

import { getJsonRows, JSON_VALUES, type SqlExecutor } from './database';
import { MEME_JSON_COLUMN } from './memeReads';
import { getProperty, setProperty } from './properties';
import { appendPostingLists } from './termRows';

/** Small, because the JavaScript thread is free between reads. */
const MEMES_PER_READ = 50;
const MEMES_PER_WRITE = 2500;

export function queueForIndexing(executor: SqlExecutor, documentNumbers: number[]): Promise<void> {
  return executor.run(
    'INSERT OR IGNORE INTO index_queue SELECT value FROM json_each(?)',
    JSON.stringify(documentNumbers),
  );
}

export async function listQueuedNumbers(executor: SqlExecutor): Promise<number[]> {
  const [numbers = []] = await getJsonRows<number[]>(
    executor,
    'SELECT json_group_array(document_number) AS json FROM index_queue',
  );
  return numbers;
}

async function indexMemes(transaction: SqlExecutor, documentNumbers: number[]): Promise<void> {
  const listsByTerm = new Map<string, string>();
  for (const numbers of chunk(documentNumbers, MEMES_PER_READ)) {
    const rows = await transaction.getAll<{ document_number: number; json: string }>(
      `SELECT document_number, ${MEME_JSON_COLUMN} FROM memes WHERE document_number IN ${JSON_VALUES}`,
      JSON.stringify(numbers),
    );
    for (const row of rows)
      appendPostings(listsByTerm, {
        documentNumber: row.document_number,
        termWeights: getMemeTerms(JSON.parse(row.json) as Meme),
      });
  }
  await appendPostingLists(transaction, listsByTerm);
}

/** Runs at the end of a pull, and before a search so that its results are complete during a long pull. */
export async function indexQueuedMemes(transaction: SqlExecutor): Promise<void> {
  const queuedNumbers = await listQueuedNumbers(transaction);
  if (queuedNumbers.length === 0) return;
  for (const numbers of chunk(queuedNumbers, MEMES_PER_WRITE)) await indexMemes(transaction, numbers);
  await transaction.run('DELETE FROM index_queue');
}

/** Queues every meme when the term index was written by a release that derives other terms. */
export async function discardOutdatedTerms(transaction: SqlExecutor): Promise<void> {
  if ((await getProperty(transaction, 'termsVersion')) === TERMS_VERSION) return;
  await transaction.run('DELETE FROM terms');
  await transaction.run('INSERT OR IGNORE INTO index_queue SELECT document_number FROM memes');
  await setProperty(transaction, 'termsVersion', TERMS_VERSION);
}

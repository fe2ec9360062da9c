import type { Meme } from '@quipstash/core/models/meme';
import { TERMS_VERSION } from '@quipstash/core/search/memeTerms';

import type { SqlExecutor } from './database';
import { MEME_JSON_COLUMN } from './memeReads';
import { getProperty, setProperty } from './properties';
import { updateTerms } from './termRows';

const PAGE_SIZE = 500;

/** Rebuilds the term index when it was written by a release that derives other terms. */
export async function rebuildOutdatedTerms(transaction: SqlExecutor): Promise<void> {
  if ((await getProperty(transaction, 'termsVersion')) === TERMS_VERSION) return;
  await transaction.run('DELETE FROM terms');
  let lastNumber: number | undefined = -1;
  while (lastNumber !== undefined) {
    const rows: { document_number: number; json: string }[] = await transaction.getAll(
      `SELECT document_number, ${MEME_JSON_COLUMN} FROM memes WHERE document_number > ? ORDER BY document_number LIMIT ?`,
      lastNumber,
      PAGE_SIZE,
    );
    await updateTerms(
      transaction,
      rows.map((row) => ({
        documentNumber: row.document_number,
        previous: null,
        next: JSON.parse(row.json) as Meme,
      })),
    );
    lastNumber = rows.at(-1)?.document_number;
  }
  await setProperty(transaction, 'termsVersion', TERMS_VERSION);
}

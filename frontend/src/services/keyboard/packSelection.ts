import type { Collection } from '@quipstash/core/models/collection';

import { JSON_VALUES, type SqlExecutor } from '../database/database';

const NEWEST_MEME_COUNT = 500;
/** About 1 GB of typical memes. Loading a larger index would exceed the iOS keyboard's memory budget. */
const MAX_MEME_COUNT = 5000;
/** A meme that awaits the duplicate question is not in the library yet. */
const IS_ELIGIBLE = 'NOT is_deleted AND duplicate_of_id IS NULL';

export interface PackSelection {
  /** Oldest first. */
  documentNumbers: number[];
  hasOlderMemes: boolean;
}

/** Selects the newest memes and all in `collections`. The cost does not depend on the library's size. */
export async function selectPackMemes(
  executor: SqlExecutor,
  collections: Collection[],
): Promise<PackSelection> {
  const rows = await executor.getAll<{ document_number: number }>(
    `SELECT * FROM (SELECT document_number FROM memes WHERE ${IS_ELIGIBLE} ORDER BY document_number DESC LIMIT ?)
     UNION
     SELECT document_number FROM collection_items CROSS JOIN memes USING (document_number)
     WHERE collection_id IN ${JSON_VALUES} AND ${IS_ELIGIBLE}
     ORDER BY document_number DESC LIMIT ?`,
    NEWEST_MEME_COUNT,
    JSON.stringify(collections.map((collection) => collection.id)),
    MAX_MEME_COUNT,
  );
  const surplusRows = await executor.getAll(
    `SELECT 1 FROM memes WHERE ${IS_ELIGIBLE} LIMIT 1 OFFSET ?`,
    rows.length,
  );
  return {
    documentNumbers: rows.map((row) => row.document_number).reverse(),
    hasOlderMemes: surplusRows.length > 0,
  };
}

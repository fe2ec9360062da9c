import type { MediaType, Meme, TagStatus } from '@quipstash/core/models/meme';

import { getCount, getJsonRows, JSON_VALUES, type SqlExecutor } from './database';

export const SUMMARY_FIELDS = [
  'id',
  'thumbKey',
  'width',
  'height',
  'mediaType',
  'durationMs',
  'tagStatus',
  'duplicateOfId',
  'createdAt',
] as const;

/** What a grid tile needs of a meme. */
export type MemeSummary = Pick<Meme, (typeof SUMMARY_FIELDS)[number]> & { label: string };

export interface MemeFilters {
  mediaType: MediaType | null;
  collectionId: string | null;
}

export const NO_FILTERS: MemeFilters = { mediaType: null, collectionId: null };

/** Selects a meme with the outbox's edits applied. */
export const MEME_JSON_COLUMN = 'coalesce(edited_json, base_json) AS json';

function buildFilterClause({ mediaType, collectionId }: MemeFilters): {
  clause: string;
  parameters: string[];
} {
  const conditions = ['NOT is_deleted'];
  const parameters: string[] = [];
  if (mediaType) {
    conditions.push('media_type = ?');
    parameters.push(mediaType);
  }
  if (collectionId) {
    conditions.push(
      'document_number IN (SELECT document_number FROM collection_items WHERE collection_id = ?)',
    );
    parameters.push(collectionId);
  }
  return { clause: conditions.join(' AND '), parameters };
}

export function listNewestSummaries(
  executor: SqlExecutor,
  filters: MemeFilters,
  limit: number,
): Promise<MemeSummary[]> {
  const { clause, parameters } = buildFilterClause(filters);
  return getJsonRows(
    executor,
    `SELECT summary_json AS json FROM memes WHERE ${clause} ORDER BY document_number DESC LIMIT ?`,
    ...parameters,
    limit,
  );
}

/** Keeps the order of `documentNumbers`. */
export function listSummariesByNumber(
  executor: SqlExecutor,
  documentNumbers: number[],
  filters: MemeFilters,
): Promise<MemeSummary[]> {
  const { clause, parameters } = buildFilterClause(filters);
  return getJsonRows(
    executor,
    `SELECT summary_json AS json FROM json_each(?) AS ranked CROSS JOIN memes ON document_number = ranked.value
     WHERE ${clause} ORDER BY ranked.key`,
    JSON.stringify(documentNumbers),
    ...parameters,
  );
}

export async function getDocumentNumbers(
  executor: SqlExecutor,
  memeIds: string[],
): Promise<Map<string, number>> {
  const rows = await executor.getAll<{ id: string; document_number: number }>(
    `SELECT id, document_number FROM memes WHERE id IN ${JSON_VALUES}`,
    JSON.stringify(memeIds),
  );
  return new Map(rows.map((row) => [row.id, row.document_number]));
}

export async function getMeme(executor: SqlExecutor, id: string): Promise<Meme | null> {
  const [meme] = await getJsonRows<Meme>(
    executor,
    `SELECT ${MEME_JSON_COLUMN} FROM memes WHERE id = ? AND NOT is_deleted`,
    id,
  );
  return meme ?? null;
}

export function countMemes(executor: SqlExecutor): Promise<number> {
  return getCount(executor, 'SELECT count(*) AS count FROM memes WHERE NOT is_deleted');
}

export function countMemesWithStatus(executor: SqlExecutor, tagStatus: TagStatus): Promise<number> {
  return getCount(
    executor,
    'SELECT count(*) AS count FROM memes WHERE tag_status = ? AND is_deleted = 0',
    tagStatus,
  );
}

export interface DuplicatePair {
  copy: MemeSummary;
  /** Null when the earlier meme has been deleted since. */
  original: MemeSummary | null;
}

export function listDuplicatePairs(executor: SqlExecutor): Promise<DuplicatePair[]> {
  return getJsonRows(
    executor,
    `SELECT json_object('copy', json(copy.summary_json), 'original', json(original.summary_json)) AS json
     FROM memes AS copy INDEXED BY memes_by_duplicate
     LEFT JOIN memes AS original ON original.id = copy.duplicate_of_id AND NOT original.is_deleted
     WHERE copy.duplicate_of_id IS NOT NULL ORDER BY copy.document_number DESC`,
  );
}

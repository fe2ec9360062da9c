// Collections and unfinished import jobs are few, so the outbox's edits are applied when they are read.
import type { Collection } from '@quipstash/core/models/collection';
import type { ImportJob } from '@quipstash/core/models/importJob';
import { applyCollectionEdit, applyImportJobEdit } from '@quipstash/core/sync/applyEdit';

import { getJsonRows, JSON_VALUES, type SqlExecutor } from './database';
import { listEdits } from './editRows';

async function replaceRows(
  executor: SqlExecutor,
  table: 'collections' | 'import_jobs',
  changed: { id: string }[],
  kept: object[],
): Promise<void> {
  if (changed.length === 0) return;
  await executor.run(
    `DELETE FROM ${table} WHERE id IN ${JSON_VALUES}`,
    JSON.stringify(changed.map(({ id }) => id)),
  );
  await executor.run(
    `INSERT INTO ${table} SELECT value ->> 'id', value FROM json_each(?)`,
    JSON.stringify(kept),
  );
}

export function putCollections(executor: SqlExecutor, collections: Collection[]): Promise<void> {
  return replaceRows(
    executor,
    'collections',
    collections,
    collections.filter((collection) => !collection.deleted),
  );
}

export function isJobFinished(job: ImportJob): boolean {
  return job.deleted || job.status === 'done';
}

export function putImportJobs(executor: SqlExecutor, jobs: ImportJob[]): Promise<void> {
  return replaceRows(
    executor,
    'import_jobs',
    jobs,
    jobs.filter((job) => !isJobFinished(job)),
  );
}

/** Oldest first. */
export async function listCollections(executor: SqlExecutor, userId: string): Promise<Collection[]> {
  const edits = await listEdits(executor, 'collection');
  const stored = await getJsonRows<Collection>(executor, 'SELECT json FROM collections');
  const collectionsById = new Map(stored.map((collection) => [collection.id, collection]));
  for (const edit of edits) {
    const edited = applyCollectionEdit(collectionsById.get(edit.targetId) ?? null, edit, userId);
    if (edited) collectionsById.set(edited.id, edited);
  }
  return [...collectionsById.values()]
    .filter((collection) => !collection.deleted)
    .sort((first, second) => first.createdAt - second.createdAt);
}

export interface CollectionSummary extends Collection {
  memeCount: number;
  coverThumbKey: string | null;
}

export async function listCollectionSummaries(
  executor: SqlExecutor,
  userId: string,
): Promise<CollectionSummary[]> {
  const collections = await listCollections(executor, userId);
  // With max(), SQLite takes the other selected columns from the row that has the maximum.
  const rows = await executor.getAll<{ collection_id: string; meme_count: number; thumb_key: string }>(
    `SELECT collection_id, meme_count, summary_json ->> 'thumbKey' AS thumb_key
     FROM (SELECT collection_id, count(*) AS meme_count, max(added_at), document_number FROM collection_items GROUP BY collection_id)
     CROSS JOIN memes USING (document_number)`,
  );
  return collections.map((collection) => {
    const row = rows.find(({ collection_id }) => collection_id === collection.id);
    return { ...collection, memeCount: row?.meme_count ?? 0, coverThumbKey: row?.thumb_key ?? null };
  });
}

export async function listImportJobs(executor: SqlExecutor): Promise<ImportJob[]> {
  const edits = await listEdits(executor, 'importJob');
  const stored = await getJsonRows<ImportJob>(executor, 'SELECT json FROM import_jobs');
  return stored
    .map((job) => edits.filter((edit) => edit.targetId === job.id).reduce(applyImportJobEdit, job))
    .filter((job) => !job.deleted);
}

import { RefusalError } from '@quipstash/core/errors';

import type { SqlConnection } from '../platform/sqlDriver';

/** `MIGRATIONS[n]` upgrades `user_version` n to n + 1. A released migration never changes. */
const MIGRATIONS = [
  `
  CREATE TABLE properties (key TEXT PRIMARY KEY, json TEXT NOT NULL);

  -- The narrow columns come first, so that listing tiles does not read the large ones.
  CREATE TABLE memes (
    document_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    is_deleted INTEGER NOT NULL,
    is_provisional INTEGER NOT NULL,
    media_type TEXT NOT NULL,
    tag_status TEXT NOT NULL,
    duplicate_of_id TEXT,
    summary_json TEXT NOT NULL,
    base_json TEXT NOT NULL,
    edited_json TEXT
  );
  CREATE INDEX memes_by_media_type ON memes (media_type);
  CREATE INDEX memes_by_tag_status ON memes (tag_status, is_deleted);
  CREATE INDEX memes_by_duplicate ON memes (duplicate_of_id) WHERE duplicate_of_id IS NOT NULL;

  CREATE TABLE collection_items (
    collection_id TEXT NOT NULL,
    document_number INTEGER NOT NULL,
    added_at INTEGER NOT NULL,
    PRIMARY KEY (collection_id, document_number)
  ) WITHOUT ROWID;
  CREATE INDEX collection_items_by_meme ON collection_items (document_number);

  CREATE TABLE terms (term TEXT PRIMARY KEY, posting_list TEXT NOT NULL);
  CREATE TABLE index_queue (document_number INTEGER PRIMARY KEY);

  CREATE TABLE collections (id TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE import_jobs (id TEXT PRIMARY KEY, json TEXT NOT NULL);

  CREATE TABLE outbox_edits (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    entity TEXT NOT NULL,
    target_id TEXT NOT NULL,
    json TEXT NOT NULL
  );
  CREATE INDEX outbox_edits_by_target ON outbox_edits (entity, target_id);

  CREATE TABLE outbox_saves (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    batch_id TEXT,
    created_at INTEGER NOT NULL,
    json TEXT NOT NULL
  );

  -- A null json is a deletion that the server has not received yet.
  CREATE TABLE drafts (id TEXT PRIMARY KEY, json TEXT, is_sent INTEGER NOT NULL);
  `,
];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  // A 16 MB page cache holds the term index of about 10,000 memes.
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA cache_size = -16000');
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new RefusalError(
      'failed-precondition',
      'Your library was saved by a newer Quipstash. Update the app to open it.',
    );
  }
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index >= version)
      await connection.execAsync(`BEGIN; ${statements} PRAGMA user_version = ${index + 1}; COMMIT;`);
  }
}

// A meme's row keeps its base (the server's version) and the result of applying the outbox's edits to it.
import { describeMeme, toTombstone, type Meme } from '@quipstash/core/models/meme';
import { applyMemeEdit } from '@quipstash/core/sync/applyEdit';
import { groupBy, pick } from 'es-toolkit';

import { JSON_VALUES, type SqlExecutor } from './database';
import { listEdits } from './editRows';
import { listQueuedNumbers, queueForIndexing } from './indexQueue';
import { SUMMARY_FIELDS, type MemeSummary } from './memeReads';
import { updateTerms } from './termRows';

interface StoredMeme {
  documentNumber: number;
  /** True for a meme made on this device that the server has not confirmed. */
  isProvisional: boolean;
  base: Meme;
  /** The edited version before this write; null for a new row. */
  previous: Meme | null;
}

type MemeChange = StoredMeme & { next: Meme };

async function readStoredMemes(executor: SqlExecutor, ids: string[]): Promise<StoredMeme[]> {
  const rows = await executor.getAll<{
    document_number: number;
    is_provisional: number;
    base_json: string;
    edited_json: string | null;
  }>(
    `SELECT document_number, is_provisional, base_json, edited_json FROM memes WHERE id IN ${JSON_VALUES}`,
    JSON.stringify(ids),
  );
  return rows.map((row) => {
    const base = JSON.parse(row.base_json) as Meme;
    const previous = row.edited_json === null ? base : (JSON.parse(row.edited_json) as Meme);
    return { documentNumber: row.document_number, isProvisional: row.is_provisional === 1, base, previous };
  });
}

/** A document number is the meme's `createdAt`, raised until it is unique, so that it also orders the grid. */
async function assignDocumentNumbers(executor: SqlExecutor, memes: Meme[]): Promise<Map<number, Meme>> {
  const memesByNumber = new Map<number, Meme>();
  let unassigned = memes;
  for (let offset = 0; unassigned.length > 0; offset++) {
    const rows = await executor.getAll<{ document_number: number }>(
      `SELECT document_number FROM memes WHERE document_number IN ${JSON_VALUES}`,
      JSON.stringify(unassigned.map((meme) => meme.createdAt + offset)),
    );
    const storedNumbers = new Set(rows.map((row) => row.document_number));
    const colliding: Meme[] = [];
    for (const meme of unassigned) {
      const candidate = meme.createdAt + offset;
      if (storedNumbers.has(candidate) || memesByNumber.has(candidate)) colliding.push(meme);
      else memesByNumber.set(candidate, meme);
    }
    unassigned = colliding;
  }
  return memesByNumber;
}

function toRow({ documentNumber, isProvisional, base, next }: MemeChange) {
  const summary: MemeSummary = { ...pick(next, SUMMARY_FIELDS), label: describeMeme(next) };
  return [
    documentNumber,
    next.id,
    next.deleted,
    isProvisional,
    next.mediaType,
    next.tagStatus,
    next.duplicateOfId,
    summary,
    base,
    next === base ? null : next,
  ];
}

async function updateIndex(executor: SqlExecutor, changes: MemeChange[]): Promise<void> {
  await queueForIndexing(
    executor,
    changes.filter(({ previous }) => previous === null).map((change) => change.documentNumber),
  );
  const queuedNumbers = new Set(await listQueuedNumbers(executor));
  const indexedChanges = changes.flatMap(({ documentNumber, previous, next }) =>
    previous && !queuedNumbers.has(documentNumber) ? [{ documentNumber, previous, next }] : [],
  );
  await updateTerms(executor, indexedChanges);
}

async function writeStoredMemes(executor: SqlExecutor, storedMemes: StoredMeme[]): Promise<void> {
  if (storedMemes.length === 0) return;
  const editsByMemeId = groupBy(await listEdits(executor, 'meme'), (edit) => edit.targetId);
  const changes = storedMemes.map((stored) => ({
    ...stored,
    next: (editsByMemeId[stored.base.id] ?? []).reduce(applyMemeEdit, stored.base),
  }));
  const documentNumbers = JSON.stringify(changes.map((change) => change.documentNumber));
  const collectionItems = changes.flatMap(({ documentNumber, next }) =>
    next.collectionItems.map((item) => [item.collectionId, documentNumber, item.addedAt]),
  );

  await executor.run(`DELETE FROM memes WHERE document_number IN ${JSON_VALUES}`, documentNumbers);
  await executor.run(`DELETE FROM collection_items WHERE document_number IN ${JSON_VALUES}`, documentNumbers);
  await executor.run(
    `INSERT INTO memes
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
            value ->> 5, value ->> 6, value ->> 7, value ->> 8, value ->> 9
     FROM json_each(?)`,
    JSON.stringify(changes.filter((change) => !change.base.deleted).map(toRow)),
  );
  await executor.run(
    'INSERT INTO collection_items SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)',
    JSON.stringify(collectionItems),
  );
  await updateIndex(executor, changes);
}

/** Inserts or replaces the bases of `memes`. A tombstone removes its row. */
export async function putMemes(
  executor: SqlExecutor,
  memes: Meme[],
  { isProvisional }: { isProvisional: boolean },
): Promise<void> {
  if (memes.length === 0) return;
  const newMemesById = new Map(memes.map((meme) => [meme.id, meme]));
  const storedMemes: StoredMeme[] = [];
  for (const stored of await readStoredMemes(executor, [...newMemesById.keys()])) {
    storedMemes.push({ ...stored, isProvisional, base: newMemesById.get(stored.base.id) ?? stored.base });
    newMemesById.delete(stored.base.id);
  }
  for (const [documentNumber, base] of await assignDocumentNumbers(executor, [...newMemesById.values()])) {
    storedMemes.push({ documentNumber, isProvisional, base, previous: null });
  }
  await writeStoredMemes(executor, storedMemes);
}

/** Recomputes the rows of `memeIds` after their edits in the outbox have changed. */
export async function reapplyMemeEdits(executor: SqlExecutor, memeIds: string[]): Promise<void> {
  if (memeIds.length > 0) await writeStoredMemes(executor, await readStoredMemes(executor, memeIds));
}

export async function deleteProvisionalMemes(executor: SqlExecutor, memeIds: string[]): Promise<void> {
  const provisional = (await readStoredMemes(executor, memeIds)).filter((stored) => stored.isProvisional);
  await writeStoredMemes(
    executor,
    provisional.map((stored) => ({ ...stored, base: toTombstone(stored.base) })),
  );
}

import { buildPackEntry, type PackEntry } from '@quipstash/core/keyboard/buildPack';
import type { Meme } from '@quipstash/core/models/meme';

import { JSON_VALUES, type SqlExecutor } from '../database/database';
import { MEME_JSON_COLUMN } from '../database/memeReads';
import { isOutboxPath } from '../outbox/outboxFiles';
import { PACK_MEDIA_DIRECTORY, PACK_THUMBS_DIRECTORY } from './packPaths';

export interface PackFile {
  mediaKey: string;
  /** Where the keyboards look for the file. */
  path: string;
}

/** A meme's index entry and files. */
export interface PackItem extends PackEntry {
  documentNumber: number;
  /** The row that the item was derived from. */
  memeJson: string;
  thumbnail: PackFile;
  sendable: PackFile;
}

function buildPackItem(documentNumber: number, memeJson: string): PackItem {
  const meme = JSON.parse(memeJson) as Meme;
  // Android derives a shared file's type from its extension, which an outbox file may lack.
  const renameOutboxFile = (key: string) =>
    isOutboxPath(key) ? `${meme.id}-local.${meme.mime.split('/')[1]}` : key;
  const entry = buildPackEntry({
    ...meme,
    thumbKey: renameOutboxFile(meme.thumbKey),
    sendKey: renameOutboxFile(meme.sendKey),
  });
  return {
    ...entry,
    documentNumber,
    memeJson,
    thumbnail: { mediaKey: meme.thumbKey, path: `${PACK_THUMBS_DIRECTORY}/${entry.packMeme.thumbFile}` },
    sendable: { mediaKey: meme.sendKey, path: `${PACK_MEDIA_DIRECTORY}/${entry.packMeme.sendFile}` },
  };
}

/** Oldest first. A meme whose row is unchanged keeps its item from `cachedItems`, so it is not tokenized again. */
export async function readPackItems(
  executor: SqlExecutor,
  documentNumbers: number[],
  cachedItems: Map<number, PackItem>,
): Promise<PackItem[]> {
  const rows = await executor.getAll<{ document_number: number; json: string }>(
    `SELECT document_number, ${MEME_JSON_COLUMN} FROM memes
     WHERE document_number IN ${JSON_VALUES} AND NOT is_deleted ORDER BY document_number`,
    JSON.stringify(documentNumbers),
  );
  return rows.map((row) => {
    const cachedItem = cachedItems.get(row.document_number);
    return cachedItem?.memeJson === row.json ? cachedItem : buildPackItem(row.document_number, row.json);
  });
}

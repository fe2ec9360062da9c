import type { ExtensionSaveState } from '@quipstash/core/api/extension';
import { storage } from 'wxt/utils/storage';

const MAX_RECENT_SAVE_COUNT = 20;

/** `submitted` means that the server has the save and did not finish it while the extension waited. */
export type SaveState = ExtensionSaveState | { status: 'uploading' | 'submitted' };

export interface SaveRecord {
  id: string;
  siteName: string;
  createdAt: number;
  state: SaveState;
}

/** Null while the browser is not paired. */
export const tokenItem = storage.defineItem<string>('local:token');

/** Newest first. */
export const recentSavesItem = storage.defineItem<SaveRecord[]>('local:recentSaves', { fallback: [] });

export async function putSaveRecord(record: SaveRecord): Promise<void> {
  // Concurrent saves update one list.
  await navigator.locks.request(recentSavesItem.key, async () => {
    const otherRecords = (await recentSavesItem.getValue()).filter(({ id }) => id !== record.id);
    const records = [record, ...otherRecords].sort((first, second) => second.createdAt - first.createdAt);
    await recentSavesItem.setValue(records.slice(0, MAX_RECENT_SAVE_COUNT));
  });
}

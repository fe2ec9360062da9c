import type { User } from '@quipstash/core/models/user';

import { getJsonRows, type SqlExecutor } from './database';

interface Properties {
  /** The account that this database belongs to. */
  userId: string;
  user: User;
  /** The sequence number up to which changes have been pulled. */
  cursor: number;
  termsVersion: number;
  /** Set while a device account is being linked to this address, which may merge it into another account. */
  linkingAddress: string;
  /** The cached template catalogue; its reader validates it. */
  templates: unknown;
}

export async function getProperty<Key extends keyof Properties>(
  executor: SqlExecutor,
  key: Key,
): Promise<Properties[Key] | null> {
  const [value] = await getJsonRows<Properties[Key] | null>(
    executor,
    'SELECT json FROM properties WHERE key = ?',
    key,
  );
  return value ?? null;
}

export function setProperty<Key extends keyof Properties>(
  executor: SqlExecutor,
  key: Key,
  value: Properties[Key] | null,
): Promise<void> {
  return executor.run('INSERT OR REPLACE INTO properties VALUES (?, ?)', key, JSON.stringify(value));
}

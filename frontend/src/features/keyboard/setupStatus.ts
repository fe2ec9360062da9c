import { MINUTE_MS } from '@quipstash/core/clock';

import type { PackStatus } from '@/services/keyboard/packStatus';
import { KEYBOARD_DIRECTORY } from '@/services/keyboard/packPaths';
import type { FileStore } from '@/services/platform/fileStore';
import type { KeyboardStatus, PhoneSystem } from '@/services/platform/keyboardBridge';
import type { HeadlessPlatform } from '@/services/platform/platform';
import { formatCount } from '@/utils/format';

/** The iOS keyboard writes epoch milliseconds here whenever it appears, which succeeds only with Full Access. */
export const FULL_ACCESS_PATH = `${KEYBOARD_DIRECTORY}/full-access`;
/** The app cannot see that Full Access was turned off, so an older timestamp no longer proves that it is on. */
const FULL_ACCESS_VALIDITY_MS = 10 * MINUTE_MS;

export const STATUS_LABELS: Record<KeyboardStatus, string> = { on: 'On', off: 'Off', unknown: 'Unknown' };

export interface SetupStatus {
  phoneSystem: PhoneSystem;
  keyboard: KeyboardStatus;
  /** iOS only. */
  fullAccess: Exclude<KeyboardStatus, 'off'>;
  fullAccessSeenAt: number | null;
}

async function readFullAccessTime(files: FileStore): Promise<number | null> {
  const text = await files.readText(FULL_ACCESS_PATH).catch(() => '');
  return Number(text) > 0 ? Number(text) : null;
}

/** Never rejects: what cannot be read is unknown. */
export async function readSetupStatus(platform: HeadlessPlatform): Promise<SetupStatus> {
  const { keyboardBridge, files, clock, logError } = platform;
  const reportedStatus = await keyboardBridge.getKeyboardStatus().catch((error: unknown): KeyboardStatus => {
    logError(error);
    return 'unknown';
  });
  const fullAccessSeenAt = await readFullAccessTime(files);
  const hasRunRecently =
    reportedStatus !== 'off' &&
    fullAccessSeenAt !== null &&
    Math.abs(clock.now() - fullAccessSeenAt) < FULL_ACCESS_VALIDITY_MS;
  return {
    phoneSystem: keyboardBridge.getPhoneSystem(),
    keyboard: hasRunRecently ? 'on' : reportedStatus,
    fullAccess: hasRunRecently ? 'on' : 'unknown',
    fullAccessSeenAt,
  };
}

export function describePack(pack: PackStatus | null, isOnline: boolean): string {
  if (!pack) return isOnline ? 'Getting your memes ready…' : 'Connect to the internet to sync.';
  const { memeCount, downloadedCount } = pack;
  if (memeCount === 0) return 'Memes you save show up in the keyboard.';
  if (downloadedCount === memeCount) return `${formatCount(memeCount, 'meme')}, ready to send offline`;
  return `${formatCount(memeCount, 'meme')}, ${downloadedCount.toLocaleString('en-US')} ready to send offline`;
}

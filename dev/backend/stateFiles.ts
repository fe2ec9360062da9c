// The emulator runs functions in many processes, so the inbox and the clock offset live in files.
import { appendFileSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { InboxMessage } from '../shared/devTools';

export function createStateFiles(stateDirectory: string) {
  const inboxPath = join(stateDirectory, 'inbox.jsonl');
  const clockOffsetPath = join(stateDirectory, 'clock-offset');
  return {
    clearInbox: () => writeFileSync(inboxPath, ''),
    appendToInbox: async ({ to, text }: InboxMessage) =>
      appendFileSync(inboxPath, `${JSON.stringify({ to, text })}\n`),
    listInbox: () =>
      readFileSync(inboxPath, 'utf8')
        .split('\n')
        .filter(Boolean)
        .map((line) => JSON.parse(line) as InboxMessage)
        .reverse(),
    getClockOffset: () => Number(readFileSync(clockOffsetPath, 'utf8')),
    setClockOffset(offsetMs: number): void {
      writeFileSync(`${clockOffsetPath}.partial`, String(offsetMs));
      renameSync(`${clockOffsetPath}.partial`, clockOffsetPath);
    },
  };
}

import { getFunctionsUrl, type Ports } from './addresses';
import type { FakeStoreCommands } from './fakeStoreCommands';

export interface InboxMessage {
  to: string;
  text: string;
}

/** The commands of the `devTools` function, which only the dev backend has. */
export interface DevCommands extends FakeStoreCommands {
  /** Newest first. */
  listInbox(): InboxMessage[];
  /** A Firebase custom token for the account of `address`, which is created if necessary. */
  createLoginToken(address: string): string;
  getClockOffset(): number;
  setClockOffset(offsetMs: number): void;
  runSweep(): void;
  /** The emulator loses its task queues when it stops. */
  requeueAllTasks(): void;
}

export async function callDevTools<Name extends keyof DevCommands>(
  ports: Ports,
  name: Name,
  ...args: Parameters<DevCommands[Name]>
): Promise<ReturnType<DevCommands[Name]>> {
  const response = await fetch(`${getFunctionsUrl(ports)}/devTools`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: { name, args } }),
  });
  if (!response.ok) throw new Error(`Dev command ${name} failed with status ${response.status}`);
  return ((await response.json()) as { result: ReturnType<DevCommands[Name]> }).result;
}

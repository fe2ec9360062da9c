import {
  deleteAccountEndpoint,
  discardDeviceAccountEndpoint,
  linkAddressEndpoint,
  openAccountEndpoint,
  verifyCodeEndpoint,
  type CodeAttempt,
} from '@quipstash/core/api/accounts';
import { RefusalError } from '@quipstash/core/errors';
import { withTimeout } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';

import { createSerialRunner } from '@/utils/serialRunner';

import { getProperty, setProperty } from '../database/properties';
import type { HeadlessPlatform } from '../platform/platform';
import { startLibrary, type Library } from './library';
import { openUserDatabase, wipeLocalData, wipeSharedData, type SignInMethod } from './localData';

const DISCARD_TIMEOUT_MS = 10_000;

export type SessionState =
  | { status: 'loading' | 'signedOut' }
  | { status: 'signedIn'; library: Library }
  | { status: 'failed'; error: unknown };

export interface Session {
  getState(): SessionState;
  subscribe(listener: () => void): () => void;
  /** Opens the stored session's library, if it is not open yet. Works offline. */
  restoreSession(): Promise<Library | null>;
  signInWithCode(attempt: CodeAttempt): Promise<void>;
  signInAsDevice(): Promise<void>;
  /** Gives a device account a sign-in address. If the address has an account, the library moves into it. */
  linkAddress(attempt: CodeAttempt): Promise<void>;
  /** Removes everything of the user from the device, including unsent saves. */
  signOut(): Promise<void>;
  /** Signs out and, if the server can be reached, deletes the account, which nobody could open again. */
  discardDeviceAccount(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createSession(platform: HeadlessPlatform): Session {
  const { auth, api } = platform.server;
  const events = createNanoEvents<{ change(): void }>();
  const runSerially = createSerialRunner();
  let state: SessionState = { status: 'loading' };

  function setState(nextState: SessionState): void {
    state = nextState;
    events.emit('change');
  }

  function getLibrary(): Library | null {
    return state.status === 'signedIn' ? state.library : null;
  }

  async function openLibrary(userId: string, signInMethod: SignInMethod): Promise<void> {
    try {
      const library = await startLibrary(
        platform,
        await openUserDatabase(platform, userId, signInMethod),
        userId,
      );
      library.events.on(
        'accountClosed',
        () => void runSerially(() => handleAccountClosed(library)).catch(platform.logError),
      );
      setState({ status: 'signedIn', library });
    } catch (error) {
      platform.logError(error);
      setState({ status: 'failed', error });
    }
  }

  async function signOut(): Promise<void> {
    const library = getLibrary();
    library?.stopTasks();
    setState({ status: 'signedOut' });
    if (library) await wipeLocalData(platform, library.database, library.userId);
    await auth.signOut();
  }

  async function handleAccountClosed(library: Library): Promise<void> {
    if (library !== getLibrary()) return;
    if ((await getProperty(library.database, 'linkingAddress')) === null) return signOut();
    // The response to a merge was lost. The outbox stays for the sign-in with that address.
    library.stopTasks();
    setState({ status: 'signedOut' });
    await wipeSharedData(platform);
    await library.database.close();
    await auth.signOut();
  }

  async function restoreSession(): Promise<Library | null> {
    if (state.status === 'signedIn') return state.library;
    const userId = await auth.restoreUserId();
    if (userId !== null) {
      await openLibrary(userId, { type: 'restored' });
    } else {
      // Firebase drops the stored session of an account that was deleted on another device.
      await wipeSharedData(platform);
      setState({ status: 'signedOut' });
    }
    return getLibrary();
  }

  async function signInWithCode(attempt: CodeAttempt): Promise<void> {
    const { customToken } = await api.call(verifyCodeEndpoint, attempt);
    await openLibrary(await auth.signInWithToken(customToken), { type: 'code', address: attempt.address });
  }

  async function signInAsDevice(): Promise<void> {
    const userId = await auth.signInAnonymously();
    try {
      await api.call(openAccountEndpoint, null);
    } catch (error) {
      await auth.signOut();
      throw error;
    }
    await openLibrary(userId, { type: 'device' });
  }

  async function linkAddress(attempt: CodeAttempt): Promise<void> {
    const library = getLibrary();
    if (!library) throw new Error(`linkAddress requires status signedIn, but it is ${state.status}`);
    // Shared items are stamped with the device account's id, so they enter the outbox before it changes.
    await library.shareInbox.runNow();
    await setProperty(library.database, 'linkingAddress', attempt.address);
    const { customToken } = await api.call(linkAddressEndpoint, attempt).catch(async (error: unknown) => {
      const isUnchanged = error instanceof RefusalError && error.code !== 'permission-denied';
      if (isUnchanged) await setProperty(library.database, 'linkingAddress', null);
      throw error;
    });
    const userId = await auth.signInWithToken(customToken);
    if (userId === library.userId) {
      await setProperty(library.database, 'linkingAddress', null);
      return library.sync.requestRun();
    }
    library.stopTasks();
    setState({ status: 'loading' });
    await library.database.close();
    await openLibrary(userId, { type: 'code', address: attempt.address });
  }

  async function discardDeviceAccount(): Promise<void> {
    await withTimeout(() => api.call(discardDeviceAccountEndpoint, null), DISCARD_TIMEOUT_MS).catch(
      platform.logError,
    );
    await signOut();
  }

  async function deleteAccount(): Promise<void> {
    await api.call(deleteAccountEndpoint, null);
    await signOut();
  }

  return {
    getState: () => state,
    subscribe: (listener) => events.on('change', listener),
    restoreSession: () => runSerially(restoreSession),
    signInWithCode: (attempt) => runSerially(() => signInWithCode(attempt)),
    signInAsDevice: () => runSerially(signInAsDevice),
    linkAddress: (attempt) => runSerially(() => linkAddress(attempt)),
    signOut: () => runSerially(signOut),
    discardDeviceAccount: () => runSerially(discardDeviceAccount),
    deleteAccount: () => runSerially(deleteAccount),
  };
}

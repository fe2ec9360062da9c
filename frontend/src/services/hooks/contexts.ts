import { createContext, use, useSyncExternalStore, type Context } from 'react';

import type { Platform } from '../platform/platform';
import type { Library } from '../session/library';
import type { Session, SessionState } from '../session/session';

export const PlatformContext = createContext<Platform | null>(null);
export const SessionContext = createContext<Session | null>(null);
export const OpenLibraryContext = createContext<Library | null>(null);

function useRequiredContext<T>(context: Context<T | null>, name: string): T {
  const value = use(context);
  if (value === null) throw new Error(`${name} has no provider above this component`);
  return value;
}

export const usePlatform = () => useRequiredContext(PlatformContext, 'PlatformContext');
export const useSession = () => useRequiredContext(SessionContext, 'SessionContext');
/** Only for screens behind the sign-in guard. */
export const useLibrary = () => useRequiredContext(OpenLibraryContext, 'OpenLibraryContext');

export function useSessionState(): SessionState {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, session.getState);
}

export function useIsOnline(): boolean {
  const { network } = usePlatform();
  return useSyncExternalStore(network.subscribe, () => network.getState().isOnline);
}

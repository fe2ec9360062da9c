import { Stack } from 'expo-router';

import { PurchaseSync } from '@/features/upgrade';
import { useSessionState } from '@/services/hooks/contexts';
import { LibraryProvider } from '@/services/hooks/LibraryProvider';

import { StateProvider } from './StateProvider';

export function SignedInLayout() {
  const state = useSessionState();
  if (state.status !== 'signedIn') return null;
  return (
    // Each user gets a new query cache and store, so nothing of one user is shown to the next.
    <StateProvider key={state.library.userId}>
      <LibraryProvider library={state.library}>
        <Stack screenOptions={{ headerShown: false }} />
        <PurchaseSync />
      </LibraryProvider>
    </StateProvider>
  );
}

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { QuipstashApp } from '@/QuipstashApp';
import { PlatformContext, SessionContext } from '@/services/hooks/contexts';
import type { Platform } from '@/services/platform/platform';
import { createSession } from '@/services/session/session';

import { DevDrawer } from './drawer/DevDrawer';

export function createDevRoot(platform: Platform) {
  const session = createSession(platform);
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  return function DevRoot() {
    return (
      <SafeAreaProvider>
        <QuipstashApp platform={platform} session={session} />
        <PlatformContext value={platform}>
          <SessionContext value={session}>
            <QueryClientProvider client={queryClient}>
              <DevDrawer />
            </QueryClientProvider>
          </SessionContext>
        </PlatformContext>
      </SafeAreaProvider>
    );
  };
}

import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { createAppStore, type AppStore } from '@/store/store';
import { showToast } from '@/store/toastSlice';
import { describeError } from '@/utils/describeError';

import { Toast } from './Toast';

function createQueryClient(store: AppStore): QueryClient {
  return new QueryClient({
    // Queries read SQLite, so they run offline and go stale only when the library reports a change.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.hasInlineError) store.dispatch(showToast(describeError(error)));
      },
    }),
  });
}

export function StateProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createAppStore);
  const [queryClient] = useState(() => createQueryClient(store));
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        {children}
        <Toast />
      </QueryClientProvider>
    </Provider>
  );
}

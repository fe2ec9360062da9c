import { useQueryClient } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';

import type { Library } from '../session/library';
import type { ChangeTopic } from '../session/libraryContext';
import { OpenLibraryContext } from './contexts';

/** Bounds the refetch rate during a first sync or a large batch. */
const INVALIDATION_INTERVAL_MS = 120;

/** Provides `library`, and refetches the queries whose key starts with a topic when that topic changes. */
export function LibraryProvider({ library, children }: { library: Library; children: ReactNode }) {
  const queryClient = useQueryClient();

  useEffect(() => {
    const changedTopics = new Set<ChangeTopic>();
    const invalidateTopics = throttle(
      () => {
        for (const topic of changedTopics) {
          // Invalidation alone does not restart a first fetch, which may have read the older data.
          void queryClient
            .cancelQueries({ queryKey: [topic] })
            .then(() => queryClient.invalidateQueries({ queryKey: [topic] }));
        }
        changedTopics.clear();
      },
      INVALIDATION_INTERVAL_MS,
      { signal: library.closeSignal },
    );

    return library.events.on('change', (topic) => {
      changedTopics.add(topic);
      // Topics emitted in one tick are refetched together, so a pending tile turns into its meme without a gap.
      queueMicrotask(invalidateTopics);
    });
  }, [library, queryClient]);

  return <OpenLibraryContext value={library}>{children}</OpenLibraryContext>;
}

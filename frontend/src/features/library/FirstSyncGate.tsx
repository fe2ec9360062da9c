import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { PendingView } from '@/components/StatusView';
import { useLibrary } from '@/services/hooks/contexts';
import { useUser } from '@/services/hooks/libraryQueries';

/** Holds back an empty state until the first sync has shown that the library really is empty. */
export function FirstSyncGate({ children }: { children: ReactElement }) {
  const { sync } = useLibrary();
  const { data: user } = useUser();
  const firstSync = useQuery({
    queryKey: ['firstSync'],
    queryFn: () => sync.runNow().then(() => null),
    enabled: user === null,
  });
  return user ? children : <PendingView query={firstSync} />;
}

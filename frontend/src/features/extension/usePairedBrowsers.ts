import { listBrowsersEndpoint } from '@quipstash/core/api/extension';
import { useQuery } from '@tanstack/react-query';

import { usePlatform } from '@/services/hooks/contexts';

const POLL_INTERVAL_MS = 3000;

/** Newest first. Polled, because the user pairs on their computer while the screen is open. */
export function usePairedBrowsers() {
  const { api } = usePlatform().server;
  return useQuery({
    queryKey: ['pairedBrowsers'],
    queryFn: async () => (await api.call(listBrowsersEndpoint, null)).browsers,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { usePlatform } from '@/services/hooks/contexts';

import { readSetupStatus } from './setupStatus';

const POLL_INTERVAL_MS = 1000;

/** Polls while its screen is in front, because neither system notifies the app of these changes. */
export function useSetupStatus() {
  const platform = usePlatform();
  return useQuery({
    queryKey: ['keyboardSetup'],
    queryFn: () => readSetupStatus(platform),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

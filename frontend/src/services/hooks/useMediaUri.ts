import { skipToken, useQuery } from '@tanstack/react-query';

import { useLibrary } from './contexts';

/** A local URI for the media at `key`, which is downloaded on first use. */
export function useMediaUri(key: string | null) {
  const { mediaCache, platform } = useLibrary();
  return useQuery({
    queryKey: ['mediaUri', key],
    queryFn: key === null ? skipToken : async () => platform.files.getUri(await mediaCache.getLocalPath(key)),
    retry: 3,
    refetchOnReconnect: true,
    // The system may purge the cache and the pack evicts files, so each mount checks the path again.
    staleTime: 0,
  });
}

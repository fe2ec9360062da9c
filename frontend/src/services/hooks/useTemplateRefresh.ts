import { HOUR_MS } from '@quipstash/core/clock';
import { useQuery } from '@tanstack/react-query';

import { refreshTemplates } from '../templates/templateCatalogue';
import { useLibrary } from './contexts';

/** Keeps the template catalogue and its pictures on the device. Waits while there is no connection. */
export function useTemplateRefresh() {
  const library = useLibrary();
  return useQuery({
    queryKey: ['templateRefresh'],
    queryFn: () => refreshTemplates(library, library.mediaCache).then(() => null),
    networkMode: 'online',
    retry: 3,
    staleTime: HOUR_MS,
    refetchOnReconnect: true,
  });
}

import { useQuery } from '@tanstack/react-query';

import { useLibrary } from '@/services/hooks/contexts';
import { findBasePicture, type BaseReference } from '@/services/maker/basePicture';

export function useBasePicture({ baseKind, baseId }: BaseReference) {
  const library = useLibrary();
  return useQuery({
    queryKey: [baseKind === 'meme' ? 'memes' : 'templates', 'basePicture', baseId],
    queryFn: () => findBasePicture(library, { baseKind, baseId }),
  });
}

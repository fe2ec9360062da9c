import { useQuery } from '@tanstack/react-query';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useLibrary, useSession } from '@/services/hooks/contexts';
import { countUnsentItems } from '@/services/outbox/countUnsentItems';

function getWarning(hasAddress: boolean, unsentCount: number | undefined): string {
  if (!hasAddress)
    return 'This library has no email, so you could never open it again. To keep your memes, cancel and add an email first.';
  if (unsentCount === 0)
    return 'Your memes leave this phone and its keyboard. They come back when you sign in again.';
  const subject =
    unsentCount === 1 ? "1 save or edit hasn't" : `${unsentCount ?? 'Some'} saves or edits haven't`;
  return `${subject} reached your library yet and will be lost. To avoid that, cancel and sign out once you're online.`;
}

export function SignOutDialog({ hasAddress, onClose }: { hasAddress: boolean; onClose(): void }) {
  const { signOut } = useSession();
  const library = useLibrary();
  const unsent = useQuery({
    queryKey: ['saves', 'unsentCount'],
    queryFn: () => countUnsentItems(library),
    gcTime: 0,
  });
  if (unsent.isPending) return null;
  const isLossless = hasAddress && unsent.data === 0;
  return (
    <ConfirmDialog
      title="Sign out?"
      message={getWarning(hasAddress, unsent.data)}
      confirmLabel={isLossless ? 'Sign out' : 'Sign out anyway'}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}

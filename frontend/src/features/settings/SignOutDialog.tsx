import { useQuery } from '@tanstack/react-query';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useLibrary, useSession } from '@/services/hooks/contexts';
import { countUnsentItems } from '@/services/outbox/countUnsentItems';

const DEVICE_ACCOUNT_WARNING =
  'This library has no email, so signing out deletes it for good. To keep your memes, cancel and add an email first.\n\n' +
  'A Pro subscription keeps running until you cancel it in the store.';

function describeUnsentItems(unsentCount: number | undefined): string {
  if (unsentCount === 0)
    return 'Your memes leave this phone and its keyboard. They come back when you sign in again.';
  const subject =
    unsentCount === 1 ? "1 save or edit hasn't" : `${unsentCount ?? 'Some'} saves or edits haven't`;
  return `${subject} reached your library yet and will be lost. To avoid that, cancel and sign out once you're online.`;
}

export function SignOutDialog({ isDeviceAccount, onClose }: { isDeviceAccount: boolean; onClose(): void }) {
  const { signOut, discardDeviceAccount } = useSession();
  const library = useLibrary();
  const unsent = useQuery({
    queryKey: ['saves', 'unsentCount'],
    queryFn: () => countUnsentItems(library),
    gcTime: 0,
  });
  if (unsent.isPending) return null;
  return (
    <ConfirmDialog
      title="Sign out?"
      message={isDeviceAccount ? DEVICE_ACCOUNT_WARNING : describeUnsentItems(unsent.data)}
      confirmLabel={!isDeviceAccount && unsent.data === 0 ? 'Sign out' : 'Sign out anyway'}
      onConfirm={isDeviceAccount ? discardDeviceAccount : signOut}
      onClose={onClose}
    />
  );
}

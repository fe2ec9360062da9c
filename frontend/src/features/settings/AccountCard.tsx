import { getSignInAddress } from '@quipstash/core/models/user';
import { router } from 'expo-router';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { Card } from '@/components/Section';
import { useSession } from '@/services/hooks/contexts';
import { useUser } from '@/services/hooks/libraryQueries';

import { SignOutDialog } from './SignOutDialog';

const DELETE_ACCOUNT_MESSAGE =
  "This deletes all your memes, collections and drafts, on every device. It can't be undone.\n\n" +
  'If you pay for Pro, also cancel the subscription in the App Store or Google Play. Deleting your account does not cancel it.';

export function AccountCard() {
  const { deleteAccount } = useSession();
  const { data: user } = useUser();
  const [dialog, setDialog] = useState<'signOut' | 'delete' | null>(null);
  const closeDialog = () => setDialog(null);
  const address = user ? getSignInAddress(user) : null;
  const isDeviceAccount = Boolean(user) && address === null;

  return (
    <Card className="py-1">
      {address !== null && <ListRow icon={user?.email ? 'mail' : 'call'} label={address} />}
      {isDeviceAccount && (
        <ListRow
          icon="mail"
          label="Add an email"
          description="Without one, only this phone can open your library"
          onPress={() => router.push('/add-email')}
        />
      )}
      <ListRow icon="logout" label="Sign out" onPress={() => setDialog('signOut')} />
      <ListRow icon="delete-outline" label="Delete account" onPress={() => setDialog('delete')} />
      {dialog === 'signOut' && <SignOutDialog isDeviceAccount={isDeviceAccount} onClose={closeDialog} />}
      {dialog === 'delete' && (
        <ConfirmDialog
          title="Delete your account?"
          message={DELETE_ACCOUNT_MESSAGE}
          confirmLabel="Delete everything"
          onConfirm={deleteAccount}
          onClose={closeDialog}
        />
      )}
    </Card>
  );
}

import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { router } from 'expo-router';

import { ActionButton } from '@/components/ActionButton';
import { Banner } from '@/components/Banner';
import { EmptyView } from '@/components/StatusView';
import { usePlatform } from '@/services/hooks/contexts';
import { useUser } from '@/services/hooks/libraryQueries';
import { goBack } from '@/utils/goBack';

export function ProStatus() {
  const { billing } = usePlatform();
  const { data: user } = useUser();
  const opening = useMutation({ mutationFn: billing.openSubscriptionSettings });
  const periodNote = user?.proExpiresAt
    ? ` It's paid until ${format(user.proExpiresAt, 'MMMM d, yyyy')}, and renews then unless you've cancelled.`
    : '';
  return (
    <EmptyView icon="verified" title="You have Pro" message={`Auto-tagging is unlimited.${periodNote}`}>
      {user?.email === null && user.phoneNumber === null && (
        <Banner
          icon="mail"
          message="Without an email, you lose Pro if you sign out or change phones."
          action={{ label: 'Add email', onPress: () => router.push('/add-email') }}
          className="mb-2"
        />
      )}
      <ActionButton label="Done" onPress={goBack} />
      <ActionButton variant="outlined" label="Manage subscription" onPress={opening.mutate} />
    </EmptyView>
  );
}

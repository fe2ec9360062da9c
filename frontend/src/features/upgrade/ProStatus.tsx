import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { router } from 'expo-router';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Section';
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
        <Card className="mb-2 gap-2 p-4">
          <AppText variant="small">Without an email, you lose Pro if you sign out or change phones.</AppText>
          <ActionButton
            variant="outlined"
            icon="mail"
            label="Add an email"
            onPress={() => router.push('/add-email')}
          />
        </Card>
      )}
      <ActionButton label="Done" onPress={goBack} />
      <ActionButton variant="outlined" label="Manage subscription" onPress={opening.mutate} />
    </EmptyView>
  );
}

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { PendingView } from '@/components/StatusView';
import { useQuotaStatus } from '@/services/hooks/libraryQueries';

import { ProOffer } from './ProOffer';
import { ProStatus } from './ProStatus';

export function UpgradeScreen() {
  const quota = useQuotaStatus();
  const isPro = quota.data?.limit === null;
  const content = isPro ? <ProStatus /> : <ProOffer />;
  return (
    <Screen>
      <StackHeader title={isPro ? 'Subscription' : 'Upgrade'} />
      {quota.isSuccess ? content : <PendingView query={quota} />}
    </Screen>
  );
}

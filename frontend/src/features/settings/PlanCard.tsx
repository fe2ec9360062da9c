import { router } from 'expo-router';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { Card } from '@/components/Section';
import { useQuotaStatus } from '@/services/hooks/libraryQueries';
import { formatCount } from '@/utils/format';

function openUpgrade(): void {
  router.push('/upgrade');
}

function PlanDetails() {
  const { data: quota } = useQuotaStatus();
  if (!quota) return <AppText tone="quiet">Your plan shows here after the first sync.</AppText>;
  const { limit, remaining, used } = quota;
  if (limit === null) {
    return (
      <>
        <AppText variant="heading">Pro</AppText>
        <AppText variant="small" tone="quiet">
          Unlimited auto-tags. {formatCount(used, 'meme')} tagged this month.
        </AppText>
        <ActionButton variant="outlined" label="Subscription" onPress={openUpgrade} />
      </>
    );
  }
  return (
    <>
      <AppText variant="heading">Free</AppText>
      <ProgressBar label="Auto-tags left" fraction={remaining / limit} />
      <AppText variant="small" tone="quiet">
        Auto-tags left: {remaining} of {limit}, refills on the 1st
      </AppText>
      <ActionButton icon="auto-awesome" label="Upgrade" onPress={openUpgrade} />
    </>
  );
}

export function PlanCard() {
  return (
    <Card className="gap-2.5 p-4">
      <PlanDetails />
    </Card>
  );
}

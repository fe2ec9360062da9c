import { useMutation } from '@tanstack/react-query';

import { AppText } from '@/components/AppText';
import { ChipWrap, ChoiceChip } from '@/components/ChoiceChip';
import { Section } from '@/components/Section';

import { callDevTools } from '../../shared/devTools';
import type { FakePurchaseState } from '../../shared/fakeStoreCommands';
import { devPorts } from '../devPorts';
import { useDevSwitch } from '../devSwitch';
import { SwitchPanel } from '../drawer/SwitchPanel';
import { purchaseOutcomeSwitch, purchaseTokenSwitch } from './fakeBilling';

function SubscriptionPanel({ purchaseToken }: { purchaseToken: string }) {
  const change = useMutation({
    mutationFn: (state: FakePurchaseState) =>
      callDevTools(devPorts, 'setFakePurchaseState', purchaseToken, state),
    onSuccess: () => purchaseTokenSwitch.setValue(purchaseToken),
  });
  return (
    <Section title="Store subscription">
      <ChipWrap>
        <ChoiceChip label="Approve payment" onPress={() => change.mutate('renewing')} />
        <ChoiceChip label="Stop renewing" onPress={() => change.mutate('cancelled')} />
        <ChoiceChip label="Refund" onPress={() => change.mutate('refunded')} />
      </ChipWrap>
      {change.isSuccess && (
        <AppText variant="small" tone="quiet">
          Now {change.variables}. Move the clock and run the sweep to make the server check it.
        </AppText>
      )}
    </Section>
  );
}

export function PurchasePanel() {
  const purchaseToken = useDevSwitch(purchaseTokenSwitch);
  return (
    <>
      <SwitchPanel
        title="Purchase outcome"
        devSwitch={purchaseOutcomeSwitch}
        labels={{
          active: 'Success',
          cancelled: 'Cancelled',
          pending: 'Pending',
          error: 'Error',
          unavailable: 'Not on sale',
        }}
      />
      {purchaseToken !== null && <SubscriptionPanel purchaseToken={purchaseToken} />}
    </>
  );
}

import { useMutation } from '@tanstack/react-query';

import { AppText } from '@/components/AppText';
import { ChipWrap, ChoiceChip } from '@/components/ChoiceChip';
import { Section } from '@/components/Section';

import { callDevTools } from '../../shared/devTools';
import type { FakePurchaseState } from '../../shared/fakeStoreCommands';
import { devPorts } from '../devPorts';
import { useDevSwitch } from '../devSwitch';
import { SwitchPanel } from '../drawer/SwitchPanel';
import { purchaseOutcomeSwitch, purchaseTokenSwitch, unsyncedTokenSwitch } from './fakeBilling';

const STATE_ACTIONS: { label: string; state: FakePurchaseState }[] = [
  { label: 'Approve payment', state: 'renewing' },
  { label: 'Stop renewing', state: 'cancelled' },
  { label: 'Refund', state: 'refunded' },
];

/** Returns the note that the panel shows. */
async function createOutsidePurchase(): Promise<string> {
  unsyncedTokenSwitch.setValue(await callDevTools(devPorts, 'createFakePurchase', null, 'renewing'));
  return 'Subscribed. Restore purchase will find it.';
}

/** Returns the note that the panel shows. */
async function setPurchaseState(purchaseToken: string, state: FakePurchaseState): Promise<string> {
  await callDevTools(devPorts, 'setFakePurchaseState', purchaseToken, state);
  purchaseTokenSwitch.setValue(purchaseToken);
  return `Now ${state}. Move the clock and run the sweep to make the server check it.`;
}

function SubscriptionPanel() {
  const purchaseToken = useDevSwitch(purchaseTokenSwitch);
  const command = useMutation({ mutationFn: (runCommand: () => Promise<string>) => runCommand() });
  return (
    <Section title="Store subscription">
      <ChipWrap>
        <ChoiceChip label="Subscribe outside the app" onPress={() => command.mutate(createOutsidePurchase)} />
        {purchaseToken !== null &&
          STATE_ACTIONS.map(({ label, state }) => (
            <ChoiceChip
              key={state}
              label={label}
              onPress={() => command.mutate(() => setPurchaseState(purchaseToken, state))}
            />
          ))}
      </ChipWrap>
      {command.isSuccess && (
        <AppText variant="small" tone="quiet">
          {command.data}
        </AppText>
      )}
    </Section>
  );
}

export function PurchasePanel() {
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
      <SubscriptionPanel />
    </>
  );
}

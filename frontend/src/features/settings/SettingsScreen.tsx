import { router } from 'expo-router';

import { ListRow } from '@/components/ListRow';
import { Screen, ScrollContent } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { Card, Section } from '@/components/Section';
import { KeyboardSettingsRow } from '@/features/keyboard';

import { AccountCard } from './AccountCard';
import { PlanCard } from './PlanCard';

export function SettingsScreen() {
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollContent>
        <Section title="Plan">
          <PlanCard />
        </Section>
        <Section title="Send and save">
          <Card className="py-1">
            <KeyboardSettingsRow />
            <ListRow
              icon="extension"
              label="Browser extension"
              value="Pair"
              onPress={() => router.push('/browser-extension')}
            />
          </Card>
        </Section>
        <Section title="Account">
          <AccountCard />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

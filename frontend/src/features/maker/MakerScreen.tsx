import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

export function MakerScreen() {
  return (
    <Screen>
      <TabHeader title="Maker" />
    </Screen>
  );
}

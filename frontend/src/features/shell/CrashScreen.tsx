import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { Screen } from '@/components/Screen';
import { EmptyView } from '@/components/StatusView';
import { describeError } from '@/utils/describeError';

export function CrashScreen({ error, retry }: { error: unknown; retry(): unknown }) {
  useEffect(hideSplashScreen, []);
  return (
    <Screen>
      <EmptyView
        icon="healing"
        title="Something went wrong"
        message={describeError(error, 'Your memes and unsent saves are safe.')}
      >
        <ActionButton label="Try again" onPress={retry} />
      </EmptyView>
    </Screen>
  );
}

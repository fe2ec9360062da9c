import { getSignInAddress } from '@quipstash/core/models/user';
import { Redirect } from 'expo-router';

import { AppText } from '@/components/AppText';
import { Screen, ScrollContent } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { useSession } from '@/services/hooks/contexts';
import { useUser } from '@/services/hooks/libraryQueries';

import { CodeFlow } from './CodeFlow';

export function AddEmailScreen() {
  const { linkAddress } = useSession();
  const { data: user } = useUser();
  if (user && getSignInAddress(user) !== null) return <Redirect href="/settings" />;
  return (
    <Screen>
      <StackHeader title="Add an email" />
      <ScrollContent>
        <AppText tone="quiet">
          With an email you can open your library on any phone. If it already has a Quipstash account, your
          memes, collections and Pro move into that account.
        </AppText>
        <CodeFlow submitLabel="Add email" onSubmit={linkAddress} />
      </ScrollContent>
    </Screen>
  );
}

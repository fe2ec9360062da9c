import './global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { PlatformContext, SessionContext } from '@/services/hooks/contexts';
import type { Platform } from '@/services/platform/platform';
import type { Session } from '@/services/session/session';

const routes = require.context('./app');

void preventAutoHideAsync();

export function QuipstashApp({ platform, session }: { platform: Platform; session: Session }) {
  return (
    <PlatformContext value={platform}>
      <SessionContext value={session}>
        <ExpoRoot context={routes} />
      </SessionContext>
    </PlatformContext>
  );
}

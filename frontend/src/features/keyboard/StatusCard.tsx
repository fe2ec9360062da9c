import { useQuery } from '@tanstack/react-query';
import { formatDistanceStrict } from 'date-fns';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Card } from '@/components/Section';
import { useIsOnline, usePlatform } from '@/services/hooks/contexts';
import { readPackStatus } from '@/services/keyboard/packStatus';
import type { KeyboardStatus } from '@/services/platform/keyboardBridge';

import { describePack, STATUS_LABELS, type SetupStatus } from './setupStatus';

const CHECK_HINT = 'Try the keyboard below to check.';
const KEYBOARD_DESCRIPTIONS: Record<KeyboardStatus, string> = {
  on: 'It’s one of your keyboards.',
  off: 'Follow the steps below.',
  unknown: CHECK_HINT,
};

interface StatusRowProps {
  icon: IconName;
  label: string;
  description: string;
  value: string;
  isReady: boolean;
}

function StatusRow({ icon, label, description, value, isReady }: StatusRowProps) {
  return (
    <View accessible role="status" aria-live="polite" className="flex-row items-center pr-4">
      <View className="flex-1">
        <ListRow icon={icon} label={label} description={description} />
      </View>
      <View
        className={`max-w-[45%] flex-row items-center gap-1 rounded-full px-2.5 py-1 ${isReady ? 'bg-fill' : 'bg-raised'}`}
      >
        {isReady && <Icon name="check" tone="white" size={14} />}
        <AppText variant="caption" tone={isReady ? 'white' : 'quiet'} maxFontSizeMultiplier={1.4}>
          {value}
        </AppText>
      </View>
    </View>
  );
}

function describeFullAccess({ fullAccess, fullAccessSeenAt }: SetupStatus, now: number): string {
  if (fullAccess === 'on') return 'Memes can be copied.';
  if (fullAccessSeenAt === null) return CHECK_HINT;
  return `It was on ${formatDistanceStrict(fullAccessSeenAt, now)} ago. ${CHECK_HINT}`;
}

export function StatusCard({ status }: { status: SetupStatus }) {
  const { files, clock } = usePlatform();
  const isOnline = useIsOnline();
  const { data: pack } = useQuery({ queryKey: ['keyboard', 'pack'], queryFn: () => readPackStatus(files) });
  return (
    <Card className="py-1">
      <StatusRow
        icon="keyboard"
        label="Keyboard"
        description={KEYBOARD_DESCRIPTIONS[status.keyboard]}
        value={STATUS_LABELS[status.keyboard]}
        isReady={status.keyboard === 'on'}
      />
      {status.phoneSystem === 'ios' && status.keyboard !== 'off' && (
        <StatusRow
          icon="content-copy"
          label="Full Access"
          description={describeFullAccess(status, clock.now())}
          value={STATUS_LABELS[status.fullAccess]}
          isReady={status.fullAccess === 'on'}
        />
      )}
      {pack !== undefined && (
        <StatusRow
          icon="sync"
          label="Library"
          description={describePack(pack, isOnline)}
          value={pack ? 'Synced' : 'Not synced'}
          isReady={pack !== null}
        />
      )}
    </Card>
  );
}

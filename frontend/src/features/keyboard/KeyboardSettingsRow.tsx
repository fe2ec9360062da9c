import { router } from 'expo-router';

import { ListRow } from '@/components/ListRow';

import { STATUS_LABELS } from './setupStatus';
import { useSetupStatus } from './useSetupStatus';

export function KeyboardSettingsRow() {
  const { data: status } = useSetupStatus();
  return (
    <ListRow
      icon="keyboard"
      label="Keyboard"
      value={status && STATUS_LABELS[status.keyboard]}
      onPress={() => router.push('/keyboard-setup')}
    />
  );
}

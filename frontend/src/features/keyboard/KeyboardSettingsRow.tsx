import { router } from 'expo-router';

import { ListRow } from '@/components/ListRow';

export function KeyboardSettingsRow() {
  return <ListRow icon="keyboard" label="Keyboard" onPress={() => router.push('/keyboard-setup')} />;
}

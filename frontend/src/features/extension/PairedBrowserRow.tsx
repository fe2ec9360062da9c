import { revokeBrowserEndpoint, type PairedBrowser } from '@quipstash/core/api/extension';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { usePlatform } from '@/services/hooks/contexts';

export function PairedBrowserRow({
  browser,
  onRevoked,
}: {
  browser: PairedBrowser;
  onRevoked(): Promise<unknown>;
}) {
  const { api } = usePlatform().server;
  const [isConfirming, setIsConfirming] = useState(false);

  async function revokeBrowser(): Promise<void> {
    await api.call(revokeBrowserEndpoint, { id: browser.id });
    await onRevoked();
  }

  return (
    <View className="flex-row items-center pr-2">
      <View className="flex-1">
        <ListRow
          icon="laptop"
          label={browser.label}
          description={`Paired ${format(browser.createdAt, 'PP')}`}
        />
      </View>
      <IconButton
        icon="link-off"
        tone="danger"
        label={`Unpair ${browser.label}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Unpair ${browser.label}?`}
          message="It can't save to your library until you pair it again. What it has already saved stays."
          confirmLabel="Unpair"
          onConfirm={revokeBrowser}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

import { useState } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ScrollContent } from '@/components/Screen';

import { PurchasePanel } from '../billing/PurchasePanel';
import { KeyboardPanel } from '../chat/KeyboardPanel';
import { PracticeChat } from '../chat/PracticeChat';
import { SampleLinksPanel } from '../links/SampleLinksPanel';
import { SharePanel } from '../share/SharePanel';
import { galleryAccessSwitch, networkSwitch } from '../switches';
import { ClockPanel } from './ClockPanel';
import { DemoLoginButton } from './DemoLoginButton';
import { InboxPanel } from './InboxPanel';
import { SwitchPanel } from './SwitchPanel';

function DevPanels({ onOpenChat, onClose }: { onOpenChat(): void; onClose(): void }) {
  return (
    <ScrollContent>
      <DemoLoginButton onSignedIn={onClose} />
      <ActionButton variant="outlined" icon="chat" label="Practice chat" onPress={onOpenChat} />
      <InboxPanel />
      <SwitchPanel
        title="Network"
        devSwitch={networkSwitch}
        labels={{ wifi: 'Wi-Fi', cellular: 'Cellular', offline: 'Offline' }}
      />
      <SwitchPanel
        title="Gallery permission"
        devSwitch={galleryAccessSwitch}
        labels={{ granted: 'Granted', limited: 'Limited', denied: 'Denied' }}
      />
      <ClockPanel />
      <KeyboardPanel />
      <PurchasePanel />
      <SharePanel />
      <SampleLinksPanel />
    </ScrollContent>
  );
}

export function DevDrawer() {
  const insets = useSafeAreaInsets();
  const [view, setView] = useState<'panels' | 'chat' | null>(null);
  const closeDrawer = () => setView(null);
  if (view === null) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev drawer"
        onPress={() => setView('panels')}
        className="absolute right-0 top-1/2 h-12 w-4 items-center justify-center rounded-l-lg bg-content"
      >
        <AppText variant="caption" tone="page" className="w-12 -rotate-90 text-center">
          DEV
        </AppText>
      </Pressable>
    );
  }
  const title = view === 'chat' ? 'Practice chat' : 'Dev drawer';
  return (
    <Modal transparent aria-label={title} onRequestClose={closeDrawer}>
      <View className="flex-1 items-end bg-black/60">
        <View className="w-full max-w-md flex-1 bg-page" style={{ paddingTop: insets.top }}>
          <View className="min-h-14 flex-row items-center pl-4 pr-1.5">
            <AppText role="heading" variant="heading" className="flex-1">
              {title}
            </AppText>
            <IconButton icon="close" label="Close dev drawer" onPress={closeDrawer} />
          </View>
          {view === 'chat' ? (
            <PracticeChat />
          ) : (
            <DevPanels onOpenChat={() => setView('chat')} onClose={closeDrawer} />
          )}
        </View>
      </View>
    </Modal>
  );
}

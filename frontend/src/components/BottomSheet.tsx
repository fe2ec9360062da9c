import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface BottomSheetProps {
  title: string;
  onClose(): void;
  /** False while the sheet holds typed text, which a stray tap outside must not discard. */
  closesOnBackdrop?: boolean;
  children: ReactNode;
}

/** Open while mounted. iOS shows one modal at a time, so a flow with several steps swaps the children of one sheet. */
export function BottomSheet({ title, onClose, closesOnBackdrop = true, children }: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 justify-end bg-black/60">
        <Pressable
          accessible={false}
          tabIndex={-1}
          className="grow"
          style={{ minHeight: insets.top + 16 }}
          onPress={closesOnBackdrop ? onClose : undefined}
        />
        <View className="w-full max-w-xl shrink self-center rounded-t-3xl bg-page pt-2">
          <View className="flex-row items-center pl-5 pr-2">
            <AppText role="heading" variant="heading" className="flex-1 py-2">
              {title}
            </AppText>
            <IconButton icon="close" tone="quiet" label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <View className="gap-4 px-5 pt-2" style={{ paddingBottom: insets.bottom + 20 }}>
              {children}
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

import { useMutation } from '@tanstack/react-query';
import { Modal, ScrollView, View } from 'react-native';

import { describeError } from '@/utils/describeError';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

/** Confirms a destructive action. Open while mounted. */
export function ConfirmDialog({ title, message, confirmLabel, onConfirm, onClose }: ConfirmDialogProps) {
  const confirmation = useMutation({
    mutationFn: onConfirm,
    onSuccess: onClose,
    meta: { hasInlineError: true },
  });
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
      <ScrollView
        className="bg-black/60"
        contentContainerClassName="grow items-center justify-center px-6 py-16"
      >
        <View className="w-full max-w-sm gap-3 rounded-3xl border border-line bg-card p-6">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText tone="quiet">{message}</AppText>
          <ErrorText message={confirmation.error ? describeError(confirmation.error) : undefined} />
          <View className="mt-2 flex-row flex-wrap gap-2">
            <ActionButton
              variant="outlined"
              label="Cancel"
              className="grow"
              isDisabled={confirmation.isPending}
              onPress={onClose}
            />
            <ActionButton
              variant="destructive"
              label={confirmLabel}
              className="grow"
              isBusy={confirmation.isPending}
              onPress={confirmation.mutate}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

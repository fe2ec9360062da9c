import { useMutation } from '@tanstack/react-query';

import { ActionButton } from '@/components/ActionButton';
import { usePlatform } from '@/services/hooks/contexts';
import { KEYBOARD_CACHE_DIRECTORY, PACK_MEDIA_DIRECTORY } from '@/services/keyboard/packPaths';

import { SwitchPanel } from '../drawer/SwitchPanel';
import { PACK_LABELS, packSwitch, PHONE_LABELS, phoneSwitch } from './chatSwitches';

export function KeyboardPanel() {
  const { files } = usePlatform();
  const removal = useMutation({
    mutationFn: () => Promise.all([PACK_MEDIA_DIRECTORY, KEYBOARD_CACHE_DIRECTORY].map(files.removePath)),
  });
  return (
    <>
      <SwitchPanel title="Practice chat phone" devSwitch={phoneSwitch} labels={PHONE_LABELS} />
      <SwitchPanel title="Keyboard pack" devSwitch={packSwitch} labels={PACK_LABELS} />
      <ActionButton
        variant="outlined"
        icon={removal.isSuccess ? 'check' : 'cloud-off'}
        label="Remove the keyboard’s downloads"
        isBusy={removal.isPending}
        onPress={removal.mutate}
      />
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { FULL_ACCESS_PATH, STATUS_LABELS } from '@/features/keyboard/setupStatus';
import { usePlatform } from '@/services/hooks/contexts';

import { useDevSwitch } from '../devSwitch';
import { SwitchPanel } from '../drawer/SwitchPanel';
import { keyboardStatusSwitch, phoneSystemSwitch } from './browserKeyboardBridge';
import { ShareCardPanel } from './ShareCardPanel';

function KeyboardSetupSwitches() {
  const { files, clock } = usePlatform();
  const phoneSystem = useDevSwitch(phoneSystemSwitch);
  const reporting = useMutation({ mutationFn: () => files.writeFile(FULL_ACCESS_PATH, String(clock.now())) });
  return (
    <>
      <SwitchPanel title="Keyboard status" devSwitch={keyboardStatusSwitch} labels={STATUS_LABELS} />
      <SwitchPanel
        title="Keyboard setup steps"
        devSwitch={phoneSystemSwitch}
        labels={{ android: 'Android', ios: 'iPhone' }}
      />
      {phoneSystem === 'ios' && (
        <ActionButton
          variant="outlined"
          icon={reporting.isSuccess ? 'check' : 'keyboard'}
          label="Report Full Access"
          onPress={reporting.mutate}
        />
      )}
    </>
  );
}

export function SharePanel() {
  return (
    <>
      {/* A phone reports its real keyboard status. */}
      {Platform.OS === 'web' && <KeyboardSetupSwitches />}
      <ShareCardPanel />
    </>
  );
}

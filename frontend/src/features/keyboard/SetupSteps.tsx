import { useMutation } from '@tanstack/react-query';

import { ActionButton } from '@/components/ActionButton';
import { Card } from '@/components/Section';
import { usePlatform } from '@/services/hooks/contexts';

import type { SetupStatus } from './setupStatus';
import { SetupStep, SystemRowPicture } from './SetupStep';

function SettingsButton({ isNextAction }: { isNextAction: boolean }) {
  const opening = useMutation({ mutationFn: usePlatform().keyboardBridge.openKeyboardSettings });
  return (
    <ActionButton
      variant={isNextAction ? 'filled' : 'outlined'}
      icon="settings"
      label="Open Settings"
      onPress={opening.mutate}
    />
  );
}

function AndroidSteps({ status }: { status: SetupStatus }) {
  const picking = useMutation({ mutationFn: usePlatform().keyboardBridge.showKeyboardPicker });
  const isEnabled = status.keyboard === 'on';
  return (
    <>
      <SetupStep
        stepNumber={1}
        title="Turn on Quipstash"
        instructions="Find it in your phone’s list of keyboards, switch it on and tap OK."
        isDone={isEnabled}
      >
        <SystemRowPicture icon="keyboard" label="Quipstash" control="toggle-on" />
        <SettingsButton isNextAction={!isEnabled} />
      </SetupStep>
      <SetupStep
        stepNumber={2}
        title="Switch to it in a chat"
        instructions="While typing, tap the keyboard or globe icon at the bottom of the screen and choose Quipstash. Its globe key takes you back."
      >
        <SystemRowPicture icon="language" label="Quipstash" control="radio-button-checked" />
        <ActionButton
          variant={isEnabled ? 'filled' : 'outlined'}
          icon="swap-horiz"
          label="Choose keyboard"
          isDisabled={status.keyboard === 'off'}
          onPress={picking.mutate}
        />
      </SetupStep>
    </>
  );
}

function IosSteps({ status }: { status: SetupStatus }) {
  return (
    <>
      <SetupStep
        stepNumber={1}
        title="Turn on Quipstash"
        instructions="In Settings, tap Keyboards and switch on Quipstash."
        isDone={status.keyboard === 'on'}
      >
        <SystemRowPicture icon="keyboard" label="Quipstash" control="toggle-on" />
        <SettingsButton isNextAction={status.keyboard !== 'on' || status.fullAccessSeenAt === null} />
      </SetupStep>
      <SetupStep
        stepNumber={2}
        title="Allow Full Access"
        instructions="It’s on the same page. Without it, iOS doesn’t let a keyboard copy or download a meme."
        isDone={status.fullAccess === 'on'}
      >
        <SystemRowPicture icon="keyboard" label="Allow Full Access" control="toggle-on" />
      </SetupStep>
      <SetupStep
        stepNumber={3}
        title="Switch to it in a chat"
        instructions="Touch and hold the globe key and choose Quipstash. Tap a meme, then paste it into your message."
      >
        <SystemRowPicture icon="language" label="Quipstash" control="radio-button-checked" />
      </SetupStep>
    </>
  );
}

export function SetupSteps({ status }: { status: SetupStatus }) {
  return (
    <Card className="gap-5 p-4">
      {status.phoneSystem === 'ios' ? <IosSteps status={status} /> : <AndroidSteps status={status} />}
    </Card>
  );
}

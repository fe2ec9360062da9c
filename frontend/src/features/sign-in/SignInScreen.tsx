import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ErrorText } from '@/components/ErrorText';
import { Screen, ScrollContent } from '@/components/Screen';
import { useSession } from '@/services/hooks/contexts';
import { describeError } from '@/utils/describeError';

import logo from '../../../assets/logo.png';
import { CodeFlow } from './CodeFlow';

function DeviceSignIn() {
  const { signInAsDevice } = useSession();
  const { mutate, isPending, error } = useMutation({
    mutationFn: signInAsDevice,
    meta: { hasInlineError: true },
  });
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-line" />
        <AppText variant="small" tone="quiet">
          or
        </AppText>
        <View className="h-px flex-1 bg-line" />
      </View>
      <ActionButton
        variant="outlined"
        icon="smartphone"
        label={error ? 'Retry with this device' : 'Continue with this device'}
        isBusy={isPending}
        onPress={mutate}
      />
      <ErrorText message={error ? describeError(error) : undefined} />
      <AppText variant="small" tone="quiet" className="text-center">
        No email needed. You can add one later.
      </AppText>
    </View>
  );
}

export function SignInScreen() {
  const { signInWithCode } = useSession();
  return (
    <Screen>
      <ScrollContent>
        <View className="w-full max-w-sm grow justify-center gap-8 self-center pt-6">
          <View className="items-center gap-2">
            <Image source={logo} accessibilityLabel="Quipstash logo" style={{ width: 88, height: 88 }} />
            <AppText role="heading" variant="display" className="mt-2">
              Quipstash
            </AppText>
            <AppText tone="quiet" className="text-center">
              Save any meme. Find it by what you remember. Send it from your keyboard.
            </AppText>
          </View>
          <CodeFlow submitLabel="Sign in" onSubmit={signInWithCode}>
            <DeviceSignIn />
          </CodeFlow>
        </View>
      </ScrollContent>
    </Screen>
  );
}

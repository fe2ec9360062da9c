import { useMutation } from '@tanstack/react-query';

import { ActionButton } from '@/components/ActionButton';
import { ErrorText } from '@/components/ErrorText';
import { usePlatform, useSession, useSessionState } from '@/services/hooks/contexts';

import { DEMO_ADDRESS } from '../../shared/addresses';
import { callDevTools } from '../../shared/devTools';
import { devPorts } from '../devPorts';

export function DemoLoginButton({ onSignedIn }: { onSignedIn(): void }) {
  const { auth } = usePlatform().server;
  const session = useSession();
  const { status } = useSessionState();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      await auth.signInWithToken(await callDevTools(devPorts, 'createLoginToken', DEMO_ADDRESS));
      await session.restoreSession();
    },
    onSuccess: onSignedIn,
  });
  if (status !== 'signedOut') return null;
  return (
    <>
      <ActionButton icon="login" label="Demo login" isBusy={isPending} onPress={mutate} />
      <ErrorText message={error?.message} />
    </>
  );
}

import {
  addressSchema,
  getSignInOptionsEndpoint,
  requestCodeEndpoint,
  signInCodeSchema,
  type CodeAttempt,
} from '@quipstash/core/api/accounts';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { SingleFieldForm } from '@/components/SingleFieldForm';
import { usePlatform } from '@/services/hooks/contexts';
import { useAppDispatch } from '@/store/store';
import { showToast } from '@/store/toastSlice';

interface CodeFlowProps {
  submitLabel: string;
  onSubmit(attempt: CodeAttempt): Promise<void>;
  /** Shown under the address step. */
  children?: ReactNode;
}

/** Asks for an address, sends it a code, then asks for the code. */
export function CodeFlow({ submitLabel, onSubmit, children }: CodeFlowProps) {
  const { api } = usePlatform().server;
  const dispatch = useAppDispatch();
  const [address, setAddress] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const options = useQuery({
    queryKey: ['signInOptions'],
    queryFn: () => api.call(getSignInOptionsEndpoint, null),
    refetchOnReconnect: true,
  });
  const resending = useMutation({
    mutationFn: () => api.call(requestCodeEndpoint, { address }),
    onSuccess: () => dispatch(showToast('We sent a new code')),
  });

  async function sendCode(typedAddress: string): Promise<void> {
    await api.call(requestCodeEndpoint, { address: typedAddress });
    setAddress(typedAddress);
    setIsCodeSent(true);
  }

  if (!isCodeSent) {
    return (
      <View key="address" className="gap-4">
        <SingleFieldForm
          label={options.data?.isSmsEnabled ? 'Email or phone number' : 'Email'}
          schema={addressSchema}
          initialValue={address}
          submitLabel="Send me a code"
          retryLabel="Retry"
          onSubmit={sendCode}
          inputProps={{
            autoFocus: false,
            placeholder: 'you@example.com',
            keyboardType: 'email-address',
            autoComplete: 'email',
            autoCapitalize: 'none',
            autoCorrect: false,
          }}
        />
        {children}
      </View>
    );
  }
  return (
    <View key="code" className="gap-4">
      <AppText tone="quiet" className="text-center">
        We sent a 6-digit code to <AppText variant="bodyStrong">{address}</AppText>
      </AppText>
      <SingleFieldForm
        label="Code"
        schema={signInCodeSchema}
        submitLabel={submitLabel}
        retryLabel="Retry"
        onSubmit={(code) => onSubmit({ address, code })}
        inputProps={{ inputMode: 'numeric', autoComplete: 'one-time-code' }}
      />
      <View className="flex-row flex-wrap justify-center">
        <ActionButton
          variant="text"
          label="New code"
          isBusy={resending.isPending}
          onPress={resending.mutate}
        />
        <ActionButton variant="text" label="Change address" onPress={() => setIsCodeSent(false)} />
      </View>
    </View>
  );
}

import {
  createPairingCodeEndpoint,
  PAIRING_CODE_LENGTH,
  PAIRING_CODE_TTL_MS,
} from '@quipstash/core/api/extension';
import { formatDuration } from '@quipstash/core/formatDuration';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ErrorText } from '@/components/ErrorText';
import { Card } from '@/components/Section';
import { usePlatform } from '@/services/hooks/contexts';
import { describeError } from '@/utils/describeError';

const GROUP_LENGTH = PAIRING_CODE_LENGTH / 2;
const COUNTDOWN_INTERVAL_MS = 1000;

function PairingCode({ code }: { code: string }) {
  const { clock } = usePlatform();
  const [remainingMs, setRemainingMs] = useState(PAIRING_CODE_TTL_MS);

  useEffect(() => {
    // Counted from receipt, because the phone's clock may differ from the server's.
    const expiresAt = clock.now() + PAIRING_CODE_TTL_MS;
    const timer = setInterval(
      () => setRemainingMs(Math.max(0, expiresAt - clock.now())),
      COUNTDOWN_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock]);

  if (remainingMs === 0) return <ErrorText message="That code has expired." />;
  return (
    <View className="items-center gap-1 rounded-2xl bg-raised px-2 py-4">
      <AppText
        selectable
        testID="pairing-code"
        variant="display"
        maxFontSizeMultiplier={1.3}
        className="tracking-[3px]"
      >
        {`${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`}
      </AppText>
      <AppText variant="small" tone="quiet" className="text-center">
        Works once. Expires in {formatDuration(remainingMs)}
      </AppText>
    </View>
  );
}

export function PairingCodeCard() {
  const { api } = usePlatform().server;
  const creation = useMutation({
    mutationFn: () => api.call(createPairingCodeEndpoint, null),
    meta: { hasInlineError: true },
  });
  const code = creation.data?.code;
  return (
    <Card className="gap-3 p-4">
      <AppText>
        Add the Quipstash extension to Chrome or Firefox, click its toolbar button and type in the code.
      </AppText>
      {code !== undefined && <PairingCode key={code} code={code} />}
      <ErrorText message={creation.error ? describeError(creation.error) : undefined} />
      <ActionButton
        variant={code ? 'outlined' : 'filled'}
        label={code ? 'Get a new code' : 'Get a code'}
        isBusy={creation.isPending}
        onPress={creation.mutate}
      />
    </Card>
  );
}

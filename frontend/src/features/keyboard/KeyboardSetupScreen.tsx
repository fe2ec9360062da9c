import { useForm } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { FormInput } from '@/components/FormInput';
import { Screen, ScrollContent } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { PendingView } from '@/components/StatusView';

import { KeyboardIllustration } from './KeyboardIllustration';
import { SetupSteps } from './SetupSteps';
import { StatusCard } from './StatusCard';
import { useSetupStatus } from './useSetupStatus';

/** In a shorter window the illustration would push the first step's button out of view. */
const MIN_ILLUSTRATED_HEIGHT = 760;

function PracticeField() {
  const { control } = useForm({ defaultValues: { text: '' } });
  return (
    <View className="gap-2">
      <FormInput
        control={control}
        name="text"
        label="Try it here"
        placeholder="Tap, then switch keyboards"
        enterKeyHint="done"
      />
      <AppText variant="small" tone="quiet">
        This field only takes text, so a meme you tap is copied. Paste it into any chat.
      </AppText>
    </View>
  );
}

export function KeyboardSetupScreen() {
  const statusQuery = useSetupStatus();
  const status = statusQuery.data;
  const { height } = useWindowDimensions();
  return (
    <Screen>
      <StackHeader title="Keyboard setup" />
      {status ? (
        <ScrollContent>
          {height >= MIN_ILLUSTRATED_HEIGHT && <KeyboardIllustration />}
          <StatusCard status={status} />
          <Section title="Set it up">
            <SetupSteps status={status} />
          </Section>
          <PracticeField />
          <Banner
            icon="lock"
            className=""
            message="Your phone warns about every keyboard you add. Quipstash never stores or sends what you type, and goes online only to fetch your own memes."
          />
        </ScrollContent>
      ) : (
        <PendingView query={statusQuery} />
      )}
    </Screen>
  );
}

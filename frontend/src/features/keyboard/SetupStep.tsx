import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';

interface SetupStepProps {
  stepNumber: number;
  title: string;
  instructions: string;
  isDone?: boolean;
  children: ReactNode;
}

export function SetupStep({ stepNumber, title, instructions, isDone = false, children }: SetupStepProps) {
  return (
    <View className="flex-row items-start gap-3">
      <View
        accessible
        role="img"
        aria-label={isDone ? `Step ${stepNumber}, done` : `Step ${stepNumber}`}
        className={`size-7 items-center justify-center rounded-full ${isDone ? 'bg-fill' : 'bg-raised'}`}
      >
        {isDone ? (
          <Icon name="check" tone="white" size={18} />
        ) : (
          <AppText variant="smallStrong" tone="link" allowFontScaling={false}>
            {stepNumber}
          </AppText>
        )}
      </View>
      <View className="flex-1 gap-2.5">
        <View className="gap-0.5 pt-0.5">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="small" tone="quiet">
            {instructions}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

interface SystemRowPictureProps {
  icon: IconName;
  label: string;
  control: 'toggle-on' | 'radio-button-checked';
}

/** A sketch of the system's row that a step asks for. The dashed outline sets it apart from real controls. */
export function SystemRowPicture({ icon, label, control }: SystemRowPictureProps) {
  return (
    <View
      aria-hidden
      className="h-10 flex-row items-center gap-2 rounded-xl border border-dashed border-line bg-page px-3"
    >
      <Icon name={icon} tone="quiet" size={18} />
      <AppText variant="small" tone="quiet" allowFontScaling={false} className="flex-1">
        {label}
      </AppText>
      <Icon name={control} tone="violet" size={control === 'toggle-on' ? 34 : 20} />
    </View>
  );
}

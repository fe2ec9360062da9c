import type { ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '@/utils/goBack';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: HeaderProps) {
  return (
    <View className="min-h-[68px] flex-row items-center px-4">
      <AppText
        role="heading"
        variant="display"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="flex-1"
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function StackHeader({ title, children }: HeaderProps) {
  return (
    <View className="min-h-14 flex-row items-center px-1.5">
      <IconButton icon="arrow-back" label="Back" onPress={goBack} />
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="flex-1 px-1"
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

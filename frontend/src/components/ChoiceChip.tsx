import type { ReactNode } from 'react';
import { Pressable, ScrollView, View, type TextStyle } from 'react-native';

import { AppText, type TextTone } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChoiceChipProps {
  label: string;
  onPress(): void;
  /** Omit for a chip that acts as a plain button. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  /** Makes a smaller, tinted chip with this text color. */
  tone?: TextTone;
  labelStyle?: TextStyle;
}

export function ChoiceChip({
  label,
  onPress,
  isSelected,
  accessibilityLabel,
  leadingIcon,
  trailingIcon,
  tone,
  labelStyle,
}: ChoiceChipProps) {
  const contentTone = isSelected ? 'white' : (tone ?? 'quiet');
  const unselectedClassName = tone ? 'border-raised bg-raised' : 'border-line bg-card';
  return (
    // The touch target is taller than the visible pill.
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-72 shrink justify-center active:opacity-60"
    >
      <View
        className={`flex-row items-center justify-center gap-1 rounded-full border ${tone ? 'min-h-8 px-2.5' : 'min-h-9 px-3.5'} ${isSelected ? 'border-fill bg-fill' : unselectedClassName}`}
      >
        {leadingIcon && <Icon name={leadingIcon} tone={contentTone} size={16} />}
        <AppText
          variant="smallStrong"
          tone={contentTone}
          numberOfLines={1}
          className="shrink"
          style={labelStyle}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} tone={contentTone} size={16} />}
      </View>
    </Pressable>
  );
}

/** One line of chips that scrolls from edge to edge. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}

export function ChipWrap({ children }: { children: ReactNode }) {
  return <View className="shrink flex-row flex-wrap gap-x-2">{children}</View>;
}

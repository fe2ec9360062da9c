import { MAX_QUERY_LENGTH } from '@quipstash/core/limits';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { usePalette } from '@/utils/usePalette';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  trailing?: ReactNode;
}

export function SearchField({ label, placeholder, value, onChangeText, trailing }: SearchFieldProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`mx-4 mb-2 min-h-12 flex-row items-center rounded-full border bg-card pl-4 pr-1 ${isFocused ? 'border-accent' : 'border-line'}`}
    >
      <Icon name="search" tone="quiet" />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={palette.quiet}
        selectionColor={palette.accent}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 px-2 font-regular text-[16px] text-content outline-none"
      />
      {value !== '' && (
        <IconButton icon="close" tone="quiet" label="Clear search" onPress={() => onChangeText('')} />
      )}
      {trailing}
    </View>
  );
}

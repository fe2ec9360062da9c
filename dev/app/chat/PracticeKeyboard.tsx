import type { KeyboardController } from '@quipstash/core/keyboard/keyboardController';
import { BANNER_DURATION_MS, type KeyboardScreen } from '@quipstash/core/keyboard/keyboardScreen';
import type { Banner } from '@quipstash/core/keyboard/keyboardState';
import { useEffect } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoiceChip } from '@/components/ChoiceChip';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';

import { KeyboardResults } from './KeyboardResults';
import { KeyRows } from './KeyRows';

interface KeyboardProps {
  screen: KeyboardScreen;
  controller: KeyboardController;
}

function SearchControls({ screen: { mode, query, chips, selectedChipId }, controller }: KeyboardProps) {
  const isSearching = mode === 'search';
  return (
    <View className="pt-1.5">
      <View
        className={`mx-1.5 h-11 flex-row items-center rounded-full border bg-card ${isSearching ? 'border-accent' : 'border-line'}`}
      >
        <Pressable
          role="button"
          aria-label="Search memes"
          onPress={() => controller.openSearch()}
          className="h-11 flex-1 flex-row items-center gap-2 pl-3.5 active:opacity-60"
        >
          <Icon name="search" tone="quiet" size={20} />
          <AppText numberOfLines={1} ellipsizeMode="head" className="flex-1">
            {query}
            {isSearching && <AppText tone="link">|</AppText>}
            {query === '' && <AppText tone="quiet">Search memes</AppText>}
          </AppText>
        </Pressable>
        {query !== '' && (
          <IconButton icon="close" label="Clear search" onPress={() => controller.clearQuery()} />
        )}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-1.5"
      >
        {chips.map(({ id, label }) => (
          <ChoiceChip
            key={id}
            label={label}
            isSelected={id === selectedChipId}
            onPress={() => controller.selectChip(id)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

function KeyboardBanner({ banner, controller }: { banner: Banner; controller: KeyboardController }) {
  useEffect(() => {
    const timer = setTimeout(() => controller.dismissBanner(), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner, controller]);
  const { title, detail } = banner.message;
  return (
    <View
      role="status"
      className="absolute inset-x-3 bottom-1.5 min-h-11 flex-row items-center rounded-[22px] bg-content"
    >
      <View className="flex-1 px-4 py-1.5">
        <AppText variant="smallStrong" tone="page">
          {title}
        </AppText>
        {detail !== '' && (
          <AppText variant="small" tone="page">
            {detail}
          </AppText>
        )}
      </View>
      {banner.shareableMeme && (
        <Pressable
          role="button"
          onPress={() => controller.shareBannerMeme()}
          className="min-h-11 justify-center px-4 active:opacity-60"
        >
          <AppText variant="smallStrong" tone="page" className="underline">
            Share
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

/** Draws a `KeyboardScreen` with the native keyboards' layout. */
export function PracticeKeyboard({ screen, controller }: KeyboardProps) {
  const isTyping = screen.mode === 'typing';
  return (
    <View
      role="group"
      aria-label="Quipstash keyboard"
      className={`border-t border-line pb-1 ${isTyping ? '' : 'h-[396px]'}`}
    >
      {screen.setupHint && (
        <AppText variant="caption" tone="link" className="bg-raised px-3 py-1 text-center">
          {screen.setupHint}
        </AppText>
      )}
      {screen.hasSearchControls && <SearchControls screen={screen} controller={controller} />}
      {!isTyping && (
        <View className="flex-1">
          <KeyboardResults screen={screen} controller={controller} />
          {screen.banner && <KeyboardBanner banner={screen.banner} controller={controller} />}
        </View>
      )}
      <KeyRows rows={screen.keyRows} onPressKey={(key) => controller.pressKey(key)} />
    </View>
  );
}

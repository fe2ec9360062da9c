import { useEffect, useState, useSyncExternalStore } from 'react';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChipRow, ChoiceChip } from '@/components/ChoiceChip';
import { IconButton } from '@/components/IconButton';
import { usePlatform } from '@/services/hooks/contexts';
import { usePalette } from '@/utils/usePalette';

import { useDevSwitch } from '../devSwitch';
import { ChatMessages } from './ChatMessages';
import { buildInputContext, CHAT_LABELS, chatSwitch, phoneSwitch } from './chatSwitches';
import { PracticeHost } from './practiceHost';
import { PracticeKeyboard } from './PracticeKeyboard';

/** Here the app keeps running behind the chat, so the pack can change while the keyboard is open. */
const PACK_POLL_INTERVAL_MS = 1000;
const CHAT_KINDS = Object.keys(CHAT_LABELS) as (keyof typeof CHAT_LABELS)[];

export function PracticeChat() {
  const platform = usePlatform();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const chat = useDevSwitch(chatSwitch);
  const phone = useDevSwitch(phoneSwitch);
  const [host] = useState(() => new PracticeHost(platform));
  const { sentMessages, fieldText, clipboard, isKeyboardSelected, screen } = useSyncExternalStore(
    host.subscribe,
    host.getState,
  );

  useEffect(() => {
    if (!isKeyboardSelected) return;
    void host.showKeyboard(buildInputContext(chat, phone));
    const timer = setInterval(() => void host.reloadPack(), PACK_POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      host.controller.finishInput();
    };
  }, [host, chat, phone, isKeyboardSelected]);

  return (
    <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
      <ChipRow>
        {CHAT_KINDS.map((kind) => (
          <ChoiceChip
            key={kind}
            label={CHAT_LABELS[kind]}
            isSelected={kind === chat}
            onPress={() => chatSwitch.setValue(kind)}
          />
        ))}
      </ChipRow>
      <ChatMessages sentMessages={sentMessages} />
      <View className="flex-row items-center gap-2 px-4 pb-2">
        <TextInput
          aria-label="Message"
          placeholder={chat === 'password' ? 'Password' : 'Message'}
          placeholderTextColor={palette.quiet}
          secureTextEntry={chat === 'password'}
          showSoftInputOnFocus={!isKeyboardSelected}
          value={fieldText}
          onChangeText={(text) => host.updateState({ fieldText: text })}
          onSubmitEditing={() => host.pressEnter()}
          className="h-11 min-w-0 flex-1 rounded-full border border-line bg-card px-4 font-regular text-[16px] text-content outline-none"
        />
        {clipboard && (
          <ChoiceChip
            leadingIcon="content-paste"
            label="Paste"
            tone="link"
            onPress={() => host.pasteClipboard()}
          />
        )}
        {!isKeyboardSelected && (
          <IconButton
            isFilled
            icon="language"
            label="Switch to the Quipstash keyboard"
            onPress={() => host.updateState({ isKeyboardSelected: true })}
          />
        )}
      </View>
      {isKeyboardSelected && screen && <PracticeKeyboard screen={screen} controller={host.controller} />}
    </View>
  );
}

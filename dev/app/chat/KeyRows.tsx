import { KEY_ROW_WIDTH, type Key, type KeyAction } from '@quipstash/core/keyboard/keyLayouts';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';

const ICONS: Partial<Record<KeyAction, IconName>> = {
  backspace: 'backspace',
  enter: 'keyboard-return',
  shift: 'arrow-upward',
  showMemes: 'grid-view',
  switchKeyboard: 'language',
};

function KeyButton({ keyDefinition, onPress }: { keyDefinition: Key; onPress(): void }) {
  const { action, label, accessibilityLabel, width, isHighlighted } = keyDefinition;
  const icon = ICONS[action];
  const tone = isHighlighted ? 'white' : 'content';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="h-[46px] px-0.5 py-[3px] active:opacity-60"
      style={{ width: `${(100 * width) / KEY_ROW_WIDTH}%` }}
    >
      <View
        className={`flex-1 items-center justify-center rounded-lg border ${isHighlighted ? 'border-fill bg-fill' : 'border-line bg-raised'}`}
      >
        {icon ? (
          <Icon name={icon} tone={tone} size={20} />
        ) : (
          <AppText
            tone={tone}
            allowFontScaling={false}
            style={{ fontSize: action === 'character' ? 20 : 14 }}
          >
            {label}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

export function KeyRows({ rows, onPressKey }: { rows: Key[][]; onPressKey(key: Key): void }) {
  return (
    <View role="group" aria-label="Keys" className="px-1 pt-1">
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} className="flex-row justify-center">
          {keys.map((key, keyIndex) => (
            <KeyButton key={keyIndex} keyDefinition={key} onPress={() => onPressKey(key)} />
          ))}
        </View>
      ))}
    </View>
  );
}

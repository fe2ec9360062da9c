import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ListRowProps {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  /** Omit for a row that only informs. */
  onPress?(): void;
}

export function ListRow({ icon, label, description, value, onPress }: ListRowProps) {
  const content = (
    <View className="min-h-[52px] flex-row items-center gap-3 px-4 py-2">
      <Icon name={icon} tone="link" />
      <View className="flex-1">
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="small" tone="quiet">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="small" tone="quiet">
          {value}
        </AppText>
      )}
      {onPress && <Icon name="chevron-right" tone="quiet" />}
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      onPress={() => onPress()}
      className="active:opacity-60"
    >
      {content}
    </Pressable>
  );
}

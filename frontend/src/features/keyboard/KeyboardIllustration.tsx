import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/Section';

const RESULT_TILES = [
  { icon: 'sentiment-satisfied-alt', tone: 'white', className: 'bg-fill' },
  { icon: 'pets', tone: 'violet', className: 'bg-card' },
  { icon: 'emoji-food-beverage', tone: 'accent', className: 'bg-card' },
  { icon: 'emoji-events', tone: 'violet', className: 'bg-card' },
] as const;
const KEY_LABELS = [...'qwertyuiop'];

/** A chat with the top of the keyboard below it. Its text is part of the picture and does not scale. */
export function KeyboardIllustration() {
  return (
    <View accessible role="img" aria-label="Searching the keyboard for “smug” and sending a result to a chat">
      <Card>
        <View className="flex-row items-start justify-between p-3">
          <View className="rounded-2xl rounded-bl-md bg-raised px-3 py-1.5">
            <AppText variant="small" allowFontScaling={false}>
              fine, you win
            </AppText>
          </View>
          <View className="mt-3 size-14 items-center justify-center rounded-2xl rounded-br-md bg-fill">
            <Icon name={RESULT_TILES[0].icon} tone="white" size={36} />
          </View>
        </View>
        <View className="gap-2 border-t border-line bg-raised p-2.5">
          <View className="h-8 flex-row items-center rounded-full border border-line bg-card px-2.5">
            <Icon name="search" tone="quiet" size={18} />
            <AppText variant="small" allowFontScaling={false} className="pl-1.5 pr-0.5">
              smug
            </AppText>
            <View className="h-4 w-0.5 bg-accent" />
          </View>
          <View className="flex-row gap-1.5">
            {RESULT_TILES.map(({ icon, tone, className }) => (
              <View key={icon} className={`h-14 flex-1 items-center justify-center rounded-xl ${className}`}>
                <Icon name={icon} tone={tone} size={32} />
              </View>
            ))}
          </View>
          <View className="flex-row gap-1">
            {KEY_LABELS.map((label) => (
              <View key={label} className="h-7 flex-1 items-center justify-center rounded-md bg-card">
                <AppText variant="small" tone="quiet" allowFontScaling={false}>
                  {label}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      </Card>
    </View>
  );
}

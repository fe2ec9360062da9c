import { Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/Section';

const SAMPLE_MEMES = [
  { icon: 'sentiment-satisfied-alt', caption: 'TOLD YOU SO' },
  { icon: 'pets', caption: 'OBVIOUSLY' },
  { icon: 'emoji-food-beverage', caption: '*SIPS TEA*' },
  { icon: 'emoji-events', caption: 'CALLED IT' },
] as const;
const [SENT_MEME] = SAMPLE_MEMES;
const KEY_LABELS = [...'qwertyuiop'];

function MemePicture({ meme, className }: { meme: (typeof SAMPLE_MEMES)[number]; className: string }) {
  const isSent = meme === SENT_MEME;
  return (
    <View className={`h-16 items-center justify-center ${isSent ? 'bg-fill' : 'bg-card'} ${className}`}>
      <Icon name={meme.icon} tone={isSent ? 'white' : 'violet'} size={32} />
      <Text
        allowFontScaling={false}
        className={`font-strong text-[9px] leading-4 ${isSent ? 'text-white' : 'text-content'}`}
      >
        {meme.caption}
      </Text>
    </View>
  );
}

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
          <MemePicture meme={SENT_MEME} className="mt-2 w-20 rounded-2xl rounded-br-md" />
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
            {SAMPLE_MEMES.map((meme) => (
              <MemePicture key={meme.icon} meme={meme} className="flex-1 rounded-xl" />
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

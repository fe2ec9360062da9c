import { FREE_TAG_LIMIT } from '@quipstash/core/quota';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ScrollContent } from '@/components/Screen';
import { Card } from '@/components/Section';

import { PurchaseControls } from './PurchaseControls';

export function ProOffer() {
  return (
    <ScrollContent>
      <View className="grow justify-center gap-4">
        <View className="items-center gap-2">
          <View className="size-16 items-center justify-center rounded-3xl bg-fill">
            <Icon name="auto-awesome" tone="white" size={32} />
          </View>
          <AppText role="heading" variant="display" className="text-center">
            Quipstash Pro
          </AppText>
        </View>
        <Card className="py-2">
          <ListRow
            icon="all-inclusive"
            label="Unlimited auto-tagging"
            description={`Every meme you save is tagged by topic, mood and situation. Free stops at ${FREE_TAG_LIMIT} a month.`}
          />
        </Card>
      </View>
      <PurchaseControls />
    </ScrollContent>
  );
}

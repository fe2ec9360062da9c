import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={title} className="gap-2">
      <AppText role="heading" variant="overline" tone="quiet">
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function Card({ children, className = '' }: { children: ReactNode; className?: string }) {
  return (
    <View className={`overflow-hidden rounded-[20px] border border-line bg-card ${className}`}>
      {children}
    </View>
  );
}

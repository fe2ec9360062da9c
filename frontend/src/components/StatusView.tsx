import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeError } from '@/utils/describeError';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScrollContent } from './Screen';
import { Spinner } from './Spinner';

interface EmptyViewProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyView({ icon, title, message, children }: EmptyViewProps) {
  return (
    <ScrollContent>
      <View className="w-full max-w-xs grow items-center justify-center gap-2 self-center py-4">
        <View className="mb-2 size-[72px] items-center justify-center rounded-3xl border border-line bg-raised">
          <Icon name={icon} tone="accent" size={36} />
        </View>
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        <AppText tone="quiet" className="text-center">
          {message}
        </AppText>
        <View className="mt-3 gap-2 self-stretch">{children}</View>
      </View>
    </ScrollContent>
  );
}

/** Stands in for a query's content while it loads, and after it fails. */
export function PendingView({ query }: { query: { error: Error | null; refetch(): unknown } }) {
  if (query.error) {
    return (
      <EmptyView icon="error-outline" title="That didn't load" message={describeError(query.error)}>
        <ActionButton label="Try again" onPress={() => query.refetch()} />
      </EmptyView>
    );
  }
  return (
    <View className="flex-1 items-center justify-center p-8">
      <Spinner />
    </View>
  );
}

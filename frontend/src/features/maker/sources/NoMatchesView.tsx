import { ActionButton } from '@/components/ActionButton';
import { EmptyView } from '@/components/StatusView';

export interface PickerProps {
  query: string;
  onClearQuery(): void;
}

export function NoMatchesView({ title, onClearQuery }: { title: string; onClearQuery(): void }) {
  return (
    <EmptyView icon="search-off" title={title} message="Try another word, a mood or a situation.">
      <ActionButton variant="outlined" label="Show all" onPress={onClearQuery} />
    </EmptyView>
  );
}

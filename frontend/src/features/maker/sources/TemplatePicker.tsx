import type { Template } from '@quipstash/core/models/template';
import { useQuery } from '@tanstack/react-query';
import { clamp } from 'es-toolkit';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyView, PendingView } from '@/components/StatusView';
import { MasonryGrid, Thumbnail } from '@/features/meme-grid';
import { useLibrary } from '@/services/hooks/contexts';
import { useTemplateRefresh } from '@/services/hooks/useTemplateRefresh';
import { searchTemplates } from '@/services/templates/searchTemplates';
import { getStoredTemplates } from '@/services/templates/templateCatalogue';

import { openEditor } from '../openEditor';
import { NoMatchesView, type PickerProps } from './NoMatchesView';

const MIN_ASPECT_RATIO = 0.5;
const MAX_ASPECT_RATIO = 2.5;

function TemplateTile({ template }: { template: Template }) {
  const { id, name, thumbKey, width, height } = template;
  return (
    <Pressable
      testID="template-tile"
      role="button"
      aria-label={name}
      onPress={() => openEditor({ templateId: id })}
      className="overflow-hidden rounded-2xl border border-line bg-card active:opacity-80"
    >
      <View style={{ aspectRatio: clamp(width / height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO) }}>
        <Thumbnail mediaKey={thumbKey} />
      </View>
      <AppText variant="smallStrong" numberOfLines={1} className="px-3 py-2">
        {name}
      </AppText>
    </Pressable>
  );
}

export function TemplatePicker({ query, onClearQuery }: PickerProps) {
  const { database } = useLibrary();
  const refresh = useTemplateRefresh();
  const { data: templates } = useQuery({
    queryKey: ['templates', 'list'],
    queryFn: () => getStoredTemplates(database),
  });

  if (!templates && refresh.isPaused) {
    return (
      <EmptyView
        icon="cloud-off"
        title="Waiting for connection"
        message="Templates download once, and then work offline. You can start from My memes now."
      />
    );
  }
  if (!templates) return <PendingView query={refresh} />;
  const matches = searchTemplates(templates, query);
  if (matches.length === 0) return <NoMatchesView title="No templates found" onClearQuery={onClearQuery} />;
  return (
    <MasonryGrid
      items={matches}
      scrollResetKey={query}
      getKey={(template) => template.id}
      renderTile={(template) => <TemplateTile template={template} />}
    />
  );
}

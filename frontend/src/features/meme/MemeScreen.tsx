import { titleSchema, type Meme } from '@quipstash/core/models/meme';
import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { IconButton } from '@/components/IconButton';
import { Screen, ScrollContent } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { SingleFieldForm } from '@/components/SingleFieldForm';
import { EmptyView, PendingView } from '@/components/StatusView';
import { DeleteMemesDialog } from '@/features/organizing';
import { useLibrary } from '@/services/hooks/contexts';
import { useMeme } from '@/services/hooks/libraryQueries';
import { editMemes } from '@/services/outbox/edits';
import { goBack } from '@/utils/goBack';

import { AutoTagsCard } from './AutoTagsCard';
import { MemeActions } from './MemeActions';
import { MemeCollections } from './MemeCollections';
import { MemePlayer } from './MemePlayer';
import { SourceLink } from './SourceLink';
import { UserTags } from './UserTags';

function MemeHeader({ meme }: { meme: Meme }) {
  const library = useLibrary();
  const [action, setAction] = useState<'editTitle' | 'delete' | null>(null);
  const closeAction = () => setAction(null);
  return (
    <StackHeader title={meme.title ?? 'Meme'}>
      <IconButton icon="edit" label="Edit title" onPress={() => setAction('editTitle')} />
      <IconButton icon="delete-outline" label="Delete meme" onPress={() => setAction('delete')} />
      {action === 'editTitle' && (
        <BottomSheet title="Edit title" closesOnBackdrop={false} onClose={closeAction}>
          <SingleFieldForm
            label="Title"
            schema={titleSchema}
            initialValue={meme.title ?? ''}
            submitLabel="Save"
            onSubmit={(title) => editMemes(library, [meme.id], { type: 'setTitle', title }).then(closeAction)}
          />
        </BottomSheet>
      )}
      {action === 'delete' && (
        <DeleteMemesDialog memeIds={[meme.id]} onDeleted={goBack} onClose={closeAction} />
      )}
    </StackHeader>
  );
}

export function MemeScreen({ memeId }: { memeId: string }) {
  const query = useMeme(memeId);
  const meme = query.data;
  if (!meme) {
    return (
      <Screen>
        <StackHeader title="Meme" />
        {meme === null ? (
          <EmptyView
            icon="hide-image"
            title="This meme is gone"
            message="It was deleted from your library."
          />
        ) : (
          <PendingView query={query} />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <MemeHeader meme={meme} />
      <ScrollContent>
        <MemePlayer meme={meme} />
        {meme.isFirstFrameFallback && (
          <Banner
            icon="info-outline"
            message="We couldn't add captions to the moving version, so this is its first frame."
            className=""
          />
        )}
        <MemeActions meme={meme} />
        <AutoTagsCard meme={meme} />
        <UserTags meme={meme} />
        <MemeCollections meme={meme} />
        {meme.text !== '' && (
          <Section title="Text in this meme">
            <AppText selectable variant="small">
              {meme.text}
            </AppText>
          </Section>
        )}
        {meme.sourceUrl !== null && <SourceLink url={meme.sourceUrl} />}
      </ScrollContent>
    </Screen>
  );
}

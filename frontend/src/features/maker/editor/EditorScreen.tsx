import { getCaptionText } from '@quipstash/core/models/meme';
import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useLayoutEffect, useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { EmptyView, PendingView } from '@/components/StatusView';
import { useLibrary } from '@/services/hooks/contexts';
import { openEditorSession, type EditorSession, type EditorSource } from '@/services/maker/openEditorSession';
import { closeDraft, openDraft } from '@/store/editorSlice';
import { useAppDispatch, useAppSelector } from '@/store/store';
import { showToast } from '@/store/toastSlice';
import { goBack } from '@/utils/goBack';

import { useFontSet } from '../rendering/useFontSet';
import { useBasePicture } from '../useBasePicture';
import { PendingShareView } from './PendingShareView';
import { Workspace } from './Workspace';

function StatusPage({ children }: { children: ReactNode }) {
  return (
    <>
      <StackHeader title="Maker" />
      {children}
    </>
  );
}

/** `captionText` is selectable, so that the user can copy it to another picture. */
function MissingPictureView({ captionText }: { captionText?: string }) {
  return (
    <EmptyView icon="hide-image" title="This picture is gone" message="Pick another one to start from.">
      <AppText selectable variant="bodyStrong" className="text-center">
        {captionText}
      </AppText>
      <ActionButton label="Go back" onPress={goBack} />
    </EmptyView>
  );
}

function SessionContent({ session }: { session: EditorSession }) {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector((state) => state.editor.draftId === session.draftId);
  const base = useBasePicture(session.composition);
  const fontSet = useFontSet();
  const [sharingMemeId, setSharingMemeId] = useState<string | null>(null);

  useLayoutEffect(() => {
    const { draftId, composition, isFlattened } = session;
    dispatch(openDraft({ draftId, layers: composition.layers }));
    if (isFlattened) dispatch(showToast('The original picture is gone, so you can only add new text.'));
    return () => void dispatch(closeDraft(draftId));
  }, [dispatch, session]);

  if (sharingMemeId !== null) {
    return (
      <StatusPage>
        <PendingShareView memeId={sharingMemeId} />
      </StatusPage>
    );
  }
  if (!isOpen || !base.data || !fontSet.data) {
    return (
      <StatusPage>
        {base.data === null ? (
          <MissingPictureView captionText={getCaptionText(session)} />
        ) : (
          <PendingView query={base.data ? fontSet : base} />
        )}
      </StatusPage>
    );
  }
  return (
    <Workspace session={session} base={base.data} fontSet={fontSet.data} onShareQueued={setSharingMemeId} />
  );
}

export function EditorScreen({ source }: { source: EditorSource }) {
  const library = useLibrary();
  const session = useQuery({
    queryKey: ['editorSession', source],
    queryFn: () => openEditorSession(library, source),
    // Each visit starts a new session.
    gcTime: 0,
  });
  return (
    <Screen>
      {/* On iOS 26 a swipe anywhere goes back, which would interrupt a drag to the right. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      {session.data ? (
        <SessionContent key={session.data.draftId} session={session.data} />
      ) : (
        <StatusPage>
          {session.data === null ? <MissingPictureView /> : <PendingView query={session} />}
        </StatusPage>
      )}
    </Screen>
  );
}

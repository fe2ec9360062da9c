import { findLinkInText } from '@quipstash/core/links/findLinkInText';
import { useState } from 'react';

import { useLibrary, usePlatform } from '@/services/hooks/contexts';
import { useQuotaStatus } from '@/services/hooks/libraryQueries';
import { queuePickedFiles, type PickedBatch } from '@/services/outbox/pickedFiles';
import { queueLinkSave } from '@/services/outbox/saves';
import type { PickedFile } from '@/services/platform/mediaPicker';
import { setFilters, setQuery } from '@/store/searchSlice';
import { useAppDispatch } from '@/store/store';

export type AddStep =
  | { name: 'choices' | 'galleryDenied' | 'galleryLimited' }
  | { name: 'link'; clipboardUrl: string }
  | { name: 'overQuota'; batch: PickedBatch }
  | { name: 'failed'; error: unknown };

export type AddFlow = ReturnType<typeof useAddFlow>;

/** The steps of the Add sheet. New memes also go into `collectionId`, the collection on screen. */
export function useAddFlow(collectionId: string | null) {
  const library = useLibrary();
  const { mediaPicker, readClipboardText, createUuid, clock } = usePlatform();
  const dispatch = useAppDispatch();
  const { data: quota } = useQuotaStatus();
  const [step, setStep] = useState<AddStep | null>(null);

  function runStep(action: () => Promise<void>): void {
    action().catch((error: unknown) => setStep({ name: 'failed', error }));
  }

  /** Closes the sheet and clears the search, so that the pending tiles are in view. */
  function showPendingTiles(): void {
    setStep(null);
    dispatch(setQuery(''));
    dispatch(setFilters({ mediaType: null }));
  }

  function saveBatch(batch: PickedBatch): Promise<void> {
    showPendingTiles();
    return queuePickedFiles(library, batch);
  }

  async function handlePickedFiles(files: PickedFile[], origin: PickedBatch['origin']): Promise<void> {
    if (files.length === 0) return;
    const batch = { files, origin, collectionId, autoTagCount: files.length };
    const exceedsQuota = quota && files.length > 1 && files.length > quota.remaining;
    if (exceedsQuota) setStep({ name: 'overQuota', batch: { ...batch, autoTagCount: quota.remaining } });
    else await saveBatch(batch);
  }

  async function pickFromGallery(): Promise<void> {
    const access = await mediaPicker.requestGalleryAccess();
    if (access === 'granted') await handlePickedFiles(await mediaPicker.pickFromGallery(), 'gallery');
    else setStep({ name: access === 'denied' ? 'galleryDenied' : 'galleryLimited' });
  }

  async function showLinkForm(): Promise<void> {
    // The user may refuse the system's paste prompt; the field then starts empty.
    const clipboardText = await readClipboardText().catch(() => '');
    setStep({ name: 'link', clipboardUrl: findLinkInText(clipboardText) ?? '' });
  }

  return {
    step,
    closeSheet: () => setStep(null),
    openChoices: () => setStep({ name: 'choices' }),
    openLinkForm: () => runStep(showLinkForm),
    openGallery: () => runStep(pickFromGallery),
    openFiles: () => runStep(async () => handlePickedFiles(await mediaPicker.pickFiles(), 'file')),
    saveLimitedItems: (ids: string[]) =>
      runStep(async () =>
        handlePickedFiles(await Promise.all(ids.map(mediaPicker.getLimitedItemFile)), 'gallery'),
      ),
    confirmBatch: (batch: PickedBatch) => runStep(() => saveBatch(batch)),
    async saveLink(url: string): Promise<void> {
      await queueLinkSave(library, {
        id: createUuid(),
        origin: 'link',
        url,
        collectionId,
        createdAt: clock.now(),
      });
      showPendingTiles();
    },
  };
}

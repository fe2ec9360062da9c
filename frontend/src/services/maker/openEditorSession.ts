import { createInitialLayers } from '@quipstash/core/captions/newLayers';
import type { Composition } from '@quipstash/core/models/draft';

import { getMeme } from '../database/memeReads';
import { getDraft } from '../drafts/draftRows';
import type { LibraryContext } from '../session/libraryContext';
import { findBasePicture, type BaseReference } from './basePicture';

/** The editor route's parameters, of which one is set. */
export type EditorSource = Partial<Record<'draftId' | 'memeId' | 'templateId', string>>;

export interface EditorSession {
  draftId: string;
  composition: Composition;
  /** True for a made meme whose base is gone: its earlier captions are now part of the picture. */
  isFlattened: boolean;
}

async function openBase(
  context: LibraryContext,
  reference: BaseReference,
  isFlattened = false,
): Promise<EditorSession | null> {
  const base = await findBasePicture(context, reference);
  if (!base) return null;
  const composition = { ...reference, layers: createInitialLayers(base.defaultBoxes) };
  return { draftId: context.platform.createUuid(), composition, isFlattened };
}

async function openMeme(context: LibraryContext, memeId: string): Promise<EditorSession | null> {
  const composition = (await getMeme(context.database, memeId))?.composition ?? null;
  if (composition && (await findBasePicture(context, composition)))
    return { draftId: context.platform.createUuid(), composition, isFlattened: false };
  return openBase(context, { baseKind: 'meme', baseId: memeId }, composition !== null);
}

/** Null when the source no longer exists. */
export async function openEditorSession(
  context: LibraryContext,
  { draftId, memeId, templateId }: EditorSource,
): Promise<EditorSession | null> {
  if (memeId) return openMeme(context, memeId);
  if (templateId) return openBase(context, { baseKind: 'template', baseId: templateId });
  const draft = draftId ? await getDraft(context.database, draftId) : null;
  return draft && { draftId: draft.id, composition: draft, isFlattened: false };
}

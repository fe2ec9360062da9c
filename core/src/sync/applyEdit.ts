// The conflict rules. The app applies them optimistically and the server authoritatively.
import { union } from 'es-toolkit';

import { MAX_USER_TAG_COUNT } from '../limits';
import type { Collection } from '../models/collection';
import type { ImportJob } from '../models/importJob';
import { getTagLabels, toTombstone, type Meme } from '../models/meme';
import type { CollectionEdit, ImportJobEdit, MemeEdit } from './edits';

export function applyMemeEdit<T extends Meme>(meme: T, { operation, createdAt }: MemeEdit): T {
  if (meme.deleted) return meme;
  switch (operation.type) {
    case 'setTitle':
      return { ...meme, title: operation.title || null };
    case 'addUserTag': {
      const labels = getTagLabels(meme, 'user');
      if (labels.includes(operation.label) || labels.length >= MAX_USER_TAG_COUNT) return meme;
      return { ...meme, tags: [...meme.tags, { label: operation.label, category: 'user', confidence: 1 }] };
    }
    case 'removeUserTag':
      return {
        ...meme,
        tags: meme.tags.filter((tag) => tag.category !== 'user' || tag.label !== operation.label),
      };
    case 'removeAutoTag': {
      const tags = meme.tags.filter((tag) => tag.category === 'user' || tag.label !== operation.label);
      if (tags.length === meme.tags.length) return meme;
      return {
        ...meme,
        tags,
        relatedWords: meme.relatedWords.filter(({ word }) => word !== operation.label),
        rejectedLabels: union(meme.rejectedLabels, [operation.label]),
      };
    }
    case 'addToCollection': {
      const { collectionId } = operation;
      if (meme.collectionItems.some((item) => item.collectionId === collectionId)) return meme;
      return { ...meme, collectionItems: [...meme.collectionItems, { collectionId, addedAt: createdAt }] };
    }
    case 'removeFromCollection':
      return {
        ...meme,
        collectionItems: meme.collectionItems.filter((item) => item.collectionId !== operation.collectionId),
      };
    case 'retag':
      return meme.tagStatus === 'tagging' ? meme : { ...meme, tagStatus: 'pending' };
    case 'keepDuplicate':
      return { ...meme, duplicateOfId: null };
    case 'delete':
      return toTombstone(meme);
  }
}

export function applyCollectionEdit(
  collection: Collection | null,
  edit: CollectionEdit,
  userId: string,
): Collection | null {
  const { operation, targetId: id, createdAt } = edit;
  if (operation.type === 'create') {
    return (
      collection ?? {
        id,
        userId,
        name: operation.name,
        coverMemeId: null,
        mergedIntoId: null,
        createdAt,
        deleted: false,
      }
    );
  }
  if (!collection || collection.deleted) return collection;
  return operation.type === 'rename'
    ? { ...collection, name: operation.name }
    : { ...collection, name: '', deleted: true };
}

export function applyImportJobEdit(job: ImportJob, { operation }: ImportJobEdit): ImportJob {
  if (job.deleted) return job;
  if (operation.type === 'delete')
    return { ...job, url: null, title: null, composition: null, deleted: true };
  return job.status === 'failed' ? { ...job, status: 'queued', error: null, errorDetail: null } : job;
}

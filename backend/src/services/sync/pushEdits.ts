import type { Edit } from '@quipstash/core/sync/edits';

import type { BackendContext } from '../../context';
import { findAppliedEditIds, recordAppliedEdit } from '../../models/appliedEdits';
import { commitChanges } from '../../models/changeSet';
import { stageCollectionEdit } from './collectionEdits';
import { enqueueStagedTasks } from './enqueueStagedTasks';
import { stageImportJobEdit } from './importJobEdits';
import { stageMemeEdit } from './memeEdits';

/** Applies `edits` in order and in one commit, skipping each id that was applied before. */
export async function pushEdits(context: BackendContext, userId: string, edits: Edit[]): Promise<void> {
  const now = context.clock.now();
  const committed = await commitChanges(userId, async (changes) => {
    const appliedIds = await findAppliedEditIds(
      userId,
      edits.map((edit) => edit.id),
    );
    for (const edit of edits) {
      if (appliedIds.has(edit.id)) continue;
      appliedIds.add(edit.id);
      recordAppliedEdit(changes, edit.id);
      if (edit.entity === 'meme') await stageMemeEdit(changes, edit, now);
      else if (edit.entity === 'collection') await stageCollectionEdit(changes, edit);
      else await stageImportJobEdit(changes, edit, now);
    }
    return changes;
  });
  await enqueueStagedTasks(context, committed);
}

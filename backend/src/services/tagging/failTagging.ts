import { commitChanges } from '../../models/changeSet';
import { refundTagging } from './tagQuota';

export async function failTagging(userId: string, memeId: string, now: number): Promise<void> {
  await commitChanges(userId, async (changes) => {
    const meme = await changes.getDocument('memes', memeId);
    if (meme?.tagStatus !== 'tagging') return;
    changes.putDocument('memes', { ...refundTagging(changes, meme), tagStatus: 'failed', updatedAt: now });
  });
}

import { join } from 'node:path';

import { getMediaFileName } from '@quipstash/core/mediaKeys';
import { getCaptionText } from '@quipstash/core/models/meme';
import { error as logError } from 'firebase-functions/logger';

import type { BackendContext } from '../../context';
import { commitChanges } from '../../models/changeSet';
import type { MemeDocument } from '../../models/documents';
import { putEmbedding } from '../../models/embeddings';
import { getSyncedCollection } from '../../models/references';
import { isUserActive } from '../../models/users';
import { downloadToFile, withTemporaryDirectory } from '../storage/temporaryFiles';
import { analyzeMeme, type MemeAnalysis } from '../tagger/analyzeMeme';
import type { TaskPayloads } from '../taskQueue';
import { failTagging } from './failTagging';

function analyzeStoredMeme(context: BackendContext, meme: MemeDocument): Promise<MemeAnalysis> {
  return withTemporaryDirectory(async (directory) => {
    const path = join(directory, getMediaFileName(meme.sendKey));
    await downloadToFile(context.mediaStore, [meme.sendKey], path);
    const { mediaType, durationMs, title, rejectedLabels } = meme;
    return analyzeMeme({
      path,
      mediaType,
      durationMs,
      title,
      rejectedLabels,
      captionText: getCaptionText(meme),
    });
  });
}

async function storeAnalysis(
  userId: string,
  memeId: string,
  analysis: MemeAnalysis,
  now: number,
): Promise<void> {
  const { tags, text, relatedWords, taggerVersion, embedding } = analysis;
  await commitChanges(userId, async (changes) => {
    const meme = await changes.getDocument('memes', memeId);
    // The meme was deleted, or a repeated task finished first.
    if (meme?.tagStatus !== 'tagging') return;
    const autoTags = tags.filter((tag) => !meme.rejectedLabels.includes(tag.label));
    const userTags = meme.tags.filter((tag) => tag.category === 'user');
    changes.putDocument('memes', {
      ...meme,
      tags: [...autoTags, ...userTags],
      text,
      relatedWords: relatedWords.filter(({ word }) => !meme.rejectedLabels.includes(word)),
      taggerVersion,
      tagStatus: 'tagged',
      taggingStartedAt: null,
      updatedAt: now,
    });
    putEmbedding(changes, memeId, embedding);
  });
}

export async function runTagging(
  context: BackendContext,
  { userId, memeId }: TaskPayloads['tagMeme'],
  isLastAttempt: boolean,
): Promise<void> {
  const meme = (await getSyncedCollection(userId, 'memes').doc(memeId).get()).data();
  if (meme?.tagStatus !== 'tagging') return;
  try {
    await storeAnalysis(userId, memeId, await analyzeStoredMeme(context, meme), context.clock.now());
  } catch (error) {
    if (!(await isUserActive(userId))) return;
    if (!isLastAttempt) throw error;
    logError(`Tagging failed for memeId ${memeId}`, error);
    await failTagging(userId, memeId, context.clock.now());
  }
}

import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { RefusalError } from '@quipstash/core/errors';
import { TOO_LARGE_MESSAGE } from '@quipstash/core/models/importJob';
import { attempt, compact } from 'es-toolkit';

import { assertSourceIsUsable } from '../../backend/src/services/links/downloadSource';
import { captureRefusal } from '../../backend/src/services/links/linkRefusals';
import { resolveLink } from '../../backend/src/services/links/resolveLink';
import { createResource } from '../support/linkReplies';
import { readJsonLines } from './readJsonLines';

interface LinkResult {
  outcome: 'media' | 'no_media' | 'too_large';
  /** The preferred rendition of each item. */
  media: string[];
}

function getRefusalOutcome(refusal: RefusalError): LinkResult['outcome'] {
  return refusal.message === TOO_LARGE_MESSAGE ? 'too_large' : 'no_media';
}

/** `body` answers every request, so it reaches the resolver whichever of the platform's routes was recorded. */
async function evaluateLink(postUrl: string, body: Buffer): Promise<LinkResult> {
  const link = await resolveLink(postUrl, async (url) => createResource(url, { body })).catch(captureRefusal);
  if (link instanceof RefusalError) return { outcome: getRefusalOutcome(link), media: [] };

  const refusals = compact(link.sources.map((source) => attempt(() => assertSourceIsUsable(source))[0]));
  const isEveryItemRefused = refusals.length === link.sources.length;
  return {
    outcome: isEveryItemRefused ? getRefusalOutcome(captureRefusal(refusals[0])) : 'media',
    media: compact(link.sources.map((source) => source.urls[0])),
  };
}

/** Resolves each `post_url` of `index.jsonl` against its recorded reply, without a network. */
export async function evaluateLinks(setDirectory: string): Promise<Record<string, LinkResult>> {
  const samples = await readJsonLines<{ file: string; post_url: string }>(join(setDirectory, 'index.jsonl'));
  const resultsByFile: Record<string, LinkResult> = {};
  for (const { file, post_url: postUrl } of samples)
    resultsByFile[file] = await evaluateLink(postUrl, await readFile(join(setDirectory, file)));
  return resultsByFile;
}

// Every id is derived from a name and the server applies each id at most once. A repeated seed therefore
// completes an interrupted one, and restores nothing that the user has deleted or changed.
import { createHash } from 'node:crypto';

import type { ApiClient } from '@quipstash/core/api/endpoint';
import { pullChangesEndpoint, pushEditsEndpoint, type ChangePage } from '@quipstash/core/api/sync';
import { HOUR_MS } from '@quipstash/core/clock';
import type { ImportJob } from '@quipstash/core/models/importJob';
import type { Edit } from '@quipstash/core/sync/edits';

import { DEMO_ADDRESS, type Ports } from '../../shared/addresses';
import { HeadlessDevice } from '../headlessDevice';
import { DEMO_COLLECTION_NAMES, DEMO_MEMES, type DemoMeme } from './demoMemes';
import { renderDemoMeme } from './renderDemoMeme';

const SETTLE_TIMEOUT_MS = 600_000;

/** A version 8 UUID. */
function deriveId(...names: string[]): string {
  const hash = createHash('sha256').update(names.join('/')).digest('hex');
  return hash.replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function buildCollectionEdits(createdAt: number): Edit[] {
  return DEMO_COLLECTION_NAMES.map((name, index) => ({
    id: deriveId('createCollection', name),
    targetId: deriveId('collection', name),
    createdAt: createdAt + index,
    entity: 'collection',
    operation: { type: 'create', name },
  }));
}

function buildUserTagEdits(createdAt: number): Edit[] {
  return DEMO_MEMES.flatMap(({ templateId, userTags = [] }) =>
    userTags.map((label) => ({
      id: deriveId('addUserTag', templateId, label),
      targetId: deriveId('meme', templateId),
      createdAt,
      entity: 'meme',
      operation: { type: 'addUserTag', label },
    })),
  );
}

/** Asks the server, because a device keeps no finished job. */
async function pullImportJobs(api: ApiClient) {
  const jobsById = new Map<string, ImportJob>();
  let page: ChangePage | undefined;
  do {
    page = await api.call(pullChangesEndpoint, { cursor: page?.cursor ?? 0 });
    for (const job of page.importJobs) jobsById.set(job.id, job);
  } while (page.hasMore);
  return { jobsById, user: page.user };
}

async function saveDemoMeme(device: HeadlessDevice, meme: DemoMeme, accountCreatedAt: number): Promise<void> {
  const { bytes, composition } = await renderDemoMeme(meme);
  await device.saveBytes(bytes, {
    id: deriveId('meme', meme.templateId),
    collectionId: meme.collectionName && deriveId('collection', meme.collectionName),
    createdAt: accountCreatedAt - DEMO_MEMES.indexOf(meme) * HOUR_MS,
    ...(meme.isMade && { origin: 'maker', composition }),
  });
}

/** Fills the signed-in account of `device` through the real import and tagging pipeline. */
export async function addDemoContent(device: HeadlessDevice): Promise<void> {
  const { api } = device.platform.server;
  const { jobsById, user } = await pullImportJobs(api);
  await api.call(pushEditsEndpoint, { edits: buildCollectionEdits(user.createdAt) });

  let hasRunningImports = false;
  for (const meme of DEMO_MEMES) {
    const job = jobsById.get(deriveId('meme', meme.templateId));
    if (job?.deleted || job?.status === 'done' || job?.status === 'failed') continue;
    if (job?.status !== 'queued') await saveDemoMeme(device, meme, user.createdAt);
    hasRunningImports = true;
  }
  // A later start does not wait for the user's own imports.
  if (hasRunningImports) await device.waitUntilSettled(SETTLE_TIMEOUT_MS);
  await api.call(pushEditsEndpoint, { edits: buildUserTagEdits(user.createdAt) });
}

export async function seedDemoLibrary(ports: Ports): Promise<void> {
  const device = new HeadlessDevice(ports);
  try {
    await device.signIn(DEMO_ADDRESS);
    await addDemoContent(device);
  } finally {
    await device.dispose();
  }
}
